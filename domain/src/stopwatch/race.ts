import { lengthCount, type SwimEvent } from '../events';
import type { Split } from '../records/swim';
import { truncateToHundredths } from '../time/format';
import { LONGEST_SWIM_MS } from '../time/limits';
import { type Anchor, elapsedAt, type Moment, reanchor } from './clock';
import { type Setup, tapWalls } from './setup';

/** A second touch this soon after one that counted is a wet thumb bouncing. */
export const BOUNCE_MS = 250;
export const HOLD_MS = 800;

export interface Race {
  setup: Setup;
  /** Absent while the watch is armed. */
  anchor?: Anchor;
  /** The elapsed time of each tap after the start, not yet truncated. */
  taps: number[];
  stoppedBy?: 'lastWall' | 'hold' | 'overtime';
}

export function arm(setup: Setup): Race {
  return { setup, taps: [] };
}

/** A finger came down at `at` on the touch clock, and is being handled `now`, perhaps much later. */
export function touch(race: Race, at: number, now: Moment): Race {
  if (race.stoppedBy) return race;
  if (!race.anchor) return { ...race, anchor: { ...now, elapsed: now.touch - at } };
  const anchor = reanchor(race.anchor, now);
  const elapsed = elapsedAt(anchor, at);
  if (elapsed - (race.taps.at(-1) ?? 0) < BOUNCE_MS || elapsed > LONGEST_SWIM_MS) return race;
  const taps = [...race.taps, elapsed];
  const finished = taps.length === tapWalls(race.setup).length;
  return { ...race, anchor, taps, stoppedBy: finished ? 'lastWall' : undefined };
}

/** The finger that made `tap` stayed down, so that tap was the finish, unless another came since. */
export function hold(race: Race, tap: number): Race {
  return !race.stoppedBy && race.taps.at(-1) === tap ? { ...race, stoppedBy: 'hold' } : race;
}

export function undoSplit(race: Race): Race {
  return race.stoppedBy ? race : { ...race, taps: race.taps.slice(0, -1) };
}

/** Ends a watch that was left running, keeping the splits that it has. */
export function stopOvertime(race: Race): Race {
  return race.taps.length > 0 ? { ...race, stoppedBy: 'overtime' } : race;
}

/** Takes back the finish. The clock never stopped, and every tap before the last wall stays. */
export function resume(race: Race): Race {
  const taps = race.taps.slice(0, tapWalls(race.setup).length - 1);
  return { ...race, taps, stoppedBy: undefined };
}

/** The app came to the screen or is still on it, or, with `away`, is leaving it. */
export function checkClock(race: Race, now: Moment, away: boolean): Race {
  return race.anchor ? { ...race, anchor: { ...reanchor(race.anchor, now), away } } : race;
}

export function splitsOf({ setup, taps }: Race): Split[] {
  return tapWalls(setup).flatMap((distance, index) => {
    const tap = taps[index];
    // Floating-point sums can fall a hair under a whole hundredth.
    return tap === undefined ? [] : { distance, cumulativeMs: truncateToHundredths(tap + 1e-4) };
  });
}

/** What the digits show: nothing yet, the time so far, or the last split once stopped. */
export function timeOnWatch(race: Race, now: Moment): number {
  if (race.stoppedBy) return splitsOf(race).at(-1)?.cumulativeMs ?? 0;
  const elapsed = race.anchor ? reanchor(race.anchor, now).elapsed : 0;
  return Math.max(0, Math.min(elapsed, LONGEST_SWIM_MS));
}

/** `Length 5 of 8`, or `Lengths 5–6 of 8` when the next tap is further off. */
export function lengthsUnderWay(event: SwimEvent, reached: number, nextWall: number): string {
  const first = lengthCount({ ...event, distance: reached }) + 1;
  const next = lengthCount({ ...event, distance: nextWall });
  const lengths = first === next ? `Length ${first}` : `Lengths ${first}–${next}`;
  return `${lengths} of ${lengthCount(event)}`;
}
