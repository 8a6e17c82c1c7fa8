import { type Course, POOLS } from './events';
import type { Performance, Split } from './records/swim';
import { truncateToHundredths } from './time/format';

/** The stretch between two neighbouring splits. It spans several lengths where splits have gaps. */
export interface Lap extends Split {
  from: number;
  lapMs: number;
}

/** Laps come from truncated cumulative times, so that they always add up to the total shown. */
export function lapsOf(splits: readonly Split[]): Lap[] {
  return splits.map(({ distance, cumulativeMs }, index) => {
    const before = splits[index - 1] ?? { distance: 0, cumulativeMs: 0 };
    const lapMs = truncateToHundredths(cumulativeMs) - truncateToHundredths(before.cumulativeMs);
    return { from: before.distance, distance, cumulativeMs, lapMs };
  });
}

/** The time at a distance, when a split, the start or the finish gives it. Never estimated. */
export function timeAt(swim: Performance, distance: number): number | undefined {
  if (distance === 0) return 0;
  if (distance === swim.distance && !swim.unfinished) return swim.totalMs;
  return swim.splits.find((split) => split.distance === distance)?.cumulativeMs;
}

/** How far a split is behind (positive) or ahead of another swim at the same wall. */
export function gapAt(split: Split, rival: Performance | undefined): number | undefined {
  const rivalMs = rival && timeAt(rival, split.distance);
  if (rivalMs === undefined) return undefined;
  return truncateToHundredths(split.cumulativeMs) - truncateToHundredths(rivalMs);
}

/** Metres a second, in every course. */
export function velocity(lap: Lap, course: Course): number {
  return ((lap.distance - lap.from) * POOLS[course].metresPerUnit) / (lap.lapMs / 1000);
}
