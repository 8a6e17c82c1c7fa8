import type { Kind, Kinded, RecordOf } from '../records/kinds';

export const SYNC_BATCH_LIMIT = 500;

/** `baseVersion` is the server version that the edit was made on, 0 for a new record. */
export type PushedChange = Kinded & { baseVersion: number };

/** All that is sent of a record that was deleted, or that the caller may no longer see. */
export interface Tombstone {
  id: string;
  updatedAt: string;
  deletedAt: string;
}

export type PulledChange = (Kinded | { kind: Kind; record: Tombstone }) & { version: number };

export interface SyncRequest {
  cursor: string | null;
  /** The phone's clock at sending, by which the server corrects each `updatedAt`. */
  sentAt: string;
  /** Made once on each phone. By it the server tells a phone's own earlier edit from another's. */
  deviceId?: string;
  changes: PushedChange[];
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'conflict' | 'invalid';
  /** The record's version on the server after this change; 0 when it has none. */
  version: number;
  message?: string;
  /** Set on `invalid` when the record itself is sound but its swimmer or meet is gone. */
  reason?: 'swimmer_gone' | 'meet_gone';
  /** On `conflict`, the version that the server keeps. */
  winner?: RecordOf[Kind] | Tombstone;
  /** On `conflict`, the other version, whichever phone made it. */
  loser?: RecordOf[Kind] | Tombstone;
}

export interface SyncReply {
  /** One for each pushed change, in the same order. */
  results: ChangeResult[];
  changes: PulledChange[];
  cursor: string;
  more: boolean;
  sharedSwimmerIds: string[];
}
