import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { type EventLog, eventLogs } from '@swim/domain/progress/eventLogs';
import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';

import type { AccountState } from '../types';
import { selectRecord, selectSwimsOf } from './records';
import { selectSquad, selectSwimmers } from './swimmers';

/** Everyone whose progress can be followed: the squad, then the shared and the archived. */
export const selectFollowed = createSelector(
  [selectSquad, selectSwimmers],
  (squad, swimmers): Swimmer[] => [...new Set([...squad, ...swimmers])],
);

const logsOf = weakMapMemoize(eventLogs<Swim>);

export const selectEventLogs = (state: AccountState, swimmerId: string): EventLog<Swim>[] =>
  logsOf(selectSwimsOf(state, swimmerId));

/** The name of the meet at which a swim was an entered event. */
export function selectMeetNameOf(state: AccountState, swim: Swim): string | undefined {
  const entry = selectRecord(state, 'event', swim.meetEventId);
  return selectRecord(state, 'meet', entry?.meetId)?.name;
}
