import { isTime, NO_TIME } from './times';
import type { Word } from './words';

const LONGEST_NAME = 60;

function isNamePart(word: Word): boolean {
  return /\p{L}/u.test(word.text) && !isTime(word) && !NO_TIME.test(word.text);
}

/** The model confuses O with 0, I with l, and capitals with small letters of the same shape. */
function respelt(word: string): string {
  return word
    .replace(/0/g, 'O')
    .replace(/^l(?=[b-df-gkm-np-tv-xz])/, 'I')
    .replace(/^[ckopsuwz](?=\p{Ll}{2})/u, (letter) => letter.toUpperCase())
    .replace(/(?<=^\p{Lu})[COSUVWZ](?=\p{Ll})/u, (letter) => letter.toLowerCase());
}

/** The first run of words: an age, a club or a time stands after a number or a wide gap. */
export function nameIn(words: Word[]): string {
  const first = words.findIndex((word) => isNamePart(word) && /\p{L}.*\p{L}/u.test(word.text));
  const run: Word[] = [];
  for (const word of first < 0 ? [] : words.slice(first)) {
    const gap = word.left - (run.at(-1) ?? word).right;
    if (!isNamePart(word) || gap > word.bottom - word.top) break;
    run.push(word);
  }
  return run
    .map(({ text }) => text)
    .join(' ')
    .replace(/ ?, ?/g, ', ')
    .replace(/[\p{L}0]+/gu, respelt)
    .slice(0, LONGEST_NAME)
    .trim();
}
