import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Swim } from '../records/swim';

export interface SeasonStart {
  /** 1 is January. */
  month: number;
  day: number;
}

export const DEFAULT_SEASON_START: SeasonStart = { month: 9, day: 1 };

export interface Season {
  /** The year in which it starts. */
  year: number;
  /** `2026–27`, or `2027` when seasons start on 1 January. */
  label: string;
  /** Its first instant, and the first of the next season, written as `swamAt` is. */
  from: string;
  until: string;
}

type Dated = Pick<Swim, 'swamAt'>;

/** Local midnight. A day that the month lacks, such as 29 February in most years, is its last. */
function startIn(year: number, { month, day }: SeasonStart): Date {
  return new Date(year, month - 1, Math.min(day, getDaysInMonth(new Date(year, month - 1))));
}

/** The season of an instant (ISO text or epoch milliseconds), in the device's time zone. */
export function seasonAt(instant: string | number, start: SeasonStart): Season {
  const date = new Date(instant);
  const year = date.getFullYear() - Number(date < startIn(date.getFullYear(), start));
  const isCalendarYear = start.month === 1 && start.day === 1;
  return {
    year,
    label: isCalendarYear ? String(year) : `${year}–${String(year + 1).slice(-2)}`,
    from: startIn(year, start).toISOString(),
    until: startIn(year + 1, start).toISOString(),
  };
}

/** No season means all time. */
export function inSeason({ swamAt }: Dated, season: Season | undefined): boolean {
  return !season || (swamAt >= season.from && swamAt < season.until);
}

/** The seasons that hold any of these swims, newest first. */
export function seasonsWith(swims: readonly Dated[], start: SeasonStart): Season[] {
  const seasons: Season[] = [];
  for (const swim of swims) {
    if (!seasons.some((season) => inSeason(swim, season)))
      seasons.push(seasonAt(swim.swamAt, start));
  }
  return seasons.sort((a, b) => b.year - a.year);
}
