import { POOLS } from '../events';
import { timeAt } from '../laps';
import { usualShare } from '../pacing/usual';
import { truncateToHundredths } from '../time/format';
import type { Cue, RaceSoFar } from './types';

const SHORTEST_DISTANCE_RACE = 400;
/** The bell is rung with two lengths to go, in every pool. */
const BELL_LENGTHS = 2;

/** The finish that the pace so far leads to, if the rest is paced like the PB, or else as usual. */
export function projection({ event, splits, best }: RaceSoFar): Pick<Cue, 'projectedMs'> {
  const last = splits.at(-1);
  if (!last || event.distance < SHORTEST_DISTANCE_RACE) return {};
  const bestSplitMs = best && timeAt(best, last.distance);
  const share =
    best && bestSplitMs ? bestSplitMs / best.totalMs : usualShare(event, 0, last.distance);
  return { projectedMs: truncateToHundredths(Math.round(last.cumulativeMs / share)) };
}

export function countdown({ event, reached, nextWall }: RaceSoFar): Pick<Cue, 'note'> {
  // With no tap before the finish, the count would stand still for the whole race.
  const finishOnly = reached === 0 && nextWall === event.distance;
  if (finishOnly || event.distance < SHORTEST_DISTANCE_RACE) return {};
  const left = (event.distance - reached) / POOLS[event.course].length;
  if (left > BELL_LENGTHS) return { note: `${left} lengths left` };
  return { note: left === BELL_LENGTHS ? 'Bell lap' : 'Last length' };
}
