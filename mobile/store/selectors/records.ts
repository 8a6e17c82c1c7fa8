import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Goal } from '@swim/domain/records/goal';
import type { Kind, RecordOf } from '@swim/domain/records/kinds';
import type { Meet, MeetEvent } from '@swim/domain/records/meet';
import type { Swim } from '@swim/domain/records/swim';
import type { TrainingPlan } from '@swim/domain/records/trainingPlan';

import { findEntry, type Shelf, swimShelfName } from '../ledger/shelves';
import type { AccountState } from '../types';

const liveRecords = weakMapMemoize((shelf: Shelf | undefined): unknown[] =>
  [...(shelf?.values() ?? [])].map(({ record }) => record).filter((record) => !record.deletedAt),
);

/** The undeleted records of a shelf. The same array comes back until that shelf changes. */
export function recordsOn<K extends Kind>(state: AccountState, shelfName: string): RecordOf[K][] {
  return liveRecords(state.ledger.shelves.get(shelfName)) as RecordOf[K][];
}

export function selectRecord<K extends Kind>(
  state: AccountState,
  kind: K,
  id: string | undefined,
): RecordOf[K] | undefined {
  const record = id === undefined ? undefined : findEntry(state.ledger.shelves, kind, id)?.record;
  return record?.deletedAt ? undefined : record;
}

/** Whether a record is the account's own, and so may be edited, or is shared with it. */
export function isOwnedBy({ ownerId }: { ownerId?: string }, userId: string): boolean {
  return ownerId === undefined || ownerId === userId;
}

/** One swimmer's swims, in no set order. Empty until `selectSwimsReady`. */
export const selectSwimsOf = (state: AccountState, swimmerId: string): Swim[] =>
  recordsOn<'swim'>(state, swimShelfName(swimmerId));

export const selectSwimsReady = (state: AccountState): boolean => state.ledger.swims === 'ready';

export const selectMeets = (state: AccountState): Meet[] => recordsOn<'meet'>(state, 'meet');

export const selectMeetEvents = (state: AccountState): MeetEvent[] =>
  recordsOn<'event'>(state, 'event');

export const selectGoals = (state: AccountState): Goal[] => recordsOn<'goal'>(state, 'goal');

export const selectTrainingPlans = (state: AccountState): TrainingPlan[] =>
  recordsOn<'plan'>(state, 'plan');
