import { POOLS } from '../events';
import type { Performance } from '../records/swim';
import { formatGap, formatTime, truncateToHundredths } from '../time/format';
import { dropOffFact, paceFact, readOutOf } from './facts';
import { DIVE_START, FEET, ONE_HAND, singleStroke, sprintDistances } from './singleStroke';
import { halvesTable, stretchTable, timeBetween } from './stretches';
import type { ReadOutFact, ReadOutTable } from './types';

const LONG_RACES = { m: [400, 800, 1500], yd: [500, 1000, 1650] };
/** Halves within this part of each other are an even split. */
const EVEN_WITHIN = 0.01;
/** A wall within this part of the distance from halfway can stand for it. */
const NEAR_HALFWAY = 0.05;

function hundredsTable(swim: Performance, best: Performance | undefined): ReadOutTable | undefined {
  // Up to 200 the halves say the same.
  if (swim.distance <= 200) return undefined;
  const stretches = Array.from({ length: Math.ceil(swim.distance / 100) }, (_, index) => {
    const from = index * 100;
    const to = Math.min(from + 100, swim.distance);
    return { label: to - from < 100 ? `Last ${to - from}` : String(to), from, to };
  });
  return stretchTable(swim, best, { heading: 'Each 100', stretches });
}

function splitName(firstMs: number, secondMs: number): string {
  if (Math.abs(secondMs - firstMs) <= firstMs * EVEN_WITHIN) return 'Even split';
  return secondMs < firstMs ? 'Negative split' : 'Positive split';
}

/** A 1650 tapped every 50 has no split at halfway, so pace is compared across the nearest wall. */
function splitFact(swim: Performance): ReadOutFact | undefined {
  const offHalfway = (wall: number): number => Math.abs(wall - swim.distance / 2);
  const [wall] = swim.splits
    .map(({ distance }) => distance)
    .filter((distance) => offHalfway(distance) <= swim.distance * NEAR_HALFWAY)
    .sort((a, b) => offHalfway(a) - offHalfway(b));
  if (wall === undefined) return undefined;
  const firstMs = timeBetween(swim, 0, wall);
  const secondMs = timeBetween(swim, wall, swim.distance);
  if (!firstMs || !secondMs) return undefined;
  if (offHalfway(wall) === 0) {
    const value = formatGap(secondMs - firstMs);
    return { label: splitName(firstMs, secondMs), value, note: dropOffFact(swim)?.note };
  }
  const paceOut = truncateToHundredths((firstMs * 100) / wall);
  const paceBack = truncateToHundredths((secondMs * 100) / (swim.distance - wall));
  return {
    label: splitName(paceOut, paceBack),
    value: `${formatGap(paceBack - paceOut)} per 100`,
    note: `${formatTime(paceOut)} per 100 ${POOLS[swim.course].unit} up to the ${wall}, then ${formatTime(paceBack)}.`,
  };
}

export const freestyle = singleStroke({
  distances: (course) => [...sprintDistances(course), ...LONG_RACES[POOLS[course].unit]],
  startCue: DIVE_START,
  touches: { turn: FEET, finish: ONE_HAND },
  readOut: (swim, best, paceUnit) =>
    readOutOf(
      swim,
      [halvesTable(swim, best), hundredsTable(swim, best)],
      [paceFact(swim, paceUnit), splitFact(swim)],
    ),
  advice: {
    start: {
      cue: 'leave the start in a tight streamline and be kicking before the first stroke',
      drill: 'streamline push-off, six fast strokes, then easy',
    },
    turn: {
      cue: 'swim fast into each wall, tuck small and push off in a streamline',
      drill: 'from mid-pool, fast in and out of a tumble turn',
    },
    finish: {
      cue: 'keep the strokes long and bring in a stronger kick for the last part',
      drill: 'build to a sprint and touch on a full stroke',
    },
    technique: {
      cue: 'keep the head still, the hips high and each stroke long',
      drill: 'catch-up, one hand waiting in front for the other',
    },
  },
});
