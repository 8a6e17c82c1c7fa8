import type { Stroke } from '../events';
import {
  type LapNorms,
  MANY_LAP_NORMS,
  MEDLEY_SHARES,
  TWO_LAP_NORMS,
  type UsualRange,
} from './norms';

/** The rows whose size is nearest by proportion, so that 300 is nearer to 400 than to 200. */
function nearest<T>(rows: readonly T[], wanted: number, sizeOf: (row: T) => number): [T, ...T[]] {
  const miss = (row: T): number => Math.abs(Math.log(sizeOf(row) / wanted));
  const least = Math.min(...rows.map(miss));
  const [first, ...rest] = rows.filter((row) => miss(row) === least);
  if (!first) throw new RangeError(`There is no pacing norm near ${wanted}.`);
  return [first, ...rest];
}

interface NearestNorms extends LapNorms {
  /** How many middle laps the row's own race has. */
  middleLaps: number;
}

/** The stroke's row with the nearest split interval, and then the nearest number of laps. */
export function nearestLapNorms(stroke: Stroke, laps: number, every: number): NearestNorms {
  const sameInterval = nearest(MANY_LAP_NORMS[stroke], every, ([, interval]) => interval);
  const [row] = nearest(sameInterval, laps, ([distance, interval]) => distance / interval);
  const [distance, interval, firstToMiddle, lastToMiddle, nextToPrevious] = row;
  return { firstToMiddle, lastToMiddle, nextToPrevious, middleLaps: distance / interval - 2 };
}

export function nearestTwoLapNorm(stroke: Stroke, every: number): UsualRange {
  return nearest(TWO_LAP_NORMS[stroke], every, (row) => row.every)[0].ratio;
}

export function nearestMedleyShares(distance: number): (typeof MEDLEY_SHARES)[number] {
  return nearest(MEDLEY_SHARES, distance, (row) => row.distance)[0];
}
