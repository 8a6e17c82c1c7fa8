import { POOLS } from '../events';
import { timeAt } from '../laps';
import type { Performance } from '../records/swim';
import type { LapNorms } from './norms';

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** Lap times at one interval, or undefined when a wall is missing or a lap took no time. */
function lapTimesEvery(swim: Performance, every: number): number[] | undefined {
  if (swim.distance % every !== 0) return undefined;
  const times: number[] = [];
  for (let from = 0; from < swim.distance; from += every) {
    const startMs = timeAt(swim, from);
    const endMs = timeAt(swim, from + every);
    if (startMs === undefined || endMs === undefined || endMs <= startMs) return undefined;
    times.push(endMs - startMs);
  }
  return times;
}

export interface EvenLaps {
  every: number;
  times: number[];
}

/** The laps at the finest even interval that the splits allow; at worst the whole swim as one. */
export function evenLaps(swim: Performance): EvenLaps {
  const { length } = POOLS[swim.course];
  for (let every = length; every < swim.distance; every += length) {
    const times = lapTimesEvery(swim, every);
    if (times) return { every, times };
  }
  return { every: swim.distance, times: [swim.totalMs] };
}

/** The last lap to the first. */
export function endsRatio(times: readonly number[]): number {
  return sum(times.slice(-1)) / sum(times.slice(0, 1));
}

/** The three ratios that the norms describe, for three laps or more. */
export function lapRatios(times: readonly number[]): Record<keyof LapNorms, number> {
  const middle = times.slice(1, -1);
  return {
    firstToMiddle: sum(times.slice(0, 1)) / mean(middle),
    lastToMiddle: sum(times.slice(-1)) / mean(middle),
    nextToPrevious: mean(middle.map((_, index) => endsRatio(times.slice(index + 1, index + 3)))),
  };
}
