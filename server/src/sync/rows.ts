import type { Tombstone } from '@swim/domain/api/sync';
import type { Kind, RecordOf } from '@swim/domain/records/kinds';

import type { RecordRow } from '../db/schema';

/** Rows by id. */
export type Rows = Map<string, RecordRow>;

export function tombstone(id: string, deletedAt: string): Tombstone {
  return { id, updatedAt: deletedAt, deletedAt };
}

/** A row's record as it goes over the wire. */
export function recordOf({
  id,
  body,
  deletedAt,
}: Pick<RecordRow, 'id' | 'body' | 'deletedAt'>): RecordOf[Kind] | Tombstone {
  return body ?? tombstone(id, deletedAt as string);
}

/** The record of a row that is of this kind and not deleted. */
export function living<K extends Kind>(
  kind: K,
  row: Pick<RecordRow, 'kind' | 'body'> | undefined,
): RecordOf[K] | undefined {
  return row?.kind === kind && row.body ? (row.body as RecordOf[K]) : undefined;
}

export function eventsOfMeet(rows: Rows, meetId: string): RecordOf['event'][] {
  return [...rows.values()].flatMap((row) => (row.meetId === meetId && living('event', row)) || []);
}
