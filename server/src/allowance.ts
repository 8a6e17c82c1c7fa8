import { eq, sql } from 'drizzle-orm';

import type { Db } from './db/database';
import { allowances } from './db/schema';
import { Refused } from './http/refusal';
import { digest } from './secrets';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

interface Allowance {
  /** What is counted, and for whom. Stored hashed, since it can hold an address. */
  key: string;
  most: number;
  /** When a count that begins now is forgotten. */
  until: number;
  refusal: { code: string; message: string };
}

/** Counts one use, or refuses with 429. Counts are in the database, so all servers share them. */
export async function spend(db: Db, now: number, allowance: Allowance): Promise<void> {
  const { key, most, until, refusal } = allowance;
  const lapsed = sql`${allowances.expiresAt} <= ${new Date(now).toISOString()}`;
  const [count] = await db
    .insert(allowances)
    .values({ keyHash: digest(key), used: 1, expiresAt: new Date(until) })
    .onConflictDoUpdate({
      target: allowances.keyHash,
      set: {
        used: sql`case when ${lapsed} then 1 else ${allowances.used} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${allowances.expiresAt} end`,
      },
    })
    .returning();
  if (count && count.used > most) {
    const retryAfterMs = count.expiresAt.getTime() - now;
    throw new Refused(429, refusal.code, refusal.message, { retryAfterMs });
  }
}

export async function forgetSpending(db: Db, key: string): Promise<void> {
  await db.delete(allowances).where(eq(allowances.keyHash, digest(key)));
}

/** Takes back one use that came to nothing. */
export async function refund(db: Db, key: string): Promise<void> {
  await db
    .update(allowances)
    .set({ used: sql`${allowances.used} - 1` })
    .where(eq(allowances.keyHash, digest(key)));
}
