import type { ChangeResult } from '@swim/domain/api/sync';
import { KINDS } from '@swim/domain/records/kinds';

import type { Db } from '../db/database';
import type { UserRow } from '../db/schema';
import { notOwner } from '../swimmers/access';
import { applyChange, type Batch } from './apply';
import type { BrokenChange, SoundChange } from './changes';
import { type Head, moveHead } from './history';
import { noticesOf } from './notices';
import type { Rows } from './rows';
import { loadRows, removeChildren, saveNotices, saveRows } from './store';

type Change = SoundChange | BrokenChange;

function applyParentsFirst(changes: Change[], batch: Batch): ChangeResult[] {
  const results: ChangeResult[] = [];
  const rank = (change: Change): number =>
    'kind' in change ? KINDS.indexOf(change.kind) : KINDS.length;
  for (const [place, change] of [...changes.entries()].sort(([, a], [, b]) => rank(a) - rank(b))) {
    const { id } = change;
    results[place] =
      'problem' in change
        ? {
            id,
            status: 'invalid',
            version: batch.rows.get(id)?.version ?? 0,
            message: change.problem,
          }
        : applyChange(change, batch);
  }
  return results;
}

/** Writes what differs between `before` and `rows`. Returns the last `seq` used. */
async function saveDifference(tx: Db, owner: UserRow, before: Rows, rows: Rows): Promise<number> {
  const touched = [...rows.values()].filter((row) => row !== before.get(row.id));
  const edited = touched
    .filter((row) => row.version !== before.get(row.id)?.version)
    .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));

  let seq = owner.lastSeq;
  const notices = noticesOf(edited, before, rows);
  await saveNotices(
    tx,
    notices.map((notice) => ({ ...notice, ownerId: owner.id, seq: ++seq })),
  );
  for (const row of edited) row.seq = ++seq;
  const taken = await saveRows(tx, touched);
  if (taken.length > 0) throw notOwner(taken);

  // Last, so that a swim which this batch moves off a deleted swimmer is kept.
  for (const row of edited) {
    const isParent = row.kind === 'swimmer' || row.kind === 'meet';
    if (isParent && !row.body) seq = await removeChildren(tx, row, seq);
  }
  return seq;
}

/** Applies a batch. The caller holds the owner's lock. */
export async function push(
  tx: Db,
  owner: UserRow,
  changes: Change[],
  { run, ...sending }: Pick<Batch, 'deviceId' | 'sentMs' | 'now'> & { run: string },
): Promise<{ results: ChangeResult[]; head: Head }> {
  const sound = changes.filter((change) => 'kind' in change);
  const before = await loadRows(
    tx,
    new Set(changes.flatMap(({ idsUsed }) => idsUsed)),
    sound.filter(({ kind }) => kind === 'meet').map(({ id }) => id),
  );

  const isForeign = (id: string): boolean => (before.get(id)?.ownerId ?? owner.id) !== owner.id;
  const trespassing = changes.filter(({ idsUsed }) => idsUsed.some(isForeign));
  if (trespassing.length > 0) throw notOwner([...new Set(trespassing.map(({ id }) => id))]);

  const rows = new Map(before);
  const pushed = new Map(sound.map((change) => [change.id, change]));
  const results = applyParentsFirst(changes, { ...sending, ownerId: owner.id, pushed, rows });
  const head = { lastSeq: await saveDifference(tx, owner, before, rows), lastRun: run };
  await moveHead(tx, owner, head);
  return { results, head };
}
