import { type Kind, type RecordOf, SCHEMAS } from '@swim/domain/records/kinds';

import type { Thunk } from '../types';
import type { Entry } from './entry';
import { commit } from './persistence';
import { allEntries, findEntry, type Shelves } from './shelves';

export { nanoid as newId } from '@reduxjs/toolkit';

/** A record as a form makes it; saving stamps `updatedAt`. */
export type Edit = { [K in Kind]: { kind: K; record: Omit<RecordOf[K], 'updatedAt'> } }[Kind];

function edited(shelves: Shelves, { kind, record }: Edit, updatedAt: string): Entry {
  const parsed = SCHEMAS[kind].safeParse({ ...record, updatedAt });
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
  const { version = 0, lostEdit } = findEntry(shelves, kind, record.id) ?? {};
  return { kind, record: parsed.data, version, queued: true, lostEdit } as Entry;
}

/** Creates or replaces records, all or none, and queues them for sync. */
export const saveRecords =
  (...edits: Edit[]): Thunk<Promise<void>> =>
  (dispatch, _, { now }) => {
    const updatedAt = new Date(now()).toISOString();
    return dispatch(
      commit((shelves) => ({ put: edits.map((edit) => edited(shelves, edit, updatedAt)) })),
    );
  };

/** The entries that cannot outlive a record. A meet's swims are not among them. */
export function dependants(shelves: Shelves, kind: Kind, id: string): Entry[] {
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
  (dispatch, _, { now }) => {
    const deletedAt = new Date(now()).toISOString();
    const buried = (entry: Entry): Entry =>
      ({
        kind: entry.kind,
        record: { ...entry.record, deletedAt, updatedAt: deletedAt },
        version: entry.version,
        queued: true,
      }) as Entry;
    return dispatch(
      commit((shelves) => {
        const entry = findEntry(shelves, kind, id);
        return { put: entry ? [entry, ...dependants(shelves, kind, id)].map(buried) : [] };
      }),
    );
  };
