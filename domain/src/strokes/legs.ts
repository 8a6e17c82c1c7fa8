import type { SwimEvent } from '../events';
import type { Leg } from './types';

export const MEDLEY_ORDER = ['FL', 'BK', 'BR', 'FR'] as const;

export interface MedleyLeg extends Leg {
  stroke: (typeof MEDLEY_ORDER)[number];
}

export function medleyLegs({ distance }: SwimEvent): MedleyLeg[] {
  const each = distance / MEDLEY_ORDER.length;
  return MEDLEY_ORDER.map((stroke, index) => ({
    stroke,
    from: index * each,
    to: (index + 1) * each,
  }));
}

/** The medley leg that is swum into the wall at `distance`. */
export function legInto(event: SwimEvent, distance: number): MedleyLeg {
  return medleyLegs(event).reduce((found, leg) => (leg.from < distance ? leg : found));
}
