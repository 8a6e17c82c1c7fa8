import type { SwimEvent } from '../events';
import { usualShare } from '../pacing/usual';
import type { Split } from '../records/swim';

interface Placing {
  misfit: number;
  splits: Split[];
}

/**
 * Gives each time one of `walls`, the last time the finish, so that the laps come closest to the
 * usual pacing of the event. It makes no split of its own. Needs at least as many walls as times.
 */
export function proposeWalls(times: number[], walls: number[], event: SwimEvent): Split[] {
  const total = times.at(-1) ?? 0;
  const shareTo = new Map(walls.map((wall) => [wall, usualShare(event, 0, wall)]));
  const spare = walls.length - times.length;
  let placings: Placing[] = [{ misfit: 0, splits: [] }];
  times.forEach((cumulativeMs, index) => {
    const earlier = placings;
    placings = walls.slice(index, index + spare + 1).map((distance) => {
      let best: Placing = { misfit: Infinity, splits: [] };
      for (const { misfit, splits } of earlier) {
        const from = splits.at(-1) ?? { distance: 0, cumulativeMs: 0 };
        if (from.distance >= distance) continue;
        const usual = (shareTo.get(distance) ?? 1) - (shareTo.get(from.distance) ?? 0);
        const actual = Math.max(cumulativeMs - from.cumulativeMs, 1) / total;
        const sum = misfit + Math.log(actual / usual) ** 2;
        if (sum < best.misfit) best = { misfit: sum, splits };
      }
      return { misfit: best.misfit, splits: [...best.splits, { distance, cumulativeMs }] };
    });
  });
  return placings.at(-1)?.splits ?? [];
}
