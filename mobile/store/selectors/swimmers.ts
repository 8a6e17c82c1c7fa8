import { createSelector } from '@reduxjs/toolkit';
import type { Swimmer } from '@swim/domain/records/swimmer';

import type { AccountState } from '../types';
import { isOwnedBy, recordsOn } from './records';

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** Owned and shared, archived or not, by name. */
export const selectSwimmers = createSelector(
  (state: AccountState) => recordsOn<'swimmer'>(state, 'swimmer'),
  (swimmers): Swimmer[] => [...swimmers].sort((a, b) => byName(a.name, b.name)),
);

/** Those who can be timed: the account's own, and not archived. */
export const selectSquad = createSelector(
  [selectSwimmers, (state: AccountState) => state.account.id],
  (swimmers, userId): Swimmer[] =>
    swimmers.filter((swimmer) => isOwnedBy(swimmer, userId) && !swimmer.archivedAt),
);
