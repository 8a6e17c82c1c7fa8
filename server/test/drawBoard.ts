import { createRequire } from 'node:module';

import type { BoardRow } from '@swim/domain/api/replies';
import { formatTime } from '@swim/domain/time/format';
import sharp from 'sharp';

// The app's own typeface, so that the picture is the same on a machine with no fonts.
const fontfile = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/cousine/700Bold/Cousine_700Bold.ttf',
);
const MARGIN = 60;
const ROW_HEIGHT = 76;
const COLUMNS = [MARGIN, 230, 900];

async function lettering(text: string, colour: string): Promise<Buffer> {
  const escaped = text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  const markup = `<span foreground="${colour}">${escaped}</span>`;
  return sharp({ text: { text: markup, font: 'Cousine Bold 44', fontfile, rgba: true } })
    .png()
    .toBuffer();
}

/** A JPEG of a video scoreboard that shows these rows. A null time is left empty. */
export async function drawBoard(rows: BoardRow[]): Promise<Buffer> {
  const lines = [
    ['EVENT 12  HEAT 3'],
    ['LANE', 'NAME', 'TIME'],
    ...rows.map(({ lane, name, timeMs }) => [
      String(lane),
      name,
      timeMs === null ? '' : formatTime(timeMs),
    ]),
  ];
  const pieces = [];
  for (const [line, texts] of lines.entries()) {
    for (const [column, text] of texts.entries()) {
      if (text === '') continue;
      const input = await lettering(text, line < 2 ? '#ffd54a' : '#ffffff');
      pieces.push({ input, left: COLUMNS[column], top: MARGIN + line * ROW_HEIGHT });
    }
  }
  const height = 2 * MARGIN + lines.length * ROW_HEIGHT;
  return sharp({ create: { width: 1200, height, channels: 3, background: '#0b1a4a' } })
    .composite(pieces)
    .jpeg({ quality: 90 })
    .toBuffer();
}
