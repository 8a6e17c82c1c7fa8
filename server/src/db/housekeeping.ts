import { lte } from 'drizzle-orm';

import type { Database } from './database';
import { allowances, photos, signInCodes, socialLogins } from './schema';

export const HOUSEKEEPING_EVERY_MS = 10 * 60_000;

/** Removes what has expired. Queries check expiry themselves, so nothing waits on this. */
export async function keepHouse(database: Database, now: number): Promise<void> {
  for (const table of [allowances, photos, signInCodes, socialLogins]) {
    await database.db.delete(table).where(lte(table.expiresAt, new Date(now)));
  }
  await database.vacuum?.();
}
