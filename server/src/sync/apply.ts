import type { ChangeResult } from '@swim/domain/api/sync';
import type { Kinded } from '@swim/domain/records/kinds';

import type { Receipt, RecordRow } from '../db/schema';
import { digest } from '../secrets';
import type { SoundChange } from './changes';
import { type Attempt, correctedMs, earlierReceipt, judge } from './judge';
import {
  hasDeletedParent,
  objectionTo,
  parentsOf,
  type Pushed,
  withoutGoneEvent,
} from './relations';
import { recordOf, type Rows } from './rows';

const RECEIPTS_KEPT = 50;

/** One push. `rows` holds what it touches, and takes each change as it is applied. */
export interface Batch {
  ownerId: string;
  deviceId: string;
  sentMs: number;
  now: number;
  pushed: Pushed;
  rows: Rows;
}

function attemptOf(change: SoundChange, deviceId: string): Attempt {
  const { baseVersion, phoneMs } = change;
  const fingerprint = digest(JSON.stringify(recordOf(change))).slice(0, 16);
  return { fingerprint, deviceId, baseVersion, phoneMs };
}

function withReceipt(stored: RecordRow | undefined, receipt: Receipt): Receipt[] {
  return [...(stored?.receipts ?? []), receipt].slice(-RECEIPTS_KEPT);
}

function conflict(kept: RecordRow, loser: ChangeResult['loser']): ChangeResult {
  return { id: kept.id, status: 'conflict', version: kept.version, winner: recordOf(kept), loser };
}

/** Says again what was said the first time, and changes nothing. */
function answerRepeat(change: SoundChange, stored: RecordRow, receipt: Receipt): ChangeResult {
  if (receipt.lost) return conflict(stored, recordOf(change));
  if (receipt.version === stored.version && stored.displaced) {
    return conflict(stored, stored.displaced);
  }
  return { id: change.id, status: 'applied', version: receipt.version };
}

function rowAfter(
  change: SoundChange,
  batch: Batch,
  receipt: Receipt,
  editedMs: number,
): RecordRow {
  const { id, kind, body, deletedAt } = change;
  const stored = batch.rows.get(id);
  // A tombstone keeps its swimmer, so that the swimmer's viewers hear of it.
  const parents = body ? parentsOf(kind, body) : stored;
  return {
    id,
    kind,
    ownerId: batch.ownerId,
    swimmerId: parents?.swimmerId ?? null,
    meetId: parents?.meetId ?? null,
    version: receipt.version,
    seq: 0,
    editedMs,
    body: body && withoutGoneEvent(body, batch.rows),
    deletedAt,
    receipts: withReceipt(stored, receipt),
    displaced: null,
  };
}

/** Decides one change and puts what follows from it into `batch.rows`. */
export function applyChange(change: SoundChange, batch: Batch): ChangeResult {
  const { id, kind, body } = change;
  const { rows } = batch;
  const stored = rows.get(id);
  const version = stored?.version ?? 0;
  if (stored && stored.kind !== kind) {
    return { id, status: 'invalid', version, message: `id: This is the id of a ${stored.kind}.` };
  }
  if (stored && !stored.body && !body) return { id, status: 'applied', version };

  const attempt = attemptOf(change, batch.deviceId);
  const repeated = stored && earlierReceipt(stored, attempt);
  if (repeated) return answerRepeat(change, stored, repeated);

  const objection = body && objectionTo({ kind, record: body } as Kinded, rows, batch.pushed);
  if (objection) return { id, status: 'invalid', version, ...objection };

  const editedMs = correctedMs(change.phoneMs, batch.sentMs, batch.now);
  const uncontested = !stored || (!body && hasDeletedParent(stored, rows));
  const fate = uncontested ? 'follows' : judge(stored, attempt, editedMs);
  if (stored && fate === 'lost') {
    const receipts = withReceipt(stored, { ...attempt, version, lost: true });
    rows.set(id, { ...stored, receipts });
    return conflict(stored, recordOf(change));
  }

  const receipt: Receipt = { ...attempt, version: version + 1 };
  const row = rowAfter(change, batch, receipt, editedMs);
  rows.set(id, row);
  if (stored && fate === 'won') {
    // What a delete displaces is told once and not kept: deleted means gone.
    row.displaced = body && stored.body;
    return conflict(row, recordOf(stored));
  }
  // The phone never heard of the conflict that its earlier edit won.
  if (body && stored?.displaced && change.baseVersion < version) {
    row.displaced = stored.displaced;
    return conflict(row, stored.displaced);
  }
  return { id, status: 'applied', version: row.version };
}
