import { bestOf, bestsWhenSwum, type Ranked } from '../bests';
import type { SwimEvent } from '../events';
import { historyOf } from './history';
import { inSeason, type Season } from './seasons';

/**
 * The season's fastest time against the PB brought into the season or, in a new event, against
 * the season's first swim. Negative is faster. Undefined until there are two swims to compare.
 * No season means all time. Pass all of the swimmer's swims, not only the season's.
 */
export function seasonDrop(
  swims: readonly Ranked[],
  event: SwimEvent,
  season: Season | undefined,
): number | undefined {
  const history = historyOf(swims, event);
  const during = history.filter((swim) => inSeason(swim, season));
  const before = history.filter(({ swamAt }) => season && swamAt < season.from);
  const fastest = bestOf(during, event);
  const baseline = bestOf(before, event) ?? (during.length > 1 ? during[0] : undefined);
  return fastest && baseline && fastest.totalMs - baseline.totalMs;
}

/** How many swims were, on the day, the season's fastest of their event. A first swim is one. */
export function seasonBestCount(swims: readonly Ranked[], season: Season): number {
  return bestsWhenSwum(swims.filter((swim) => inSeason(swim, season))).size;
}
