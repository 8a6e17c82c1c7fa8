import { eventKey } from '../events';
import { gapAt, type Lap, lapsOf, timeAt } from '../laps';
import type { Performance } from '../records/swim';

/** One stretch of two swims. Gaps are negative where the first swim is the faster. */
export interface ComparedLap extends Lap {
  otherLapMs: number;
  lapGapMs: number;
  /** At this wall, since the start. */
  gapMs: number;
}

/** Lap by lap, between the walls at which both swims have a time. Empty for different events. */
export function compareLaps(swim: Performance, other: Performance): ComparedLap[] {
  if (eventKey(swim) !== eventKey(other)) return [];
  const walls = new Set([...swim.splits.map(({ distance }) => distance), swim.distance]);
  const shared = [...walls].flatMap((distance) => {
    const cumulativeMs = timeAt(swim, distance);
    const timedInBoth = cumulativeMs !== undefined && timeAt(other, distance) !== undefined;
    return timedInBoth ? [{ distance, cumulativeMs }] : [];
  });
  const gaps = shared.map((split) => gapAt(split, other) ?? 0);
  return lapsOf(shared).map((lap, index) => {
    const gapMs = gaps[index] ?? 0;
    const lapGapMs = gapMs - (gaps[index - 1] ?? 0);
    return { ...lap, otherLapMs: lap.lapMs - lapGapMs, lapGapMs, gapMs };
  });
}
