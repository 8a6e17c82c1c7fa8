import type { Swimmer } from '@swim/domain/records/swimmer';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { records, shares, type UserRow, users } from '../db/schema';
import { Refused } from '../http/refusal';
import type { Head } from '../sync/history';
import { living } from '../sync/rows';

/** A swimmer whom someone else has shared with a user, and how far that owner's changes go. */
interface Following extends Head {
  shareId: string;
  swimmerId: string;
  ownerId: string;
}

export function notOwner(ids: string[]): Refused {
  return new Refused(403, 'not_owner', 'Only the owner can do this.', { ids });
}

export async function ownSwimmer(db: Db, user: UserRow, swimmerId: string): Promise<Swimmer> {
  const [row] = await db.select().from(records).where(eq(records.id, swimmerId));
  if (row && row.ownerId !== user.id) throw notOwner([swimmerId]);
  const swimmer = living('swimmer', row);
  if (!swimmer) {
    throw new Refused(404, 'swimmer_gone', 'That swimmer was deleted, or has not synced yet.');
  }
  return swimmer;
}

export function followingsOf(db: Db, user: UserRow): Promise<Following[]> {
  return db
    .select({
      shareId: shares.id,
      swimmerId: shares.swimmerId,
      ownerId: users.id,
      lastSeq: users.lastSeq,
      lastRun: users.lastRun,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.ownerId))
    .where(and(eq(shares.viewerEmail, user.email), eq(shares.status, 'active')))
    .orderBy(shares.swimmerId);
}
