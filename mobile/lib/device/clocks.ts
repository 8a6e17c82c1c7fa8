import type { Moment } from '@swim/domain/stopwatch/clock';

const launch = `${Date.now()}-${Math.random()}`;

/** `performance.now()` is on the clock of touch timestamps on iOS, Android and web alike. */
export function readClocks(): Moment {
  return { touch: performance.now(), wall: Date.now(), launch };
}
