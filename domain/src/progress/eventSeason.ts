import { bestOf, bestsWhenSwum, compareByDate, type Ranked } from '../bests';
import type { EventLog } from './eventLogs';
import { seasonDrop } from './seasonFigures';
import { inSeason, type Season } from './seasons';

/** One event over one season. */
export interface EventSeason<T extends Ranked> {
  /** Oldest first, with those that don't count. */
  swims: T[];
  /** The ids of the swims that were a personal best on the day, earlier seasons considered. */
  bestsOnTheDay: Set<string>;
  fastest: T | undefined;
  dropMs: number | undefined;
}

/** No season means all time. */
export function eventSeason<T extends Ranked>(
  log: EventLog<T>,
  season: Season | undefined,
): EventSeason<T> {
  const swims = log.swims.filter((swim) => inSeason(swim, season)).sort(compareByDate);
  const earlier = season ? log.swims.filter(({ swamAt }) => swamAt < season.from) : [];
  // Of earlier seasons only the best matters, so the rest need no sorting.
  const broughtIn = bestOf(earlier, log.latest);
  const ranked = broughtIn ? [broughtIn, ...swims] : swims;
  return {
    swims,
    bestsOnTheDay: bestsWhenSwum(ranked),
    fastest: bestOf(swims, log.latest),
    dropMs: seasonDrop(ranked, log.latest, season),
  };
}
