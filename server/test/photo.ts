import sharp from 'sharp';

import type { Client, Reply } from './client';

export const blankPhoto = (): Promise<Buffer> =>
  sharp({ create: { width: 200, height: 200, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

export function upload(client: Client, image: Buffer): Promise<Reply<{ url: string }>> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(image)]), 'board.png');
  return client.call('POST', '/media', form);
}
