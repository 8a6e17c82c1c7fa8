import { selectQueue, selectSyncHoldUp } from '@/store/selectors/sync';
import type { AccountStore } from '@/store/types';

const AFTER_EDIT_MS = 400;
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

interface Schedule {
  /** Something suggests that the server can be reached or has news: go now, whatever the backoff. */
  wake(): void;
  stop(): void;
}

/** Runs `job` at launch, after edits, on a slow poll while in front, and with backoff if it fails. */
export function scheduleSync(
  store: AccountStore,
  job: () => Promise<void>,
  inFront: () => boolean,
): Schedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failures = 0;
  let running = false;
  let stopped = false;
  let woken = true;

  function runWithin(delay: number): void {
    if (stopped || running || performance.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + delay;
    timer = setTimeout(() => void run(), delay);
  }

  const hasWork = (): boolean => {
    const state = store.getState();
    return state.sync.cursor === null || selectQueue(state).sendable.length > 0;
  };

  async function run(): Promise<void> {
    dueAt = Infinity;
    if (selectSyncHoldUp(store.getState()) || !(woken || inFront() || hasWork())) return;
    [running, woken] = [true, false];
    failures = await job().then(
      () => 0,
      () => failures + 1,
    );
    running = false;
    // Spread out, so that a club's phones do not all come back at the same instant.
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    if (woken) runWithin(0);
    else if (failures > 0) runWithin(backoff * (0.75 + Math.random() / 4));
    else runWithin(hasWork() ? AFTER_EDIT_MS : POLL_MS);
  }

  let seen = store.getState();
  const unsubscribe = store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    seen = state;
    if (selectSyncHoldUp(state)) return;
    const changed = state.ledger !== before.ledger || state.sync.restarts !== before.sync.restarts;
    if (selectSyncHoldUp(before) || (changed && hasWork())) runWithin(AFTER_EDIT_MS);
  });
  runWithin(0);

  return {
    wake() {
      woken = true;
      runWithin(0);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
