import { eventProblem, STROKE_NAMES } from '../events';
import type { Performance } from '../records/swim';
import { formatTime } from '../time/format';
import { backstroke } from './backstroke';
import { breaststroke } from './breaststroke';
import { butterfly } from './butterfly';
import { projection } from './distanceRace';
import { dropOffFact, paceFact, readOutOf } from './facts';
import { freestyle } from './freestyle';
import { legInto, medleyLegs } from './legs';
import { type LegTime, rankedLegs } from './medleyLegTimes';
import { formatShare, halvesTable, stretchTable } from './stretches';
import type { Cue, PaceUnit, RaceSoFar, ReadOut, ReadOutFact, StrokeGuide } from './types';

const LEG_GUIDES = { FL: butterfly, BK: backstroke, BR: breaststroke, FR: freestyle };

function cue(race: RaceSoFar): Cue {
  const { event, reached, nextWall } = race;
  const arriving = legInto(event, nextWall);
  const { touches } = LEG_GUIDES[arriving.stroke];
  // Each leg ends by its own stroke's finish rule, so backstroke touches by hand on the back.
  const endsLeg = nextWall === arriving.to;
  const touch = endsLeg ? touches.finish : touches.turn;
  if (reached < arriving.from) {
    const note = `Tap ${endsLeg ? 'at the end of' : 'during'} the ${STROKE_NAMES[arriving.stroke].full.toLowerCase()}`;
    return { stroke: 'IM', touch, note, ...projection(race) };
  }
  const following = medleyLegs(event).find(({ from }) => from === nextWall);
  const note = following && `${STROKE_NAMES[following.stroke].full} next`;
  return { stroke: arriving.stroke, touch, note, ...projection(race) };
}

function legFact(label: string, leg: LegTime | undefined): ReadOutFact | undefined {
  if (!leg) return undefined;
  const side = leg.overMs < 0 ? 'under' : 'over';
  return {
    label,
    value: STROKE_NAMES[leg.stroke].short,
    note: `${formatTime(Math.abs(leg.overMs))} s ${side} its usual ${formatShare(leg.usualShare)} of the race.`,
  };
}

function readOut(swim: Performance, best: Performance | undefined, paceUnit: PaceUnit): ReadOut {
  const stretches = medleyLegs(swim).map((leg) => ({
    ...leg,
    label: STROKE_NAMES[leg.stroke].short,
  }));
  const legs = stretchTable(swim, best, { heading: 'Leg', stretches, withShare: true });
  const pace = paceFact(swim, paceUnit);
  const ranked = rankedLegs(swim);
  if (ranked.length === 0) {
    return readOutOf(swim, [legs, halvesTable(swim, best)], [dropOffFact(swim), pace]);
  }
  const facts = [legFact('Strongest leg', ranked[0]), legFact('Weakest leg', ranked.at(-1)), pace];
  return readOutOf(swim, [legs], facts);
}

export const medley: StrokeGuide = {
  distances: (course) =>
    [100, 200, 400].filter((distance) => !eventProblem({ stroke: 'IM', distance, course })),
  startCue: 'Dives into butterfly, then back, breast and free',
  legs: medleyLegs,
  cue,
  readOut,
  advice: {
    start: {
      cue: 'use the speed of the start to swim a long, relaxed butterfly',
      drill: 'streamline push-off, four fast strokes of Fly, then easy Free',
    },
    turn: {
      cue: 'finish each stroke right into the wall and find the next rhythm in three strokes',
      drill: 'from mid-pool, the changes from Fly to Back, Back to Breast and Breast to Free',
    },
    finish: {
      cue: 'bring the legs in straight after the breaststroke and build the freestyle',
      drill: 'Breast to mid-pool, then sprint Free to the wall',
    },
    technique: {
      cue: 'keep the butterfly relaxed and work the middle two strokes',
      drill: 'each stroke in medley order, counting strokes a length',
    },
  },
};
