import type { Receipt, RecordRow } from '../db/schema';

/**
 * A request that seems this old on arrival may just have been slow. Taking the delay for a slow
 * clock would make its edits look newer than ones made while it was under way.
 */
const LONGEST_TRANSIT_MS = 30_000;

/** The time of an edit by the server's clock. No edit is later than its arrival. */
export function correctedMs(phoneMs: number, sentMs: number, now: number): number {
  const behind = now - sentMs;
  const inTransit = behind >= 0 && behind <= LONGEST_TRANSIT_MS;
  return Math.min(phoneMs + (inTransit ? 0 : behind), now);
}

/** A pushed change, as far as its fate depends on it. */
export type Attempt = Omit<Receipt, 'version' | 'lost'>;

/** The receipt of this very change, when it has been here before. */
export function earlierReceipt(stored: RecordRow, attempt: Attempt): Receipt | undefined {
  return stored.receipts.find(
    ({ fingerprint, baseVersion }) =>
      fingerprint === attempt.fingerprint && baseVersion === attempt.baseVersion,
  );
}

/** Its own phone has sent a later edit already. */
function isStraggler(stored: RecordRow, attempt: Attempt): boolean {
  return stored.receipts.some(
    (receipt) =>
      receipt.deviceId === attempt.deviceId &&
      (receipt.baseVersion - attempt.baseVersion || receipt.phoneMs - attempt.phoneMs) > 0,
  );
}

/**
 * The fate of a change that is new to the server: it `follows` from what is stored, or it is in a
 * conflict, which it has `won` or `lost`.
 */
export function judge(
  stored: RecordRow,
  attempt: Attempt,
  editedMs: number,
): 'follows' | 'won' | 'lost' {
  if (attempt.baseVersion === stored.version) return 'follows';
  if (isStraggler(stored, attempt)) return 'lost';

  // There is none when the record was removed along with its swimmer or meet.
  const lastWrite = stored.receipts.find(
    ({ version, lost }) => version === stored.version && !lost,
  );
  const pushedDelete = lastWrite && !stored.body;
  if (lastWrite && lastWrite.deviceId === attempt.deviceId) {
    // Only the reply was lost: the phone is building on its own edit.
    return pushedDelete && lastWrite.phoneMs >= attempt.phoneMs ? 'lost' : 'follows';
  }
  // A record is made before it is deleted, whatever the clocks say.
  if (pushedDelete && attempt.baseVersion === 0) return 'lost';
  return editedMs > stored.editedMs ? 'won' : 'lost';
}
