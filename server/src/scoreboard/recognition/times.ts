import { readFinalTime } from '@swim/domain/time/parse';

import type { Word } from './words';

const CERTAIN = 0.97;
const SURE = 0.85;
const POSSIBLE = 0.65;
const LOOKALIKES: Record<string, string> = { O: '0', o: '0', D: '0', I: '1', l: '1', i: '1' };

export const NO_TIME = /^(NT|NS|DQ|DSQ|DNS|DNF|SCR)$/;

export function isTime({ timeMs }: Word): boolean {
  return timeMs !== undefined;
}

export function asDigits(text: string): string {
  return text.replace(/./g, (letter) => LOOKALIKES[letter] ?? letter);
}

export function looksLikeTime(text: string): boolean {
  const isDateOrLabel = /\/|\d-\d\d?$|^\d+[A-Za-z]+$|^\d\d?:\d\d[AP]M?$/.test(text);
  return !isDateOrLabel && text.replace(/\D/g, '').length >= Math.max(3, text.length * 0.6);
}

/**
 * A board always shows hundredths, so the digits alone give the time when a faint point is lost.
 * A point in the wrong place means a lost digit, and `12:45` is a clock.
 */
function boardTime(text: string): number | undefined {
  const unmarked = text.replace(/^[xXJ*]|(?<=\d\d)[A-Za-z]{1,3}$/g, (mark) =>
    /^\d+$/.test(asDigits(mark)) ? mark : '',
  );
  const time = asDigits(unmarked).replace(/^[.,:]|[.,]$/g, '');
  if (!/^(\d{1,2}[:.,']?\d\d[:.,]?|\d\d[.,]?|\d[.,])\d\d$/.test(time)) return undefined;
  return readFinalTime(time.replace(/\D/g, '').padStart(4, '0'), 'SCM').ms;
}

/** A seven-segment 1 leaves a gap beside it, which breaks `41.05` into `4` and `1.05`. */
export function withTimesJoined(words: Word[]): Word[] {
  // Lanes, places, ages and reaction times are whole by themselves.
  const isFragment = ({ text }: Word): boolean => !/^(1?\d|0[.,]\d\d)$/.test(text);
  for (const size of [2, 3]) {
    for (const [start, first] of words.entries()) {
      const run = words.slice(start, start + size);
      const text = run.map((word) => word.text).join('');
      const isBroken =
        run.length === size &&
        run.some(isFragment) &&
        run.every(
          (word, index) =>
            /^[\d:.,]+$/.test(word.text) &&
            boardTime(word.text) === undefined &&
            word.left - (run[index - 1] ?? word).right < (word.bottom - word.top) * 0.9,
        );
      if (!isBroken || boardTime(text) === undefined) continue;
      const right = Math.max(...run.map((word) => word.right));
      const confidence = Math.min(...run.map((word) => word.confidence));
      return withTimesJoined(words.toSpliced(start, size, { ...first, text, right, confidence }));
    }
  }
  return words;
}

/**
 * A time counts when two readings give it, one of them surely, and none fairly gives another.
 * Only three certain readings outvote a fourth.
 */
export function agreedTime(readings: Pick<Word, 'text' | 'confidence'>[]): number | null {
  const timesFrom = (least: number): number[] =>
    readings.flatMap(({ text, confidence }) =>
      confidence >= least ? (boardTime(text) ?? []) : [],
    );
  const certain = timesFrom(CERTAIN);
  const [time, ...others] = certain.length >= 3 ? certain : timesFrom(POSSIBLE);
  const agreed = others.length > 0 && others.every((other) => other === time);
  return agreed && timesFrom(SURE).length > 0 ? (time ?? null) : null;
}
