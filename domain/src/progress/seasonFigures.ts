import { bestsWhenSwum, type Ranked } from '../bests';
import { inSeason, type Season } from './seasons';

/** How many swims were, on the day, the season's fastest of their event. A first swim is one. */
export function seasonBestCount(swims: readonly Ranked[], season: Season): number {
  return bestsWhenSwum(swims.filter((swim) => inSeason(swim, season))).size;
}
