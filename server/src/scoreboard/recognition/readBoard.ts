import type { BoardRow } from '@swim/domain/api/replies';
import type { Image } from 'paddleocr';

import { cellsByLine } from './cells';
import { flatten } from './flatten';
import type { Models } from './models';
import { type Area, cropArea } from './picture';
import { assembleRows } from './rows';
import type { Look } from './textLine';
import { agreedTime, looksLikeTime, withTimesJoined } from './times';
import { toWords, type Word } from './words';

type Read = (area: Area, look: Look) => Promise<Word[]>;

/** A lone digit gives the model no context, so a doubtful one gets a second look. */
async function readCell(read: Read, cell: Area, blur: number): Promise<Word[]> {
  const words = await read(cell, { blur });
  const certainty = (reading: Word[]): number => reading[0]?.confidence ?? 0;
  const isNarrow = cell.right - cell.left < 1.6 * (cell.bottom - cell.top);
  if (!isNarrow || certainty(words) > 0.9) return words;
  const again = await read(cell, { blur: blur + 1, stretch: 1.3 });
  return certainty(again) > certainty(words) ? again : words;
}

async function checkTime(
  read: Read,
  time: Word,
  line: Word[],
  blur: number,
): Promise<number | null> {
  const [before, after] = [line[line.indexOf(time) - 1], line[line.indexOf(time) + 1]];
  const height = time.bottom - time.top;
  // Reaches past the box, which can stop short of a thin 1.
  const area = {
    ...time,
    left: Math.max(time.left - height * 0.7, before ? (before.right + time.left) / 2 : 0),
    right: Math.min(time.right + height * 0.7, after ? (time.right + after.left) / 2 : Infinity),
  };
  const looks = [
    { blur: blur + 0.6, stretch: 1.2 },
    { blur, stretch: 1.5 },
    { blur: blur + 1, stretch: 0.9 },
  ];
  const readings = [time];
  for (const look of looks) readings.push(...withTimesJoined(await read(area, look)));
  return agreedTime(readings);
}

export async function readBoard(models: Models, photo: Image): Promise<BoardRow[]> {
  const board = await flatten(models, photo);
  if (!board) return [];
  const { picture, boxes, blur } = board;
  const read: Read = async (area, look) =>
    toWords(await models.read(cropArea(picture, area), look), area);

  const lines: Word[][] = [];
  for (const cells of cellsByLine(boxes)) {
    const pieces: Word[] = [];
    for (const cell of cells) pieces.push(...(await readCell(read, cell, blur)));
    const line = withTimesJoined(pieces);
    for (const word of line.filter(({ text }) => looksLikeTime(text))) {
      word.timeMs = await checkTime(read, word, line, blur);
    }
    lines.push(line);
  }
  return assembleRows(lines);
}
