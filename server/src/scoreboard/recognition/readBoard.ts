import type { BoardRow } from '@swim/domain/api/replies';
import type { Image } from 'paddleocr';

import { cellsByLine } from './cells';
import { flatten } from './flatten';
import type { Look, Models } from './models';
import { type Area, asPrint, cropArea } from './picture';
import { assembleRows } from './rows';
import { boardTime, looksLikeTime, toWords, type Word } from './words';

/** The text height, in pixels, at which the detector sees words and lone digits best. */
const DETECTED_HEIGHT = 32;
const LONGEST_DETECTED_SIDE = 1440;
const FIRST_LOOK: Look = { blur: 0.8 };
const SECOND_LOOKS: Look[] = [{ stretch: 1.4, blur: 1.5 }, { stretch: 1.2 }, { blur: 2 }];
const SURE = 0.9;

async function readWords(models: Models, picture: Image, cell: Area, look: Look): Promise<Word[]> {
  return toWords(await models.read(await asPrint(cropArea(picture, cell)), look), cell);
}

/** A time counts when two looks are sure of it and no look is sure of another. */
function agreedTime(readings: Word[]): number | null {
  const sure = readings.flatMap(({ text, confidence }) =>
    confidence >= SURE ? (boardTime(text) ?? []) : [],
  );
  return sure.length >= 2 && new Set(sure).size === 1 ? (sure[0] ?? null) : null;
}

async function readCell(models: Models, picture: Image, cell: Area): Promise<Word[]> {
  const words = await readWords(models, picture, cell, FIRST_LOOK);
  const times = words.filter(({ text }) => looksLikeTime(text));
  if (times.length === 0) return words;
  const others: Word[] = [];
  for (const look of SECOND_LOOKS) others.push(...(await readWords(models, picture, cell, look)));
  for (const time of times) {
    const same = others.filter(({ left, right }) => left < time.right && time.left < right);
    time.timeMs = agreedTime([time, ...same]);
  }
  return words;
}

export async function readBoard(models: Models, photo: Image): Promise<BoardRow[]> {
  const flat = await flatten(models, photo);
  if (!flat) return [];
  const { picture, textHeight } = flat;
  const side = (Math.max(picture.width, picture.height) * DETECTED_HEIGHT) / textHeight;
  const boxes = await models.detect(picture, Math.min(side, LONGEST_DETECTED_SIDE));
  const lines: Word[][] = [];
  for (const cells of cellsByLine(boxes)) {
    const words: Word[] = [];
    for (const cell of cells) words.push(...(await readCell(models, picture, cell)));
    lines.push(words);
  }
  return assembleRows(lines);
}
