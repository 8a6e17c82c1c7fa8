import { weakMapMemoize } from '@reduxjs/toolkit';
import { KINDS } from '@swim/domain/records/kinds';

import type { Entry, EntryRef } from './entry';
import { findEntry, type Shelf, type Shelves } from './shelves';

/** What stands between the phone's records and the server's. */
export interface Queue {
  /** In the order of sending. */
  sendable: Entry[];
  /** Every edit that the server lacks, sendable or not. */
  unsynced: Entry[];
  /** Only the user can settle these. */
  flagged: Entry[];
}

type Flag = 'stranded' | 'rejected' | 'conflict';

export function parentsOf({ record }: Entry): EntryRef[] {
  const parents: EntryRef[] = [];
  if ('swimmerId' in record) parents.push({ kind: 'swimmer', id: record.swimmerId });
  if ('meetId' in record) parents.push({ kind: 'meet', id: record.meetId });
  return parents;
}

function parentEntries(shelves: Shelves, entry: Entry): (Entry | undefined)[] {
  if (entry.record.deletedAt) return [];
  return parentsOf(entry).map(({ kind, id }) => findEntry(shelves, kind, id));
}

/** An unsent edit whose swimmer or meet is gone. It is derived, so it ends if they come back. */
export function isStranded(shelves: Shelves, entry: Entry): boolean {
  return (
    entry.queued &&
    parentEntries(shelves, entry).some((parent) => !parent || parent.record.deletedAt)
  );
}

export function flagOf(shelves: Shelves, entry: Entry): Flag | undefined {
  if (entry.kind === 'swim' && isStranded(shelves, entry)) return 'stranded';
  if (entry.rejection) return 'rejected';
  return entry.lostEdit && 'conflict';
}

function isSendable(shelves: Shelves, entry: Entry): boolean {
  const awaitsParent = parentEntries(shelves, entry).some((parent) => parent?.rejection);
  return !entry.rejection && !awaitsParent && !isStranded(shelves, entry);
}

/** Deletes go last, so that a swim is moved off a swimmer before that swimmer is deleted. */
const rank = ({ kind, record }: Entry): number =>
  KINDS.indexOf(kind) + (record.deletedAt ? KINDS.length : 0);

const unsettledOn = weakMapMemoize((shelf: Shelf): Entry[] =>
  [...shelf.values()].filter((entry) => entry.queued || entry.lostEdit),
);

export const queueOf = weakMapMemoize((shelves: Shelves): Queue => {
  const unsettled = [...shelves.values()].flatMap((shelf) => unsettledOn(shelf));
  const unsynced = unsettled.filter((entry) => entry.queued);
  return {
    sendable: unsynced
      .filter((entry) => isSendable(shelves, entry))
      .sort((a, b) => rank(a) - rank(b)),
    unsynced,
    flagged: unsettled.filter((entry) => flagOf(shelves, entry)),
  };
});
