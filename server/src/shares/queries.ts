import type { Share } from '@swim/domain/api/replies';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { records, shares, users } from '../db/schema';

export async function findShares(db: Db, which: SQL | undefined): Promise<Share[]> {
  const rows = await db
    .select({
      ...getTableColumns(shares),
      swimmerName: sql<string>`${records.body} ->> 'name'`,
      ownerEmail: users.email,
    })
    .from(shares)
    .innerJoin(records, eq(records.id, shares.swimmerId))
    .innerJoin(users, eq(users.id, shares.ownerId))
    .where(which)
    .orderBy(shares.createdAt, shares.id);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
