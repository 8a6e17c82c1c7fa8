import { counts, type Ranked } from '../bests';
import { type Axis, dateAxis, timeAxis } from './axes';

/** Across by date and up by time, each from 0 to 1. */
export interface Spot {
  x: number;
  y: number;
}

export interface SeasonPlot<T extends Ranked> {
  /** The swims that the curve joins, oldest first. */
  points: (Spot & { swim: T })[];
  /** Where the other swims of a crowded chart lie, close neighbours as one. */
  specks: Spot[];
  count: number;
  dates: Axis['ticks'];
  times: Axis['ticks'];
}

/** With more swims than this, the curve joins the fastest of each stretch of the date axis. */
const MOST_POINTS = 30;
const STRETCHES = 16;
const SPECK_GRID = 40;

/** Plots those of one event's swims, oldest first, that count. Undefined when none does. */
export function plotSwims<T extends Ranked>(history: readonly T[]): SeasonPlot<T> | undefined {
  const swims = history.filter(counts);
  const [first, last] = [swims[0], swims.at(-1)];
  if (!first || !last) return undefined;
  const dates = dateAxis(Date.parse(first.swamAt), Date.parse(last.swamAt));
  const times = timeAxis(
    swims.reduce((least, { totalMs }) => Math.min(least, totalMs), Infinity),
    swims.reduce((most, { totalMs }) => Math.max(most, totalMs), 0),
  );
  const all = swims.map((swim) => ({
    swim,
    x: dates.place(Date.parse(swim.swamAt)),
    y: times.place(swim.totalMs),
  }));
  const frame = { count: swims.length, dates: dates.ticks, times: times.ticks };
  if (all.length <= MOST_POINTS) return { ...frame, points: all, specks: [] };

  const fastest = new Map<number, (typeof all)[number]>();
  const specks = new Map<number, Spot>();
  for (const point of all) {
    const stretch = Math.min(Math.floor(point.x * STRETCHES), STRETCHES - 1);
    if (point.y < (fastest.get(stretch)?.y ?? Infinity)) fastest.set(stretch, point);
    const [column, row] = [Math.round(point.x * SPECK_GRID), Math.round(point.y * SPECK_GRID)];
    specks.set(column * (SPECK_GRID + 1) + row, point);
  }
  return { ...frame, points: [...fastest.values()], specks: [...specks.values()] };
}
