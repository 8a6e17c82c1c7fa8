import type { TabLock } from '@/lib/device/tabLock';
import { newId } from '@/store/ledger/edits';
import { selectSyncHoldUp } from '@/store/selectors/sync';
import { pullRestarted, syncProgressed } from '@/store/slices/sync';

import type { ServiceContext } from '../types';
import { renewRevocations } from './revocations';
import { syncRound, takeTurn } from './round';

export interface SyncEngine {
  /** Sends all that can be sent and pulls to the end. Rejects with the reason when it cannot. */
  sync(): Promise<void>;
  stop(): void;
}

/** Knows nothing of timers or of the device, so that it also runs under Node. */
export function createSyncEngine(
  context: ServiceContext,
  lock: TabLock = (_, job) => job(),
): SyncEngine {
  const { store } = context;
  const { account, sync } = store.getState();
  store.dispatch(
    syncProgressed({ deviceId: sync.deviceId ?? newId(), signInNeeded: false, problem: undefined }),
  );
  let stopped = false;
  let checked = false;
  let last = Promise.resolve();
  const obstacle = (): string | undefined =>
    stopped ? 'This account is signed out.' : selectSyncHoldUp(store.getState());

  /** The cursor vouches for records that may be damaged, or that a browser has cleared away. */
  function checkCursor(): void {
    const { ledger, sync: progress } = store.getState();
    const incomplete = ledger.unreadable > 0 || ledger.shelves.size === 0;
    if (incomplete && progress.cursor !== null) store.dispatch(pullRestarted());
    checked = true;
  }

  async function syncToTheEnd(): Promise<void> {
    // The swims are read in the first turn.
    await takeTurn(store);
    let done = false;
    for (let round = 0; !done; round++) {
      const reason = obstacle();
      if (reason) throw new Error(reason);
      if (!checked) checkCursor();
      try {
        // First, so that no swim is sent for a revoked viewer to see.
        if (round === 0) await renewRevocations(context);
        // One round at a time across tabs, so that replies are stored in the order they were made.
        await lock(`${account.id}/sync`, async () => {
          done = await syncRound(context, () => !obstacle());
        });
      } catch (error) {
        if (!obstacle()) store.dispatch(syncProgressed({ problem: (error as Error).message }));
        throw error;
      }
    }
  }

  return {
    sync() {
      const result = last.then(syncToTheEnd);
      last = result.catch(() => undefined);
      return result;
    },
    stop() {
      stopped = true;
    },
  };
}
