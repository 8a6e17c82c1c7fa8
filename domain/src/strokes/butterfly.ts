import { usualRatios } from '../pacing/usual';
import type { Performance } from '../records/swim';
import { formatGap, truncateToHundredths } from '../time/format';
import { againstUsual, dropOffFact, paceFact, readOutOf } from './facts';
import { BOTH_HANDS, DIVE_START, singleStroke, sprintDistances } from './singleStroke';
import { halvesTable, timeBetween } from './stretches';
import type { ReadOutFact } from './types';

/** The last quarter against the mean of the middle two, which have no dive in them either. */
function fadeFact(swim: Performance): ReadOutFact | undefined {
  const quarter = swim.distance / 4;
  const middleMs = timeBetween(swim, quarter, 3 * quarter);
  const lastMs = timeBetween(swim, 3 * quarter, swim.distance);
  if (!middleMs || !lastMs) return undefined;
  const steadyMs = truncateToHundredths(middleMs / 2);
  const verdict = againstUsual(swim, steadyMs, lastMs, usualRatios(swim, quarter).lastToMiddle);
  return {
    label: 'Last-quarter fade',
    value: formatGap(lastMs - steadyMs),
    note: `The last ${quarter} against the middle two. ${verdict}`,
  };
}

export const butterfly = singleStroke({
  distances: sprintDistances,
  startCue: DIVE_START,
  touches: { turn: BOTH_HANDS, finish: BOTH_HANDS },
  readOut: (swim, best, paceUnit) =>
    readOutOf(
      swim,
      [halvesTable(swim, best)],
      [fadeFact(swim), dropOffFact(swim), paceFact(swim, paceUnit)],
    ),
  advice: {
    start: {
      cue: 'carry the speed of the start into a low, flat first stroke',
      drill: 'streamline push-off, four fast strokes, then easy Free',
    },
    turn: {
      cue: 'spot the wall early, touch with both hands on a full stroke and drop back quickly',
      drill: 'from mid-pool, two-hand touch and a quick turn',
    },
    finish: {
      cue: 'stay relaxed early and keep both kicks going, so that the hips stay up at the end',
      drill: 'easy Free to mid-pool, then fast Fly to a two-hand touch',
    },
    technique: {
      cue: 'keep two kicks to each stroke and the chin low on the breath',
      drill: 'three strokes with the left arm, three with the right, three with both',
    },
  },
});
