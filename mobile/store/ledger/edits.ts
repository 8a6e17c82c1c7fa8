import { type Kind, type RecordOf, SCHEMAS } from '@swim/domain/records/kinds';

import type { Thunk } from '../types';
import type { Entry } from './entry';
import { commit } from './persistence';
import { allEntries, findEntry, type Shelves } from './shelves';

export { nanoid as newId } from '@reduxjs/toolkit';

/** A record as a form makes it; saving stamps `updatedAt`. */
export type Edit = { [K in Kind]: { kind: K; record: Omit<RecordOf[K], 'updatedAt'> } }[Kind];

/** The server orders a phone's unsent edits by their times, so a clock set back must not show. */
function editTime(before: Entry | undefined, now: number): string {
  const earliest = before?.queued ? Date.parse(before.record.updatedAt) + 1 : now;
  return new Date(Math.max(now, earliest)).toISOString();
}

/** The entry that an edit makes. Throws what is wrong with the record. */
export function edited(shelves: Shelves, { kind, record }: Edit, now: number): Entry {
  const before = findEntry(shelves, kind, record.id);
  const parsed = SCHEMAS[kind].safeParse({ ...record, updatedAt: editTime(before, now) });
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
  const { version = 0, lostEdit, heldBack } = before ?? {};
  return { kind, record: parsed.data, version, queued: true, lostEdit, heldBack } as Entry;
}

export function buried(entry: Entry, now: number): Entry {
  const { kind, record, version, heldBack } = entry;
  const deletedAt = editTime(entry, now);
  const tombstone = { ...record, deletedAt, updatedAt: deletedAt };
  return { kind, record: tombstone, version, queued: true, heldBack } as Entry;
}

/** Creates or replaces records, all or none, and queues them for sync. */
export const saveRecords =
  (...edits: Edit[]): Thunk<Promise<void>> =>
  (dispatch, _, { now }) =>
    dispatch(commit((shelves) => ({ put: edits.map((edit) => edited(shelves, edit, now())) })));

/** The entries that cannot outlive a record. A meet's swims are not among them. */
function dependants(shelves: Shelves, kind: Kind, id: string): Entry[] {
  if (kind !== 'swimmer' && kind !== 'meet') return [];
  return allEntries(shelves).filter(({ record }) =>
    kind === 'swimmer'
      ? 'swimmerId' in record && record.swimmerId === id
      : 'meetId' in record && record.meetId === id,
  );
}

/** Deletes a record and its dependants. They stay as queued tombstones until the server knows. */
export const deleteRecord =
  (kind: Kind, id: string): Thunk<Promise<void>> =>
  (dispatch, _, { now }) =>
    dispatch(
      commit((shelves) => {
        const entry = findEntry(shelves, kind, id);
        const doomed = entry ? [entry, ...dependants(shelves, kind, id)] : [];
        return { put: doomed.map((each) => buried(each, now())) };
      }),
    );
