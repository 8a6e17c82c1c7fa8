import sharp from 'sharp';

export const blankPhoto = () =>
  sharp({ create: { width: 200, height: 200, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

export function upload(client, image) {
  const form = new FormData();
  form.set('file', new Blob([image]), 'board.png');
  return client.call('POST', '/media', form);
}
