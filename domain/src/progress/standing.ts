import { bestOf, compareByDate, type Ranked, type Verdict, verdictOn } from '../bests';

/** Where a saved swim stands among its swimmer's swims of that event. */
export interface Standing<T extends Ranked> {
  /** `former` was the personal best on its day, and has been beaten since. */
  outcome: Verdict['outcome'] | 'former';
  /** What to measure it against: the personal best or, for that swim itself, the one before. */
  rival: T | undefined;
  /** Against the rival; negative is faster. A swim that doesn't count has none. */
  gapMs: number | undefined;
}

export function standingOf<T extends Ranked>(swim: T, swims: readonly T[]): Standing<T> {
  const best = bestOf(swims, swim);
  const bestBefore = bestOf(
    swims.filter((other) => compareByDate(other, swim) < 0),
    swim,
  );
  const rival = best?.id === swim.id ? bestBefore : best;
  const { outcome, gapMs } = verdictOn(swim, rival);
  const wasBest = outcome === 'slower' && (!bestBefore || swim.totalMs < bestBefore.totalMs);
  return { outcome: wasBest ? 'former' : outcome, rival, gapMs };
}
