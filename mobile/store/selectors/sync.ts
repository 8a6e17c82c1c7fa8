import { createSelector } from '@reduxjs/toolkit';
import type { Share } from '@swim/domain/api/replies';

import { flagOf, type Queue, queueOf } from '../ledger/queue';
import { findEntry } from '../ledger/shelves';
import type { AccountState } from '../types';
import { selectSwimsReady } from './records';

export const selectQueue = (state: AccountState): Queue => queueOf(state.ledger.shelves);

/** Whether a swim is in a conflict, was refused, or has lost its swimmer. */
export function selectSwimFlagged({ ledger: { shelves } }: AccountState, swimId: string): boolean {
  const entry = findEntry(shelves, 'swim', swimId);
  return entry !== undefined && flagOf(shelves, entry) !== undefined;
}

export const selectUnsyncedSwimCount = (state: AccountState): number =>
  selectQueue(state).unsynced.filter(({ kind, record }) => kind === 'swim' && !record.deletedAt)
    .length;

export const selectWatchRunning = ({ capture: { race } }: AccountState): boolean =>
  race?.anchor !== undefined && !race.stoppedBy;

const receivedShares = (status: Share['status']): ((state: AccountState) => Share[]) =>
  createSelector(
    [(state: AccountState) => state.sync.shares, (state: AccountState) => state.account.id],
    (shares, userId) =>
      shares.filter((share) => share.ownerId !== userId && share.status === status),
  );

export const selectInvites = receivedShares('pending');
export const selectFollowings = receivedShares('active');

/** Why no sync work may be done now. */
export function selectSyncHoldUp(state: AccountState): string | undefined {
  if (state.sync.signInNeeded) return 'Sign in again to sync.';
  if (selectWatchRunning(state)) return 'Sync waits until the watch stops.';
  // A pull would move the edit's base, and another phone's change would be replaced unflagged.
  if (state.capture.draft?.updatedAt) return 'Sync waits until the swim is saved.';
  if (selectSwimsReady(state)) return undefined;
  return state.ledger.swims === 'failed'
    ? 'The swims on this phone could not be read. Close the app and open it again.'
    : 'The swims on this phone are still being read.';
}

export const selectSyncProblem = (state: AccountState): string | undefined =>
  selectSyncHoldUp(state) ?? state.sync.problem;

/** An empty phone may yet turn out to belong to a full account. */
export const selectFirstPullUnderWay = (state: AccountState): boolean =>
  state.sync.lastSyncedAt === undefined && selectSyncProblem(state) === undefined;
