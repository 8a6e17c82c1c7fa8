import { matchingEntry } from '@swim/domain/results';
import { type Draft, draftFromRace } from '@swim/domain/review/draft';
import type { Race } from '@swim/domain/stopwatch/race';

import { newId, saveRecords } from './ledger/edits';
import { selectMeetEvents, selectMeets } from './selectors/records';
import { captureEnded, draftChanged, raceChanged, setupChanged } from './slices/capture';
import type { Thunk } from './types';

/** Takes the race one step on. Returns it when the step changed it. */
export const stepRace =
  (step: (race: Race) => Race): Thunk<Race | undefined> =>
  (dispatch, getState) => {
    const { race } = getState().capture;
    const next = race && step(race);
    if (!next || next === race) return undefined;
    dispatch(raceChanged(next));
    return next;
  };

/** Puts a new swim under review, as the result of the meet event that it belongs to, if any. */
export const beginReview =
  (draft: Draft): Thunk =>
  (dispatch, getState) => {
    const entry = matchingEntry(draft, selectMeetEvents(getState()), selectMeets(getState()));
    dispatch(draftChanged({ ...draft, meetEventId: draft.meetEventId ?? entry?.id }));
  };

export const reviewRace = (race: Race): Thunk => beginReview(draftFromRace(race, newId()));

/** The draft carries the swim's id, so saving it again, even after a crash, makes no second swim. */
export const saveDraft =
  (draft: Draft): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(saveRecords({ kind: 'swim', record: draft }));
    dispatch(captureEnded());
    if (!draft.updatedAt) dispatch(setupChanged({ meetEventId: undefined }));
  };
