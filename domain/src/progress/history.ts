import { compareByDate, counts, type Ranked } from '../bests';
import { eventKey, type SwimEvent } from '../events';

/** The swims of one event that count, oldest first. */
export function historyOf<T extends Ranked>(swims: readonly T[], event: SwimEvent): T[] {
  const key = eventKey(event);
  return swims.filter((swim) => counts(swim) && eventKey(swim) === key).sort(compareByDate);
}
