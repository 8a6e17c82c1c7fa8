import { idField, instantField, optional } from '@swim/domain/records/fields';
import { type Kind, KINDS, type RecordOf, SCHEMAS } from '@swim/domain/records/kinds';
import * as z from 'zod';

import { describeProblem } from '../http/refusal';

interface Named {
  /** Empty when the change has none. */
  id: string;
  /** The record's own id and each one that it points at, found even in a broken change. */
  idsUsed: string[];
}

export interface SoundChange extends Named {
  kind: Kind;
  baseVersion: number;
  /** Null for a delete. */
  body: RecordOf[Kind] | null;
  deletedAt: string | null;
  /** The time of the edit by the phone's own clock. */
  phoneMs: number;
}

export interface BrokenChange extends Named {
  problem: string;
}

const BASE_VERSION = 'The base version is a whole number, 0 for a new record.';
const LONGEST_LIST = 100;

const changeSchema = z.object(
  {
    kind: z.enum(KINDS, `The kind is one of ${KINDS.join(', ')}.`),
    baseVersion: z.int(BASE_VERSION).min(0, BASE_VERSION),
    record: z.custom<Record<string, unknown>>(isObject, 'The record must be an object.'),
  },
  'A change is an object with a kind, a baseVersion and a record.',
);

/** The other fields of a deleted record are not kept, so they are not judged either. */
const tombstoneSchema = z.object({
  id: idField,
  updatedAt: optional(instantField),
  deletedAt: instantField,
});

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A schema looks at every item before it counts them, which is slow on a list of millions. */
function hasLongList(record: Record<string, unknown>): boolean {
  const isLong = (list: unknown): boolean => Array.isArray(list) && list.length > LONGEST_LIST;
  const sessions: unknown[] = Array.isArray(record.sessions) ? record.sessions : [];
  return (
    isLong(record.splits) ||
    isLong(sessions) ||
    sessions.some((session) => isObject(session) && isLong(session.sets))
  );
}

function namesIn(raw: unknown): Named {
  const record = isObject(raw) && isObject(raw.record) ? raw.record : {};
  const { id, swimmerId, meetId, meetEventId } = record;
  return {
    id: typeof id === 'string' ? id : '',
    idsUsed: [id, swimmerId, meetId, meetEventId].filter(
      (used): used is string => used !== undefined && idField.safeParse(used).success,
    ),
  };
}

/** Reads whatever was pushed as a change. Never throws. */
export function readChange(raw: unknown, ownerId: string): SoundChange | BrokenChange {
  const { id, idsUsed } = namesIn(raw);
  const change = changeSchema.safeParse(raw);
  if (change.error) return { id, idsUsed, problem: describeProblem(change.error) };
  const { kind, baseVersion, record } = change.data;

  if (record.deletedAt) {
    const { data, error } = tombstoneSchema.safeParse(record);
    if (error) return { id, idsUsed, problem: describeProblem(error) };
    const { deletedAt, updatedAt = deletedAt } = data;
    const phoneMs = Math.max(Date.parse(updatedAt), Date.parse(deletedAt));
    return { id, idsUsed, kind, baseVersion, body: null, deletedAt, phoneMs };
  }

  if (hasLongList(record)) {
    return { id, idsUsed, problem: 'There are too many splits, sessions or sets.' };
  }
  const { data, error } = SCHEMAS[kind].safeParse(record);
  if (error) return { id, idsUsed, problem: describeProblem(error) };
  const body = { ...data, ownerId, ...(kind === 'swim' && { recordedBy: ownerId }) };
  const phoneMs = Date.parse(body.updatedAt);
  return { id, idsUsed, kind, baseVersion, body, deletedAt: null, phoneMs };
}
