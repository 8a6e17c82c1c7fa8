import { dropOffFact, paceFact, readOutOf } from './facts';
import { FEET, ONE_HAND, singleStroke, sprintDistances } from './singleStroke';
import { halvesTable } from './stretches';

export const backstroke = singleStroke({
  distances: sprintDistances,
  startCue: 'Starts in the water',
  touches: { turn: FEET, finish: ONE_HAND },
  readOut: (swim, best, paceUnit) =>
    readOutOf(swim, [halvesTable(swim, best)], [dropOffFact(swim), paceFact(swim, paceUnit)]),
  advice: {
    start: {
      cue: 'drive the hips up and away from the wall, then streamline into the first stroke',
      drill: 'start from the wall, six fast strokes, then easy',
    },
    turn: {
      cue: 'count strokes from the flags, so that the roll comes without a glide',
      drill: 'from mid-pool, count from the flags and turn at full speed',
    },
    finish: {
      cue: 'keep the arms turning over and the kick at the surface as the legs tire',
      drill: 'build to a sprint, count from the flags and touch on the back',
    },
    technique: {
      cue: 'keep the head still and roll the shoulders into each pull',
      drill: 'six kicks on one side, one stroke, six kicks on the other',
    },
  },
});
