import type { BoardRow } from '@swim/domain/api/replies';

import { centreOf, type Entry, findLanes, isHeading } from './lanes';
import { nameIn } from './names';
import { bestBy, cluster, median } from './numbers';
import { isTime, NO_TIME } from './times';
import type { Word } from './words';

const TITLE = /^(event|heat|session|record)([:#\d]|$)|freestyle|stroke|butterfly/i;
/** Only at the start of a line: further on, these are clubs and a swimmer's own records. */
const RECORD_MARK = /^(rec|[WOENCM]R):?$/i;
const FINAL_HEADING = /^(finals?|result)(time)?$/i;

function isTitle(words: Word[]): boolean {
  const end = words.findIndex(isTime);
  const lead = words.slice(0, end < 0 ? undefined : end);
  return RECORD_MARK.test(lead[0]?.text ?? '') || lead.some(({ text }) => TITLE.test(text));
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

/** A printed programme has two or three columns of heats, each ending in its times. */
function panels(lines: Word[][]): Word[][][] {
  const words = lines.filter((line) => !isTitle(line)).flat();
  const times = words.filter((word) => isTime(word) || NO_TIME.test(word.text));
  const height = median(times.map(({ top, bottom }) => bottom - top));
  const edges = cluster(times, ({ right }) => right, height)
    .filter((column) => column.length >= 3)
    .map((column) => median(column.map(({ right }) => right)) + height / 2);
  const cuts = edges.filter((edge, index) => {
    const next = edges[index + 1] ?? edge;
    const between = words.filter((word) => edge < word.left && word.right < next);
    return between.filter(({ text }) => /\p{L}{4}/u.test(text)).length >= 3;
  });
  return [-Infinity, ...cuts].map((from, index) =>
    lines.map((line) =>
      line.filter((word) => from < centreOf(word) && centreOf(word) <= (cuts[index] ?? Infinity)),
    ),
  );
}

/**
 * Some seven-segment boards give their 7 a hook, which the model reads as a certain 9. So on a
 * board of digits alone, a 9 is believed only if some time shows that a 7 can be read.
 */
function withoutFalseNines(lines: Word[][]): Word[][] {
  const timed = lines.filter((words) => words.some(isTime) && !isTitle(words));
  const hasNames = timed.filter((words) => nameIn(words) !== '').length > timed.length / 2;
  if (hasNames || timed.flat().some(({ timeMs, text }) => timeMs && text.includes('7')))
    return lines;
  const doubt = (word: Word): Word => ({
    ...word,
    confidence: 0,
    ...(isTime(word) && { timeMs: null }),
  });
  return lines.map((words) => words.map((word) => (word.text.includes('9') ? doubt(word) : word)));
}

function rowsOfPanel(lines: Word[][]): BoardRow[] {
  const headers = lines.filter(
    (words) =>
      words.some(isHeading) && !words.some((word) => isTime(word) || /^\d+$/.test(word.text)),
  );
  const finalHeading = headers.flat().find(({ text }) => FINAL_HEADING.test(text));
  const entries: Entry[] = [];
  let heat = 0;
  for (const words of lines) {
    if (headers.includes(words) || isTitle(words)) heat += 1;
    else if (words.some(isTime) || nameIn(words) !== '') {
      entries.push({ words, heat, timeMs: timeIn(words, finalHeading) });
    }
  }

  const lanes = findLanes(entries, headers.flat().filter(isHeading));
  const rows = entries.flatMap((entry, index) => {
    const lane = lanes[index];
    return lane === undefined ? [] : { ...entry, lane };
  });
  return rows.map(({ lane, words, timeMs, heat }) => {
    const rivals = rows.filter((row) => row.heat === heat);
    const isOnlyOne = rivals.filter((row) => row.lane === lane).length === 1;
    const trusted = timeMs !== null && isOnlyOne && isPlausible(timeMs, rivals);
    return { lane, name: nameIn(words), timeMs: trusted ? timeMs : null };
  });
}

/** The swimmers' rows among lines of words, which run from top to bottom and left to right. */
export function assembleRows(lines: Word[][]): BoardRow[] {
  return panels(withoutFalseNines(lines)).flatMap(rowsOfPanel);
}
