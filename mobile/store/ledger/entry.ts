import type { PulledChange, Tombstone } from '@swim/domain/api/sync';
import type { Kind, Kinded, RecordOf } from '@swim/domain/records/kinds';

/** A record and how it stands with the server. Stored as one value, so the two never part. */
export type Entry<K extends Kind = Kind> = Kinded<K> & {
  /** The server version that this record is, or was edited from; 0 before its first sync. */
  version: number;
  /** Edited here and not yet acknowledged by the server. */
  queued: boolean;
  /** The server refused it. It stays out of the queue until it is edited or discarded. */
  rejection?: { reason: string; message: string };
  /** The version that lost a conflict, kept until the user restores or dismisses it. */
  lostEdit?: RecordOf[K] | Tombstone;
  /** A newer version that was pulled while this edit was queued. The server sends it only once. */
  heldBack?: PulledChange;
};

export interface EntryRef {
  kind: Kind;
  id: string;
}

export interface LedgerChange {
  put?: Entry[];
  drop?: EntryRef[];
}
