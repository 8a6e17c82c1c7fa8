import { isLeftOver, matchingEntry, resultOf } from '@swim/domain/results';
import { type Draft, draftFromRace } from '@swim/domain/review/draft';
import type { Race } from '@swim/domain/stopwatch/race';

import { newId, saveRecords } from './ledger/edits';
import { selectMeetEvents, selectMeets, selectRecord, selectSwimsOf } from './selectors/records';
import { captureEnded, draftChanged, raceChanged, setupChanged } from './slices/capture';
import type { AccountState, Thunk } from './types';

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

const entryIdFor = (state: AccountState, draft: Draft): string | undefined =>
  matchingEntry(draft, selectMeetEvents(state), selectMeets(state))?.id;

/** Puts a new swim under review, as the result of the meet event that it belongs to, if any. */
export const beginReview =
  (draft: Draft): Thunk =>
  (dispatch, getState) => {
    const chosen = selectRecord(getState(), 'event', draft.meetEventId);
    const meetEventId =
      chosen && !isLeftOver(chosen, draft) ? chosen.id : entryIdFor(getState(), draft);
    dispatch(draftChanged({ ...draft, meetEventId }));
  };

/** Takes a correction of who swam what, which may make the swim the result of another meet event. */
export const correctDraft =
  (draft: Draft): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const meetEventId = draft.meetEventId ?? entryIdFor(state, draft);
    if (draft.updatedAt) {
      // A saved swim cannot replace another, so it joins only an event that has no other result.
      const result = meetEventId && resultOf(selectSwimsOf(state, draft.swimmerId), meetEventId);
      const taken = !draft.meetEventId && result && result.id !== draft.id;
      dispatch(draftChanged(taken ? draft : { ...draft, meetEventId }));
    } else {
      // It may have taken the id of a result that it was to replace, and that must now stay.
      const id = draft.meetEventId ? draft.id : newId();
      dispatch(draftChanged({ ...draft, id, meetEventId }));
    }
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
