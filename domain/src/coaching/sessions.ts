import { raceName, type Stroke, STROKE_NAMES } from '../events';
import type { Phase } from '../pacing/scores';
import type { TrainingSession } from '../records/trainingPlan';
import { STROKE_GUIDES } from '../strokes/guides';
import {
  drillSet,
  type Fit,
  fourStrokeSets,
  kickSet,
  racePaceSets,
  repeats,
  sprintSet,
  swimSet,
} from './sets';
import type { WeakSpot } from './weakSpots';

/** A session without its warm-up and cool-down, which leave it about 70% of the distance. */
export type MainSets = Pick<TrainingSession, 'focus' | 'sets'>;

const PHASE_WORK: Record<Phase, { focus: string; how: string }> = {
  start: { focus: 'starts and early speed', how: 'first ten strokes fast, then smooth' },
  turn: { focus: 'turns and holding pace', how: 'all at one pace, quick at every wall' },
  finish: { focus: 'strong finishes', how: 'second half faster than the first' },
};

function techniqueSets(fit: Fit, stroke: Stroke): string[] {
  return [
    drillSet(fit, stroke, 'technique', 0.2),
    kickSet(fit, stroke, 0.15),
    swimSet(fit, stroke, 0.35, `smooth (${STROKE_GUIDES[stroke].advice.technique.cue})`),
  ];
}

export function techniqueSession(fit: Fit): MainSets {
  const { stroke } = fit.event;
  return { focus: `${STROKE_NAMES[stroke].full} technique`, sets: techniqueSets(fit, stroke) };
}

export function weakSpotSession(fit: Fit, spot: WeakSpot): MainSets {
  if (spot.kind === 'leg') {
    const { stroke } = spot.leg;
    return {
      focus: `${STROKE_NAMES[stroke].full} for the medley`,
      sets: techniqueSets(fit, stroke),
    };
  }
  const { stroke } = spot.example;
  const { focus, how } = PHASE_WORK[spot.phase];
  return {
    focus: `${STROKE_NAMES[stroke].full}: ${focus}`,
    sets: [
      drillSet(fit, stroke, spot.phase, 0.15),
      swimSet(fit, stroke, 0.4, how),
      kickSet(fit, stroke, 0.15),
    ],
  };
}

export function racePaceSession(fit: Fit): MainSets {
  return {
    focus: `Race pace for the ${raceName(fit.event)}`,
    sets: [
      drillSet(fit, fit.event.stroke, 'technique', 0.15),
      ...racePaceSets(fit, 0.35),
      repeats(fit, { part: 0.2, each: 100, most: 8, what: 'Free or Back, easy', restSeconds: 15 }),
    ],
  };
}

export function staminaSession(fit: Fit): MainSets {
  const each = fit.event.distance > 200 ? 400 : 200;
  return {
    focus: 'Stamina',
    sets: [
      repeats(fit, {
        part: 0.45,
        each,
        most: 8,
        what: 'Free, steady, all at one pace',
        restSeconds: 30,
      }),
      swimSet(fit, fit.event.stroke, 0.25, 'each pair a little quicker'),
    ],
  };
}

export function speedSession(fit: Fit): MainSets {
  const { stroke } = fit.event;
  return {
    focus: fit.band.isChild ? 'Fast and fun' : 'Speed',
    sets: [
      kickSet(fit, stroke, 0.15),
      sprintSet(fit, stroke, 0.15),
      repeats(fit, { part: 0.35, each: 100, most: 8, what: 'Free or Back, easy', restSeconds: 20 }),
    ],
  };
}

export function fourStrokeSession(fit: Fit): MainSets {
  return { focus: 'All four strokes, easy', sets: fourStrokeSets(fit) };
}
