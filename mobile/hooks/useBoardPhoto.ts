import type { BoardRow } from '@swim/domain/api/replies';
import { useState } from 'react';

import { type PhotoFile, recognisePhoto } from '@/lib/api/pro';
import { choosePhoto, takePhoto } from '@/lib/device/photos';

import { useAttempt } from './useAttempt';
import { useSession } from './useSession';

export interface BoardPhoto {
  take: () => void;
  choose: () => void;
  /** Sends the last photo again. Absent when there is none. */
  retry?: () => void;
  reading: boolean;
  cameraDenied: boolean;
  error?: Error;
}

/** Gets a photo and has the server read it. The photo is kept until it has been read. */
export function useBoardPhoto(onRows: (rows: BoardRow[]) => void): BoardPhoto {
  const { client } = useSession();
  const [photo, setPhoto] = useState<PhotoFile>();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [pickError, setPickError] = useState<Error>();
  const read = useAttempt(async (file: PhotoFile) => {
    setPhoto(file);
    onRows(await recognisePhoto(client, file));
    setPhoto(undefined);
  });
  // Not an attempt: some browsers never say that their picker was closed, which would block the next.
  const pick = (picker: typeof takePhoto) => (): void => {
    setPickError(undefined);
    picker().then((picked) => {
      setCameraDenied(picked === 'denied');
      if (picked && picked !== 'denied') read.run(picked);
    }, setPickError);
  };
  return {
    take: pick(takePhoto),
    choose: pick(choosePhoto),
    retry: photo && !pickError ? () => read.run(photo) : undefined,
    reading: read.busy,
    cameraDenied,
    error: pickError ?? read.error,
  };
}
