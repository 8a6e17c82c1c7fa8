import type { SyncReply } from '@swim/domain/api/sync';

import type { Entry } from '@/store/ledger/entry';
import { isStranded, parentsOf, queueOf } from '@/store/ledger/queue';
import { allEntries, type Shelves } from '@/store/ledger/shelves';
import { isOwnedBy } from '@/store/selectors/records';

import type { Workbench } from './workbench';

/** Removes the synced dependants of the swimmers and meets that this reply deleted. */
export function sweepDependants(bench: Workbench): void {
  const dropped = bench.change().drop ?? [];
  const gone = new Set(
    dropped.filter(({ kind }) => kind === 'swimmer' || kind === 'meet').map(({ id }) => id),
  );
  if (gone.size === 0) return;
  for (const entry of allEntries(bench.shelves())) {
    if (!entry.queued && parentsOf(entry).some(({ id }) => gone.has(id))) bench.drop(entry);
  }
}

/** Removes unsent events, goals and plans whose swimmer or meet is gone. Says if there were any. */
export function sweepStranded(bench: Workbench): boolean {
  const shelves = bench.shelves();
  const stranded = queueOf(shelves).unsynced.filter(
    (entry) => entry.kind !== 'swim' && isStranded(shelves, entry),
  );
  for (const entry of stranded) bench.drop(entry);
  return stranded.length > 0;
}

/** Whether a swimmer who was shared, by the last reply or by the shelves, no longer is. */
export function someoneLeft(
  shelves: Shelves,
  userId: string,
  before: string[],
  { sharedSwimmerIds }: SyncReply,
): boolean {
  const held = [...(shelves.get('swimmer')?.values() ?? [])]
    .filter(({ record }) => !isOwnedBy(record, userId))
    .map(({ record }) => record.id);
  return [...before, ...held].some((id) => !sharedSwimmerIds.includes(id));
}

/** Removes all that other owners' swimmers brought with them, but for those still shared. */
export function sweepUnshared(bench: Workbench, userId: string, sharedIds: string[]): void {
  const foreign = allEntries(bench.shelves()).filter(({ record }) => !isOwnedBy(record, userId));
  const isShared = ({ record }: Entry): boolean =>
    sharedIds.includes('swimmerId' in record ? record.swimmerId : record.id);
  const stillNeeded = new Set(
    foreign
      .filter(isShared)
      .flatMap(parentsOf)
      .map(({ id }) => id),
  );
  for (const entry of foreign) {
    if (!isShared(entry) && !stillNeeded.has(entry.record.id)) bench.drop(entry);
  }
}
