import { createSelector } from '@reduxjs/toolkit';
import type { PhotographedRace } from '@swim/domain/scoreboard/outcomes';

import type { AccountState } from '../types';
import { isOwnedBy, selectMeetEvents, selectMeets } from './records';

/** The race of one of the account's own events; undefined once the event or its meet is gone. */
export const selectPhotographedRace = createSelector(
  [
    selectMeets,
    selectMeetEvents,
    (state: AccountState) => state.account.id,
    (_: AccountState, meetEventId: string) => meetEventId,
  ],
  (meets, entries, userId, meetEventId): PhotographedRace | undefined => {
    const opened = entries.find(({ id }) => id === meetEventId);
    const meet = meets.find(({ id }) => id === opened?.meetId);
    return opened && meet && isOwnedBy(opened, userId) ? { meet, opened, entries } : undefined;
  },
);
