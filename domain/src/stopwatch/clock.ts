/** Both of the phone's clocks, read together. */
export interface Moment {
  /** Epoch milliseconds. Runs through sleep and restarts, but can be changed. */
  wall: number;
  /** The clock of touch events. Cannot be changed, but stops in sleep and restarts with the app. */
  touch: number;
  /** Differs each time the app is launched; touch times of two launches cannot be compared. */
  launch: string;
}

/** The race's elapsed time at one moment, from which all later times are counted. */
export interface Anchor extends Moment {
  elapsed: number;
  /** The app has left the screen since, so the phone may have slept. */
  away?: boolean;
}

/** Two clocks that differ by no more than this agree: the wall clock is coarse. */
const AGREEMENT_MS = 20;

export function elapsedAt(anchor: Anchor, touchTime: number): number {
  return anchor.elapsed + (touchTime - anchor.touch);
}

/**
 * Moves the anchor to now. On screen only the touch clock counts, so changing the phone's clock
 * changes nothing. After an absence the wall clock supplies the time that the touch clock missed.
 */
export function reanchor(anchor: Anchor, now: Moment): Anchor {
  const sameLaunch = anchor.launch === now.launch;
  const byTouch = sameLaunch ? now.touch - anchor.touch : 0;
  const byWall = now.wall - anchor.wall;
  const slept = (anchor.away || !sameLaunch) && byWall > byTouch + AGREEMENT_MS;
  return { ...now, elapsed: anchor.elapsed + (slept ? byWall : byTouch) };
}

/** Whether the phone's clock was changed since the anchor, which a restart would take for time. */
export function wallClockMoved(anchor: Anchor, now: Moment): boolean {
  return Math.abs(now.wall - anchor.wall - (now.touch - anchor.touch)) > AGREEMENT_MS;
}
