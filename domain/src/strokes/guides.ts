import { type Stroke, STROKE_NAMES, type SwimEvent } from '../events';
import { backstroke } from './backstroke';
import { breaststroke } from './breaststroke';
import { butterfly } from './butterfly';
import { freestyle } from './freestyle';
import { legInto } from './legs';
import { medley } from './medley';
import type { StrokeGuide } from './types';

/** All that is known of each stroke. Screens read these, and never branch on the stroke. */
export const STROKE_GUIDES: Record<Stroke, StrokeGuide> = {
  FR: freestyle,
  BK: backstroke,
  BR: breaststroke,
  FL: butterfly,
  IM: medley,
};

/** `50`, or `50 Fly` in a medley. */
export function wallName(event: SwimEvent, distance: number): string {
  if (event.stroke !== 'IM') return String(distance);
  return `${distance} ${STROKE_NAMES[legInto(event, distance).stroke].short}`;
}
