/**
 * A restore from a backup gives out the same `seq`s again, so a `seq` alone cannot show one. But a
 * restore needs a restart, and each start of a server is a run with an id of its own.
 */
import { and, eq, gte } from 'drizzle-orm';

import type { Db } from '../db/database';
import { runs, type UserRow, users } from '../db/schema';

/** How far an account's changes go, and the run that wrote the last of them. */
export type Head = Pick<UserRow, 'lastSeq' | 'lastRun'>;

export async function moveHead(tx: Db, owner: UserRow, head: Head): Promise<void> {
  const { id: ownerId, lastRun: run, lastSeq } = owner;
  if (lastSeq > 0 && run !== head.lastRun) {
    await tx
      .insert(runs)
      .values({ ownerId, run, lastSeq })
      .onConflictDoUpdate({ target: [runs.ownerId, runs.run], set: { lastSeq } });
  }
  await tx.update(users).set(head).where(eq(users.id, ownerId));
}

/** Whether changes that a phone has `seen` of an account were lost by a restore. */
export async function wasUndone(db: Db, ownerId: string, head: Head, seen: Head): Promise<boolean> {
  if (seen.lastSeq === 0) return false;
  if (seen.lastRun === head.lastRun) return seen.lastSeq > head.lastSeq;
  const reachedIt = and(
    eq(runs.ownerId, ownerId),
    eq(runs.run, seen.lastRun),
    gte(runs.lastSeq, seen.lastSeq),
  );
  return (await db.$count(runs, reachedIt)) === 0;
}
