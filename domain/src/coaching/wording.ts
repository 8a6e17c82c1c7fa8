import type { Ranked } from '../bests';
import { raceName, type SwimEvent } from '../events';
import type { Advice } from '../strokes/types';
import { formatTime } from '../time/format';
import type { Trended } from '../progress/trends';

/** What every tip is written from. */
export interface Subject {
  name: string;
  isChild: boolean;
  swims: readonly Trended[];
  /** Newest first. */
  recent: readonly Trended[];
}

/** `100 Free (SCM)` */
export function eventInProse(event: SwimEvent): string {
  return `${raceName(event)} (${event.course})`;
}

/** `100 Free (SCM) of 1:05.32` */
export function swimInProse(swim: Ranked): string {
  return `${eventInProse(swim)} of ${formatTime(swim.totalMs)}`;
}

export function adviceInProse({ cue, drill }: Advice, isChild: boolean): string {
  return isChild
    ? `One thing to remember: ${cue}. Make a game of this: ${drill}.`
    : `In the race, ${cue}. To practise: ${drill}.`;
}
