import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

/** The phone's calendar day of an instant, as `YYYY-MM-DD`. */
export function localDay(instant: string | number): string {
  return format(new Date(instant), 'yyyy-MM-dd');
}

/** The same time of day on another `YYYY-MM-DD` day. */
export function moveToDay(instant: string, day: string): string {
  const target = parseISO(day);
  const parts = { year: target.getFullYear(), month: target.getMonth(), date: target.getDate() };
  return set(instant, parts).toISOString();
}

/** `16 Jan`, with the year when it is not this one. Takes an instant or a `YYYY-MM-DD` day. */
export function shortDate(iso: string): string {
  const date = parseISO(iso);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
