import { pullRestarted } from '../slices/sync';
import type { Thunk } from '../types';
import { buried, type Edit, edited } from './edits';
import type { Entry, EntryRef, LedgerChange } from './entry';
import { commit } from './persistence';
import { findEntry, type Shelves } from './shelves';

type Resolution = Thunk<Promise<void>>;

const resolve =
  (
    { kind, id }: EntryRef,
    decide: (entry: Entry, shelves: Shelves, now: number) => LedgerChange,
  ): Resolution =>
  (dispatch, _, { now }) =>
    dispatch(
      commit((shelves) => {
        const entry = findEntry(shelves, kind, id);
        return entry ? decide(entry, shelves, now()) : {};
      }),
    );

/** Makes the losing version the latest edit. */
export const restoreLostEdit = (ref: EntryRef): Resolution =>
  resolve(ref, (entry, shelves, now) => {
    if (!entry.lostEdit) return {};
    if (entry.lostEdit.deletedAt) return { put: [buried(entry, now)] };
    const edit = { kind: entry.kind, record: entry.lostEdit } as Edit;
    return { put: [{ ...edited(shelves, edit, now), lostEdit: undefined }] };
  });

export const dismissLostEdit = (ref: EntryRef): Resolution =>
  resolve(ref, (entry) =>
    entry.record.deletedAt && !entry.queued
      ? { drop: [ref] }
      : { put: [{ ...entry, lostEdit: undefined }] },
  );

export const retryRejected = (ref: EntryRef): Resolution =>
  resolve(ref, (entry) => ({ put: [{ ...entry, rejection: undefined }] }));

export const reassignSwim = (id: string, swimmerId: string): Resolution =>
  resolve({ kind: 'swim', id }, (entry, shelves, now) => {
    const record = { ...entry.record, swimmerId, meetEventId: undefined };
    const moved = edited(shelves, { kind: 'swim', record } as Edit, now);
    // Keeping the swim is the user's answer to its deletion, so that is no conflict.
    const deletion = entry.heldBack?.record.deletedAt ? entry.heldBack : undefined;
    return { put: [{ ...moved, version: Math.max(deletion?.version ?? 0, moved.version) }] };
  });

/** Gives up an unsent edit. Pulling from the start brings back the server's version, if it has one. */
export const discardEdit =
  (ref: EntryRef): Resolution =>
  async (dispatch) => {
    // Once in case the app is killed next, and again for a page that landed in between.
    dispatch(pullRestarted());
    await dispatch(resolve(ref, (entry) => (entry.queued ? { drop: [ref] } : {})));
    dispatch(pullRestarted());
  };
