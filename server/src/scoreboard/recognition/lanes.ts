import { bestBy, cluster, median } from './numbers';
import { asDigits } from './times';
import type { Word } from './words';

type Lanes = (number | undefined)[];

export interface Entry {
  words: Word[];
  timeMs: number | null;
  /** The same for the entries under one title. */
  heat: number;
}

const HIGHEST_LANE = 10;
const LANE_HEADING = /^(lane|lanes|ln|la|l|bahn|baan|bana|couloir|calle|corsia)\.?$/i;
const OTHER_HEADING =
  /^(place|plc?|pos|position|rank|rk|platz|rang|age|yr|pts|points|heat|ht)\.?$/i;

export function isHeading({ text }: Word): boolean {
  return text.length > 1 && (LANE_HEADING.test(text) || OTHER_HEADING.test(text));
}

export function centreOf({ left, right }: Word): number {
  return (left + right) / 2;
}

function laneNumber({ text, confidence }: Word): number | undefined {
  const digits = /^(?:lane|ln|L)?\(?(\w{1,2})[.):]?$/i.exec(text)?.[1] ?? '-';
  const lane = Number(asDigits(digits).replace('S', '5').replace('Z', '2').replace('b', '6'));
  return confidence > 0.4 && lane <= HIGHEST_LANE ? lane : undefined;
}

/** Whether, of nearly every two swimmers, the one with the lower number has the faster time. */
function isPlaces(numbers: Lanes, entries: Entry[]): boolean {
  const known = entries.flatMap(({ timeMs }, index) => {
    const number = numbers[index];
    return timeMs === null || number === undefined ? [] : [{ number, timeMs }];
  });
  const pairs = known.flatMap((a) =>
    known.filter((b) => a.number < b.number).map((b) => a.timeMs <= b.timeMs),
  );
  return pairs.filter(Boolean).length > pairs.length * 0.93;
}

/** Where most rows count up one by one, the count mends a lane that was lost or misread. */
function mended(lanes: Lanes, entries: Entry[]): Lanes {
  const tops = entries.map(({ words }) => median(words.map(({ top }) => top)));
  const pitch = median(tops.slice(1).map((top, index) => top - (tops[index] ?? top)));
  let slot = 0;
  const slots = tops.map((top, index) => {
    slot += Math.round((top - (tops[index - 1] ?? top)) / pitch) || 0;
    return slot;
  });
  const offsets = lanes.map((lane, index) => (lane ?? NaN) - (slots[index] ?? 0));
  const read = offsets.filter((offset) => !Number.isNaN(offset));
  const votes = (offset: number): number => read.filter((other) => other === offset).length;
  const offset = bestBy(read, votes) ?? 0;
  if (votes(offset) < Math.max(2, read.length * 0.7)) return lanes;

  return lanes.map((lane, index) => {
    const counted = (slots[index] ?? 0) + offset;
    const isTaken = (number: number): boolean =>
      lanes.some((other, at) => at !== index && other === number);
    if (lane !== undefined && !isTaken(lane)) return lane;
    // A line just above or below the lanes may be a record or a clock. Pools end on an even lane.
    const isEnclosed = offsets.indexOf(offset) < index && index < offsets.lastIndexOf(offset);
    const isLastLane = index > offsets.lastIndexOf(offset) && [6, 8, 10].includes(counted);
    const isOuterLane = (counted === 1 || isLastLane) && entries[index]?.timeMs !== null;
    return isEnclosed || isOuterLane ? counted : undefined;
  });
}

/** Each entry's lane, from the column of small numbers that is neither places nor ages. */
export function findLanes(entries: Entry[], headings: Word[]): Lanes {
  const numbers = entries.flatMap(({ words }) => words).filter((w) => laneNumber(w) !== undefined);
  const height = median(numbers.map(({ top, bottom }) => bottom - top));
  const columns = cluster(numbers, centreOf, height * 0.45).map((column) => {
    const centre = median(column.map(centreOf));
    const over = headings.filter((w) => w.left - height < centre && centre < w.right + height);
    const heading = bestBy(over, (word) => -Math.abs(centreOf(word) - centre))?.text ?? '';
    const lanes = entries.map(({ words }) => {
      const word = words.find((candidate) => column.includes(candidate));
      return word && laneNumber(word);
    });
    // Letters pass for digits only in a column of digits, or initials would make one.
    const variety = new Set(column.filter(({ text }) => /\d/.test(text)).map(laneNumber)).size;
    return { heading, lanes, variety };
  });

  const candidates = columns.filter(
    ({ heading, variety }) =>
      !OTHER_HEADING.test(heading) && variety >= Math.min(entries.length, HIGHEST_LANE) * 0.35,
  );
  const best = bestBy(candidates, (column) => {
    const headed = LANE_HEADING.test(column.heading) ? 4 : 0;
    const places = isPlaces(column.lanes, entries) ? 2 : 0;
    return headed - places + column.variety / entries.length - candidates.indexOf(column) * 0.4;
  });
  if (!best) return [];
  // Two unlabelled columns that could both be places leave no way to tell the lanes.
  const isGuess = !LANE_HEADING.test(best.heading) && isPlaces(best.lanes, entries);
  if (isGuess && candidates.some(({ lanes }) => lanes.join() !== best.lanes.join())) return [];
  return cluster([...entries.entries()], ([, { heat }]) => heat, 0).flatMap((heat) =>
    mended(
      heat.map(([index]) => best.lanes[index]),
      heat.map(([, entry]) => entry),
    ),
  );
}
