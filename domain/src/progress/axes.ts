import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { formatTime } from '../time/format';

export interface Axis {
  /** Where a value lies along the axis, from 0 to 1. */
  place: (value: number) => number;
  ticks: { at: number; label: string }[];
}

function axis(from: number, to: number, ticks: number[], name: (value: number) => string): Axis {
  const place = (value: number): number => (value - from) / (to - from);
  return { place, ticks: ticks.map((value) => ({ at: place(value), label: name(value) })) };
}

function everyNth(span: number, most: number): number[] {
  const step = Math.ceil((span + 1) / most);
  return Array.from({ length: Math.floor(span / step) + 1 }, (_, index) => index * step);
}

const MOST_DAYS_BY_DAY = 50;
const MOST_MONTHS_BY_MONTH = 30;

/** Real time from the first instant to the last, marked in days, months or years. */
export function dateAxis(first: number, last: number): Axis {
  const marked = (from: Date, to: number, ticks: Date[], pattern: string): Axis =>
    axis(Number(from), to, ticks.map(Number), (tick) => format(tick, pattern));
  const days = differenceInCalendarDays(last, first);
  if (days <= MOST_DAYS_BY_DAY) {
    const from = startOfDay(first);
    const noons = everyNth(days, 3).map((day) => addHours(addDays(from, day), 12));
    return marked(from, Number(addDays(from, days + 1)), noons, 'd MMM');
  }
  const months = differenceInCalendarMonths(last, first);
  if (months <= MOST_MONTHS_BY_MONTH) {
    const from = startOfMonth(first);
    const [most, pattern] = months < 12 ? [5, 'MMM'] : [3, 'MMM ’yy'];
    const ticks = everyNth(months, most).map((month) => addMonths(from, month));
    return marked(from, last, ticks, pattern);
  }
  const from = startOfYear(first);
  const years = everyNth(differenceInCalendarYears(last, first), 4);
  const ticks = years.map((year) => addYears(from, year));
  return marked(from, last, ticks, 'yyyy');
}

const STEPS_MS = [200, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000, 60_000, 120_000, 300_000];
const LONGEST_STEP_MS = 1_200_000;
const MOST_STEPS = 4;

/** From a round time at or under the fastest to one at or over the slowest. */
export function timeAxis(fastestMs: number, slowestMs: number): Axis {
  // Level times get room on both sides, so that they sit in the middle and not on an edge.
  const room = fastestMs === slowestMs ? 500 : 0;
  const under = (step: number): number => Math.floor((fastestMs - room) / step);
  const over = (step: number): number => Math.ceil((slowestMs + room) / step);
  const step = STEPS_MS.find((size) => over(size) - under(size) <= MOST_STEPS) ?? LONGEST_STEP_MS;
  const ticks = Array.from(
    { length: over(step) - under(step) + 1 },
    (_, index) => (under(step) + index) * step,
  );
  const name = (ms: number): string => formatTime(ms).slice(0, step < 1000 ? -1 : -3);
  return axis(under(step) * step, over(step) * step, ticks, name);
}
