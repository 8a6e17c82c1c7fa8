import { PHOTO_LIMIT_BYTES } from '@swim/domain/api/requests';
import {
  CameraType,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoFile } from '@/lib/api/pro';

/** A browser hands over the file as it is, so one too large is stopped before a long upload. */
async function fileOf(picking: Promise<ImagePickerResult>): Promise<PhotoFile | undefined> {
  const { assets } = await picking.catch((cause: unknown) => {
    throw new Error('That file is not a photo. Choose a JPEG or PNG picture.', { cause });
  });
  const file = assets?.[0]?.file;
  if (file && file.size > PHOTO_LIMIT_BYTES) {
    throw new Error(`That photo is over the limit of ${PHOTO_LIMIT_BYTES / 2 ** 20} MB.`);
  }
  return file;
}

/** A phone's browser opens its camera for this, and needs no permission. */
export function takePhoto(): Promise<PhotoFile | 'denied' | undefined> {
  return fileOf(launchCameraAsync({ cameraType: CameraType.back }));
}

export function choosePhoto(): Promise<PhotoFile | undefined> {
  return fileOf(launchImageLibraryAsync());
}
