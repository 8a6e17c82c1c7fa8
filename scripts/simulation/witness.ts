import assert from 'node:assert/strict';

import type { SyncReply, SyncRequest } from '@swim/domain/api/sync';
import type { Swim } from '@swim/domain/records/swim';

interface History {
  /** The phones that wrote it. */
  writers: Set<string>;
  /** Every swimmer under whom the server has held it. */
  storedUnder: Set<string>;
  /** Times that a user saw and edited away, and those that a user then asked to keep. */
  replaced: Set<number>;
  kept: Set<number>;
  givenUp: boolean;
}

/** Notes what users did, apart from the code under test, and judges the outcome by it. */
export class Witness {
  readonly deletedSwimmers = new Set<string>();
  private readonly swims = new Map<string, History>();

  /** The history of a swim that this phone is writing. */
  written(swimId: string, phoneName: string): History {
    const history: History = this.swims.get(swimId) ?? {
      writers: new Set(),
      storedUnder: new Set(),
      replaced: new Set(),
      kept: new Set(),
      givenUp: false,
    };
    history.writers.add(phoneName);
    this.swims.set(swimId, history);
    return history;
  }

  served({ changes }: SyncRequest, { results }: SyncReply): void {
    changes.forEach(({ kind, record }, place) => {
      if (kind === 'swim' && results[place]?.status !== 'invalid') {
        this.swims.get(record.id)?.storedUnder.add(record.swimmerId);
      }
    });
  }

  checkConflict(swimId: string): void {
    const history = this.swims.get(swimId);
    const contested = history && (history.writers.size > 1 || this.wentWithSwimmer(history));
    assert.ok(contested || history?.givenUp, `Swim ${swimId} has a false conflict.`);
  }

  checkOutcome(living: Swim[]): void {
    const byId = new Map(living.map((swim) => [swim.id, swim]));
    const starts = new Set(living.map(({ swamAt }) => swamAt));
    assert.equal(starts.size, living.length, 'A swim was doubled.');
    for (const { id } of living) assert.ok(this.swims.has(id), `No one saved swim ${id}.`);
    for (const [id, history] of this.swims) {
      if (history.givenUp || this.wentWithSwimmer(history)) continue;
      const swim = byId.get(id);
      assert.ok(swim, `Swim ${id} was lost.`);
      const undone = history.replaced.has(swim.totalMs) && !history.kept.has(swim.totalMs);
      assert.ok(!undone, `An edit of swim ${id} was undone.`);
    }
  }

  private wentWithSwimmer({ storedUnder }: History): boolean {
    return [...storedUnder].some((id) => this.deletedSwimmers.has(id));
  }
}
