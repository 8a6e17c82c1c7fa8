import type { Letter } from './models';
import type { Area } from './picture';

export interface Word extends Area {
  text: string;
  /** That of its least certain letter or digit. */
  confidence: number;
  /** Present on whatever looks like a time: null when it is doubtful. */
  timeMs?: number | null;
}

/** The model drops spaces, so words also part at wide gaps and where digits meet a name. */
export function toWords(letters: Letter[], cell: Area): Word[] {
  const height = cell.bottom - cell.top;
  const xOf = ({ at }: Letter): number => cell.left + at * (cell.right - cell.left);
  const marks = letters.filter(({ text }) => text !== ' ');
  const gaps = marks.slice(1).map((letter, index) => xOf(letter) - xOf(marks[index] ?? letter));
  const pitch = gaps.toSorted((a, b) => a - b)[gaps.length >> 1] ?? height;
  const text = marks.map((letter) => letter.text).join('');

  const groups: Letter[][] = [];
  marks.forEach((letter, index) => {
    const [before, after] = [text.slice(0, index), text.slice(index)];
    const gap = gaps[index - 1] ?? Infinity;
    const isWide = gap > 1.65 * pitch && !/^\p{Ll}/u.test(after) && !/[MW]$/.test(before);
    const spaced =
      letters[letters.indexOf(letter) - 1]?.text === ' ' || isWide || gap > 1.5 * height;
    const withinTime = /\d[:.,]$/.test(before) && /^\d/.test(after);
    const withinNumber = /\d$/.test(before) && /^[:.,]\d|^\d{1,2}[.,]\d|^\d$/.test(after);
    const timeEnds = /[.,]\d\d$/.test(before) && /^\d(?![:.,]?\d\d$)/.test(after);
    const parts =
      index === 0 ||
      (spaced && (timeEnds || !(withinTime || (withinNumber && gap < 0.8 * height)))) ||
      (/\p{Lu}{2}$/u.test(before) && /^\p{Lu}\p{Ll}{2}/u.test(after)) ||
      (/^\d+$/.test(before) && /^\p{L}{3}/u.test(after)) ||
      (/\p{L}{3}$/u.test(before) && /^\d+[:.]\d/.test(after));
    if (parts) groups.push([]);
    groups.at(-1)?.push(letter);
  });

  return groups.map((group) => ({
    ...cell,
    text: group.map((letter) => letter.text).join(''),
    left: Math.min(...group.map(xOf)) - pitch / 2,
    right: Math.max(...group.map(xOf)) + pitch / 2,
    confidence: Math.min(
      1,
      ...group.filter(({ text }) => /[\p{L}\d]/u.test(text)).map(({ confidence }) => confidence),
    ),
  }));
}
