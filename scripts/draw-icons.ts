/** Draws the app's icons from mobile/assets/mark.svg. Run it with tsx after changing the mark. */
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

const asset = (name: string): string =>
  fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));
const mark = (): Sharp => sharp(asset('mark.svg'));
const CLOSE_UP = { left: 132, top: 132, width: 760, height: 760 };

await mark().toFile(asset('mark.png'));
await mark().extract(CLOSE_UP).resize(96).toFile(asset('notification.png'));
await mark()
  .extract(CLOSE_UP)
  .resize(1024)
  .flatten({ background: '#1C1C1A' })
  .toFile(asset('icon.png'));
