import { bestOf, compareByDate, counts, type Ranked } from '../bests';
import type { SwimEvent } from '../events';
import { inSeason, type Season } from './seasons';

/** One event over one season. */
export interface EventSeason<T extends Ranked> {
  /** In no set order, with those that don't count. */
  swims: T[];
  /** The personal best as the season began. */
  broughtIn: T | undefined;
  fastest: T | undefined;
  /**
   * The fastest against the best brought in or, in a new event, against the season's first swim.
   * Negative is faster. Undefined until there are two swims to compare.
   */
  dropMs: number | undefined;
}

function firstOfSeveral<T extends Ranked>(swims: readonly T[]): T | undefined {
  if (swims.length < 2) return undefined;
  return swims.reduce((first, swim) => (compareByDate(swim, first) < 0 ? swim : first));
}

/** Takes all of a swimmer's swims of `event`. No season means all time. */
export function eventSeason<T extends Ranked>(
  ofEvent: readonly T[],
  event: SwimEvent,
  season: Season | undefined,
): EventSeason<T> {
  const swims = ofEvent.filter((swim) => inSeason(swim, season));
  const earlier = season ? ofEvent.filter(({ swamAt }) => swamAt < season.from) : [];
  const broughtIn = bestOf(earlier, event);
  const fastest = bestOf(swims, event);
  const baseline = broughtIn ?? firstOfSeveral(swims.filter(counts));
  return {
    swims,
    broughtIn,
    fastest,
    dropMs: fastest && baseline && fastest.totalMs - baseline.totalMs,
  };
}
