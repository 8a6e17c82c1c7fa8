import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';

import { among, type Db } from '../db/database';
import { notices, type RecordRow, records, shares } from '../db/schema';
import type { Rows } from './rows';

const COLUMNS = Object.entries(getTableColumns(records));
const ROW_SHAPE = sql.raw(COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join());
const PUSHED_VALUES = Object.fromEntries(
  COLUMNS.map(([key, column]) => [key, sql.raw(`excluded.${column.name}`)]),
);

/** The rows with these ids, whoever owns them, and the living events of these meets. */
export async function loadRows(tx: Db, ids: Set<string>, meetIds: string[]): Promise<Rows> {
  const named = await tx.select().from(records).where(among(records.id, ids));
  const inMeets = and(among(records.meetId, meetIds), isNotNull(records.body));
  const events = meetIds.length > 0 ? await tx.select().from(records).where(inMeets) : [];
  return new Map([...named, ...events].map((row) => [row.id, row]));
}

/**
 * Writes all rows in one statement with one parameter. Returns the ids of any that it left out
 * because another account made a record with the same id at the same moment.
 */
export async function saveRows(tx: Db, rows: RecordRow[]): Promise<string[]> {
  if (rows.length === 0) return [];
  const saved = await tx
    .insert(records)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as pushed(${ROW_SHAPE})`,
    )
    .onConflictDoUpdate({
      target: records.id,
      set: PUSHED_VALUES,
      setWhere: sql`${records.ownerId} = excluded.owner_id`,
    })
    .returning({ id: records.id });
  const savedIds = new Set(saved.map(({ id }) => id));
  return rows.map(({ id }) => id).filter((id) => !savedIds.has(id));
}

export async function saveNotices(tx: Db, rows: (typeof notices.$inferInsert)[]): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insert(notices)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as given("swimmerId" text, "recordId" text, "ownerId" text, seq bigint)`,
    )
    .onConflictDoUpdate({
      target: [notices.swimmerId, notices.recordId],
      set: { seq: sql`excluded.seq` },
    });
}

/** Deletes what hangs from a deleted swimmer or meet. Returns the last `seq` used. */
export async function removeChildren(tx: Db, parent: RecordRow, lastSeq: number): Promise<number> {
  const link = parent.kind === 'swimmer' ? records.swimmerId : records.meetId;
  const children = tx
    .select({ id: records.id, place: sql`row_number() over ()`.as('place') })
    .from(records)
    .where(and(eq(link, parent.id), isNotNull(records.body)))
    .as('children');
  const removed = await tx
    .update(records)
    .set({
      body: null,
      displaced: null,
      deletedAt: parent.deletedAt,
      editedMs: parent.editedMs,
      version: sql`${records.version} + 1`,
      seq: sql`${lastSeq}::bigint + ${children.place}`,
    })
    .from(children)
    .where(eq(records.id, children.id))
    .returning({ id: records.id });
  if (parent.kind === 'swimmer') {
    await tx.delete(shares).where(eq(shares.swimmerId, parent.id));
    await tx.delete(notices).where(eq(notices.swimmerId, parent.id));
  }
  return lastSeq + removed.length;
}
