import type { PulledChange } from '@swim/domain/api/sync';
import { and, eq, gt, isNotNull, lte, ne, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { among, type Db } from '../db/database';
import { notices, records } from '../db/schema';
import { recordOf, tombstone } from './rows';

/** The changes with `after < seq <= upTo`, in order, and at most `limit` of them. */
export interface Span {
  after: number;
  upTo: number;
  limit: number;
}

export interface FeedEntry {
  seq: number;
  change: PulledChange;
}

const { id, kind, version, body, deletedAt } = records;

const within = (seq: AnyPgColumn, { after, upTo }: Span): SQL | undefined =>
  and(gt(seq, after), lte(seq, upTo));

async function readRecords(db: Db, whose: SQL | undefined, span: Span): Promise<FeedEntry[]> {
  const rows = await db
    .select({ id, kind, version, body, deletedAt, seq: records.seq })
    .from(records)
    .where(and(whose, within(records.seq, span)))
    .orderBy(records.seq)
    .limit(span.limit);
  return rows.map((row) => ({
    seq: row.seq,
    change: { kind: row.kind, version: row.version, record: recordOf(row) } as PulledChange,
  }));
}

export function readOwnFeed(db: Db, ownerId: string, span: Span): Promise<FeedEntry[]> {
  return readRecords(db, eq(records.ownerId, ownerId), span);
}

/** Each noticed record as this viewer may now see it: whole, or as a bare tombstone. */
async function readNotices(
  db: Db,
  swimmerId: string,
  followed: string[],
  span: Span,
): Promise<FeedEntry[]> {
  const rows = await db
    .select({
      id,
      kind,
      version,
      body,
      swimmerId: records.swimmerId,
      editedMs: records.editedMs,
      seq: notices.seq,
    })
    .from(notices)
    .innerJoin(records, eq(id, notices.recordId))
    .where(and(eq(notices.swimmerId, swimmerId), within(notices.seq, span)))
    .orderBy(notices.seq)
    .limit(span.limit);
  if (rows.length === 0) return [];

  const entered = await db
    .selectDistinct({ meetId: records.meetId })
    .from(records)
    .where(
      and(
        among(
          records.meetId,
          rows.map((row) => row.id),
        ),
        among(records.swimmerId, followed),
        isNotNull(body),
      ),
    );
  const meetIds = new Set(entered.map(({ meetId }) => meetId));

  return rows.map((row) => {
    const visible = meetIds.has(row.id) || followed.includes(row.swimmerId ?? '');
    const record = (visible && row.body) || tombstone(row.id, new Date(row.editedMs).toISOString());
    // A meet can leave a viewer and come back unedited, and each time must look newer.
    const seenVersion = row.kind === 'meet' ? span.upTo : row.version;
    return {
      seq: row.seq,
      change: { kind: row.kind, version: seenVersion, record } as PulledChange,
    };
  });
}

/** One shared swimmer's changes. `followed` is every swimmer shared with this viewer. */
export async function readSharedFeed(
  db: Db,
  swimmerId: string,
  followed: string[],
  span: Span,
): Promise<FeedEntry[]> {
  const theirs = await readRecords(
    db,
    and(eq(records.swimmerId, swimmerId), ne(kind, 'plan')),
    span,
  );
  const noticed = await readNotices(db, swimmerId, followed, span);
  return [...theirs, ...noticed].sort((a, b) => a.seq - b.seq).slice(0, span.limit);
}
