import { eventKey, eventOf } from '../events';
import { type Race, resume } from '../stopwatch/race';
import { tapWalls } from '../stopwatch/setup';
import type { Draft } from './draft';

/**
 * The race running again with what Review corrected. Only a tap that would finish it is taken back,
 * so after a doubled tap is removed, or a 100 turns out to be a 200, the last tap stays as a split.
 */
export function resumeFromDraft(race: Race, draft: Draft): Race {
  const { swimmerId, context, meetEventId } = draft;
  const setup = { ...race.setup, ...eventOf(draft), swimmerId, context, meetEventId };
  const walls = tapWalls(setup);
  // Under another event the splits' walls are only a guess, so each counts as a tap.
  const guessed = eventKey(draft) !== eventKey(race.setup);
  const taps = draft.splits
    .filter(({ distance }) => guessed || walls.includes(distance))
    .map(({ cumulativeMs }) => cumulativeMs);
  return resume({ ...race, setup, taps });
}
