import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Clocks change only on a quarter of an hour. */
const QUARTER_MS = 15 * MINUTE_MS;

/** What the calendar and the clock on the pool's wall show: `2027-01-16` and `09:35`. */
export interface WallTime {
  day: string;
  clock: string;
}

export const isKnownZone = (zone: string): boolean => !Number.isNaN(getTimezoneOffset(zone));

const phoneOffset = (ms: number): number => -new Date(ms).getTimezoneOffset() * MINUTE_MS;

/** Hermes asks the system for each offset, which is too slow to repeat for every row. */
const offsets = new Map<string, number>();

/**
 * Only the offset is taken from date-fns-tz. Its wall times pass through the phone's own zone, and
 * come out an hour wrong where that zone skips an hour. A zone that is newer than this phone's
 * system shows as the phone's.
 */
function offsetAt(ms: number, zone: string): number {
  const key = `${zone} ${Math.floor(ms / QUARTER_MS)}`;
  if (!offsets.has(key) && isKnownZone(zone)) {
    offsets.set(key, getTimezoneOffset(formatInTimeZone(ms, zone, 'xxx')));
  }
  return offsets.get(key) ?? phoneOffset(ms);
}

export function wallTime(instant: string | number, zone: string): WallTime {
  const ms = new Date(instant).getTime();
  const text = new Date(ms + offsetAt(ms, zone)).toISOString();
  return { day: text.slice(0, 10), clock: text.slice(11, 16) };
}

/** Undefined for a time that the clocks skip. Of one that they repeat, the first: early is safe. */
export function instantAt({ day, clock }: WallTime, zone: string): string | undefined {
  const asUtc = Date.parse(`${day}T${clock}:00Z`);
  const found = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map((near) => asUtc - offsetAt(near, zone))
    .find((ms) => ms + offsetAt(ms, zone) === asUtc);
  return found === undefined ? undefined : new Date(found).toISOString();
}

export function differsFromPhone(instant: string | number, zone: string): boolean {
  const ms = new Date(instant).getTime();
  return offsetAt(ms, zone) !== phoneOffset(ms);
}

/** `New York` */
export const zoneCity = (zone: string): string =>
  zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** `10:20`, or `10:20 New York time` when the phone's clock would show something else. */
export function namedClock(instant: string | number, zone: string): string {
  const { clock } = wallTime(instant, zone);
  return differsFromPhone(instant, zone) ? `${clock} ${zoneCity(zone)} time` : clock;
}

export const minutesAfter = (instant: string, minutes: number): string =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const daysAfter = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** `Sat 16 Jan`, unless given another date-fns pattern. */
export const dayName = (day: string, pattern = 'EEE d MMM'): string =>
  format(parseISO(day), pattern);
