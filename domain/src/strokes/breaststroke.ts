import { lapsOf } from '../laps';
import { nearestLapNorms } from '../pacing/nearest';
import { evenLaps } from '../pacing/ratios';
import type { Performance } from '../records/swim';
import { formatTime } from '../time/format';
import { dropOffFact, paceFact, readOutOf } from './facts';
import { BOTH_HANDS, DIVE_START, singleStroke, sprintDistances } from './singleStroke';
import { halvesTable } from './stretches';
import type { ReadOutFact } from './types';

/** The first lap is left out: the dive and pull-out make it much the quickest. */
function evennessFact(swim: Performance): ReadOutFact | undefined {
  const { every } = evenLaps(swim);
  const later = lapsOf(swim.splits.filter(({ distance }) => distance % every === 0))
    .slice(1)
    .map(({ lapMs }) => lapMs);
  if (later.length < 2) return undefined;
  const quickest = Math.min(...later);
  const slowest = Math.max(...later);
  const { nextToPrevious, middleLaps } = nearestLapNorms(swim.stroke, later.length + 1, every);
  const [, median, p90] = nextToPrevious;
  const within = (drift: number): boolean => slowest <= quickest * drift ** middleLaps;
  const spread = within(p90) ? 'A usual spread' : 'A wider spread than usual';
  return {
    label: 'Later laps',
    value: `${formatTime(slowest - quickest)} apart`,
    note: `${within(median) ? 'Very even' : spread}: after the first, each ${every} took from ${formatTime(quickest)} to ${formatTime(slowest)}.`,
  };
}

export const breaststroke = singleStroke({
  distances: sprintDistances,
  startCue: DIVE_START,
  touches: { turn: BOTH_HANDS, finish: BOTH_HANDS },
  readOut: (swim, best, paceUnit) =>
    readOutOf(
      swim,
      [halvesTable(swim, best)],
      [evennessFact(swim), dropOffFact(swim), paceFact(swim, paceUnit)],
    ),
  advice: {
    start: {
      cue: 'begin the pull-out before the glide slows, and come up swimming',
      drill: 'push-off and one pull-out, four fast strokes, then easy',
    },
    turn: {
      cue: 'reach the wall on a full stroke, touch with both hands and bring the knees up fast',
      drill: 'from mid-pool, two-hand touch and a quick turn',
    },
    finish: {
      cue: 'finish every kick and keep reaching forward when the stroke wants to shorten',
      drill: 'build to a sprint and touch with both hands at full stretch',
    },
    technique: {
      cue: 'keep the rhythm of pull, breathe, kick and glide',
      drill: 'two kicks to each pull',
    },
  },
});
