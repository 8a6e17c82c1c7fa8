import type { ChangeResult, PulledChange } from '@swim/domain/api/sync';

import type { Entry } from '@/store/ledger/entry';
import { parentsOf } from '@/store/ledger/queue';
import { allEntries } from '@/store/ledger/shelves';
import { isOwnedBy } from '@/store/selectors/records';

import type { Workbench } from './workbench';

const BOOKKEEPING = new Set(['updatedAt', 'ownerId', 'recordedBy']);

/** Two phones that made the same correction have nothing to choose between. */
function saysTheSame(a: object, b: object): boolean {
  const content = (record: object): string =>
    JSON.stringify(
      Object.entries(record)
        .filter(([key, value]) => value !== undefined && !BOOKKEEPING.has(key))
        .sort(([first], [second]) => (first < second ? -1 : 1)),
    );
  return content(a) === content(b);
}

/** Makes the server's version the phone's. */
function adopt(bench: Workbench, change: PulledChange, lostEdit?: Entry['lostEdit']): void {
  const { kind, record, version } = change;
  const before = bench.find(kind, record.id);
  if (!record.deletedAt) {
    const differs = lostEdit && !saysTheSame(lostEdit, record);
    const entry = { kind, record, version, queued: false, ...(differs && { lostEdit }) };
    if (JSON.stringify(entry) !== JSON.stringify(before)) bench.put(entry as Entry);
  } else if (lostEdit && !lostEdit.deletedAt) {
    // It stays, unlisted, for as long as the user can still restore the edit that lost to the delete.
    const hidden = { ...lostEdit, ...record };
    bench.put({ kind, record: hidden, version, queued: false, lostEdit } as Entry);
  } else if (before) {
    bench.drop(before);
  }
}

/** Takes in a pulled change. It never replaces an edit that the server has yet to judge. */
export function receive(bench: Workbench, change: PulledChange): void {
  const entry = bench.find(change.kind, change.record.id);
  if (!entry?.queued) {
    const newlyDeleted = change.record.deletedAt && !entry?.record.deletedAt;
    adopt(bench, change, newlyDeleted ? undefined : entry?.lostEdit);
  } else if (change.version > entry.version) {
    bench.put({ ...entry, heldBack: change });
  }
}

/** The entry of a sent edit, unless it has been edited again or discarded since. */
function stillAsSent(bench: Workbench, { kind, record }: Entry): Entry | undefined {
  const entry = bench.find(kind, record.id);
  return entry?.queued && entry.record.updatedAt === record.updatedAt ? entry : undefined;
}

export function reject(bench: Workbench, sent: Entry, rejection: Entry['rejection']): void {
  const entry = stillAsSent(bench, sent);
  if (entry) bench.put({ ...entry, rejection });
}

/** Takes in the server's answer to one sent edit. */
export function acknowledge(bench: Workbench, sent: Entry, result: ChangeResult): void {
  const { status, version, reason, message = '', winner, loser } = result;
  if (status === 'invalid') {
    if (!reason) reject(bench, sent, { reason: 'invalid', message });
    return;
  }
  const entry = stillAsSent(bench, sent);
  if (!entry) {
    // After a conflict the newer edit keeps its old base, so that the server judges it in its turn.
    const newer = bench.find(sent.kind, sent.record.id);
    if (newer?.queued && status === 'applied') bench.put({ ...newer, version });
    return;
  }
  const { kind, heldBack } = entry;
  const lostEdit = kind === 'swim' ? (loser ?? entry.lostEdit) : undefined;
  adopt(bench, { kind, version, record: winner ?? entry.record } as PulledChange, lostEdit);
  if (heldBack && heldBack.version >= version) receive(bench, heldBack);
}

/**
 * A parent that the server lacks is normally explained by the pull, or is itself still queued. If
 * neither, sending the child again would go on for ever.
 */
export function rejectUnexplained(bench: Workbench, sent: Entry, result: ChangeResult): void {
  const { reason, message = '' } = result;
  if (reason && parentsOf(sent).every(({ kind, id }) => bench.find(kind, id)?.queued === false)) {
    reject(bench, sent, { reason, message });
  }
}

/** After the server was restored its versions mean nothing, so each record is judged by its time. */
export function requeueOwn(bench: Workbench, userId: string): void {
  for (const entry of allEntries(bench.shelves())) {
    if (isOwnedBy(entry.record, userId)) {
      bench.put({ ...entry, version: 0, queued: true, heldBack: undefined });
    }
  }
}
