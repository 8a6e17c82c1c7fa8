import { type Course, POOLS } from '../events';
import { countdown, projection } from './distanceRace';
import type { SingleStrokeGuide } from './types';

export const FEET = 'feet touch';
export const ONE_HAND = 'a hand touches';
export const BOTH_HANDS = 'both hands touch';

export const DIVE_START = 'Dives from the block';

/** Up to 200, with a 25 where the pool has a wall there. */
export function sprintDistances(course: Course): number[] {
  return [25, 50, 100, 200].filter((distance) => distance >= POOLS[course].length);
}

/** Adds what the four strokes have in common: one leg, and a cue that follows from the touches. */
export function singleStroke(own: Omit<SingleStrokeGuide, 'legs' | 'cue'>): SingleStrokeGuide {
  return {
    ...own,
    legs: ({ stroke, distance }) => [{ stroke, from: 0, to: distance }],
    cue: (race) => ({
      stroke: race.event.stroke,
      touch: race.nextWall < race.event.distance ? own.touches.turn : own.touches.finish,
      ...countdown(race),
      ...projection(race),
    }),
  };
}
