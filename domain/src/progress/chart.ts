import { bestOf, bestsWhenSwum, compareByDate, counts, type Ranked } from '../bests';
import { type Axis, dateAxis, timeAxis } from './axes';

/** Across by date and up by time, each from 0 to 1. */
export interface Spot {
  x: number;
  y: number;
}

export interface SeasonPlot<T extends Ranked> {
  /** The swims that the curve joins, oldest first. */
  points: (Spot & { swim: T; bestOnTheDay: boolean })[];
  /** Where the swims of a crowded chart lie, close neighbours as one. */
  specks: Spot[];
  count: number;
  dates: Axis['ticks'];
  times: Axis['ticks'];
}

type Placed<T> = Spot & { swim: T };

/** With more swims than this, the curve joins the fastest of each stretch of the date axis. */
const MOST_POINTS = 30;
const STRETCHES = 16;
const SPECK_GRID = 32;

function thinned<T extends Ranked>(all: Placed<T>[]): { joined: Placed<T>[]; specks: Spot[] } {
  if (all.length <= MOST_POINTS) return { joined: all, specks: [] };
  const fastest = new Map<number, Placed<T>>();
  const specks = new Map<number, Spot>();
  all.forEach((point) => {
    const { swim, x, y } = point;
    const stretch = Math.min(Math.floor(x * STRETCHES), STRETCHES - 1);
    const held = fastest.get(stretch);
    if (!held || (y <= held.y && bestOf([held.swim, swim], swim) === swim)) {
      fastest.set(stretch, point);
    }
    specks.set(Math.round(x * SPECK_GRID) * (SPECK_GRID + 1) + Math.round(y * SPECK_GRID), point);
  });
  return { joined: [...fastest.values()], specks: [...specks.values()] };
}

function extent(values: number[]): [least: number, most: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/**
 * Plots those of one event's swims that count; undefined when none does. `broughtIn` is the
 * personal best from before them.
 */
export function plotSwims<T extends Ranked>(
  ofEvent: readonly T[],
  broughtIn?: T,
): SeasonPlot<T> | undefined {
  const swims = ofEvent.filter(counts);
  if (swims.length === 0) return undefined;
  const instants = swims.map(({ swamAt }) => Date.parse(swamAt));
  const dates = dateAxis(...extent(instants));
  const times = timeAxis(...extent(swims.map(({ totalMs }) => totalMs)));
  const { joined, specks } = thinned(
    swims.map((swim, index) => ({
      swim,
      x: dates.place(instants[index] ?? 0),
      y: times.place(swim.totalMs),
    })),
  );
  // A swim that was left out is no faster than its stretch's point, so it can't take a best away.
  const bests = bestsWhenSwum([
    ...(broughtIn ? [broughtIn] : []),
    ...joined.map(({ swim }) => swim),
  ]);
  const points = joined
    .sort((a, b) => compareByDate(a.swim, b.swim))
    .map((point) => ({ ...point, bestOnTheDay: bests.has(point.swim.id) }));
  return { points, specks, count: swims.length, dates: dates.ticks, times: times.ticks };
}
