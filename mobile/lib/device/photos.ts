import { Camera } from 'expo-camera';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoFile } from '@/lib/api/pro';

/**
 * The server cannot read HEIC. iOS hands it over as it is, unless asked for the compatible form;
 * Android turns it into JPEG at any quality below 1, which also keeps the upload small.
 */
const AS_JPEG: ImagePickerOptions = {
  quality: 0.6,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function fileOf({ assets }: ImagePickerResult): PhotoFile | undefined {
  const uri = assets?.[0]?.uri;
  // Android refuses a part without a type. The server goes by the bytes.
  return uri === undefined ? undefined : { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Opens the system's camera, whose zoom reaches a far scoreboard. Undefined when cancelled. */
export async function takePhoto(): Promise<PhotoFile | 'denied' | undefined> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return launchCameraAsync(AS_JPEG).then(fileOf, (error: { code?: string }) => {
    // Android 9 and older also ask for storage at this point.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied' as const;
    throw error;
  });
}

export async function choosePhoto(): Promise<PhotoFile | undefined> {
  return fileOf(await launchImageLibraryAsync(AS_JPEG));
}
