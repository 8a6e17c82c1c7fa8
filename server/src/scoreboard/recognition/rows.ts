import type { BoardRow } from '@swim/domain/api/replies';

import { centreOf, type Entry, findLanes, isHeading } from './lanes';
import { bestBy, median } from './numbers';
import type { Word } from './words';

const TITLE =
  /^(event|heat|session|record|rec|[WOENCM]R|freestyle|free|backstroke|breaststroke|butterfly|medley)[:#\d]*$/i;
const NO_TIME = /^(NT|NS|DQ|DSQ|DNS|DNF|SCR)$/;
const FINAL_HEADING = /^(finals?|result)(time)?$/i;
const LONGEST_NAME = 60;

function isTime({ timeMs }: Word): boolean {
  return timeMs !== undefined;
}

function isNamePart(word: Word): boolean {
  return /\p{L}/u.test(word.text) && !isTime(word) && !NO_TIME.test(word.text);
}

/** The first run of words: an age, a club or a time stands after a number or a wide gap. */
function nameIn(words: Word[]): string {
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
    .replace(/0/g, 'O')
    .replace(/ ?, ?/g, ', ')
    .slice(0, LONGEST_NAME)
    .trim();
}

/** Beside its final time a row can show a reaction time, a gap, a split or a seed time. */
function timeIn(words: Word[], finalHeading: Word | undefined): number | null {
  if (words.some(({ text }) => NO_TIME.test(text) && text !== 'NT')) return null;
  const times = words.filter((word) => isTime(word) && !/^[+(]|^-?\d[.,]\d\d$/.test(word.text));
  if (times.length > 1 && finalHeading) {
    const under = bestBy(times, (word) => -Math.abs(centreOf(word) - centreOf(finalHeading)));
    return under?.timeMs ?? null;
  }
  if (times.some(({ timeMs }) => timeMs === null)) return null;
  const [longest, next = 0] = times.map(({ timeMs }) => timeMs ?? 0).sort((a, b) => b - a);
  return longest !== undefined && longest > next * 1.25 ? longest : null;
}

/** A time far from the rest of its heat has lost or gained a digit. */
function isPlausible(timeMs: number, heat: Entry[]): boolean {
  const times = heat.flatMap((entry) => entry.timeMs ?? []);
  const ratio = timeMs / median(times);
  return times.length < 3 || (ratio > 0.6 && ratio < 1.6);
}

/** The swimmers' rows among lines of words, which run from top to bottom and left to right. */
export function assembleRows(lines: Word[][]): BoardRow[] {
  const isHeader = (words: Word[]): boolean => words.some(isHeading) && !words.some(isTime);
  const headers = lines.filter((words) => isHeader(words) && !words.some((w) => /\d/.test(w.text)));
  const headings = headers.flat().filter(isHeading);
  const finalHeading = headers.flat().find(({ text }) => FINAL_HEADING.test(text));

  const entries = lines
    .filter((words) => !headers.includes(words) && !words.some(({ text }) => TITLE.test(text)))
    .filter((words) => words.some(isTime) || nameIn(words) !== '')
    .map((words) => ({ words, timeMs: timeIn(words, finalHeading) }));
  const lanes = findLanes(entries, headings);
  return entries.flatMap(({ words, timeMs }, index) => {
    const lane = lanes[index];
    if (lane === undefined) return [];
    const trusted = timeMs !== null && isPlausible(timeMs, entries);
    return { lane, name: nameIn(words), timeMs: trusted ? timeMs : null };
  });
}
