import { type PushedChange, SYNC_BATCH_LIMIT, type SyncReply } from '@swim/domain/api/sync';

import { CallFailure } from '@/lib/api/failure';
import { postSync } from '@/lib/api/sync';
import { newId } from '@/store/ledger/edits';
import type { Entry } from '@/store/ledger/entry';
import { commit } from '@/store/ledger/persistence';
import { selectQueue } from '@/store/selectors/sync';
import { pullRestarted, syncProgressed } from '@/store/slices/sync';
import type { AccountStore } from '@/store/types';

import type { ServiceContext } from '../types';
import { acknowledge, receive, reject, rejectUnexplained, requeueOwn } from './settle';
import { someoneLeft, sweepDependants, sweepStranded, sweepUnshared } from './sweep';
import { Workbench } from './workbench';

/** Small enough to get through on a weak signal before the timeout. */
const BATCH_CHARACTERS = 250_000;

function nextBatch(sendable: Entry[]): Entry[] {
  let size = 0;
  return sendable.slice(0, SYNC_BATCH_LIMIT).filter(({ record }) => {
    const fits = size < BATCH_CHARACTERS;
    size += JSON.stringify(record).length;
    return fits;
  });
}

const toChange = ({ kind, version, record }: Entry): PushedChange =>
  ({ kind, baseVersion: version, record }) as PushedChange;

function work(store: AccountStore, job: (bench: Workbench) => void): Promise<void> {
  return store.dispatch(
    commit((shelves) => {
      const bench = new Workbench(shelves);
      job(bench);
      return bench.change();
    }),
  );
}

/** Waits for the saves under way, and takes in those of other tabs. */
export const takeTurn = (store: AccountStore): Promise<void> => work(store, () => undefined);

function takeReply(store: AccountStore, bench: Workbench, sent: Entry[], reply: SyncReply): void {
  const { account, sync, ledger } = store.getState();
  const { results, changes, more, sharedSwimmerIds } = reply;
  const eachResult = (take: typeof acknowledge): void =>
    results.forEach((result, place) => take(bench, sent[place] as Entry, result));

  eachResult(acknowledge);
  for (const change of changes) receive(bench, change);
  sweepDependants(bench);
  if (!more) {
    eachResult(rejectUnexplained);
    // The server may still hold them as they were before the edit.
    if (sweepStranded(bench)) store.dispatch(pullRestarted());
  }
  if (someoneLeft(ledger.shelves, account.id, sync.sharedSwimmerIds, reply)) {
    sweepUnshared(bench, account.id, sharedSwimmerIds);
    // A swept meet may belong to an event that is still on its way.
    if (sharedSwimmerIds.length > 0) store.dispatch(pullRestarted());
  }
}

/** Deals with a refusal that sending again would not cure, and throws any other. */
async function takeRefusal(store: AccountStore, sent: Entry[], error: unknown): Promise<void> {
  if (!(error instanceof CallFailure)) throw error;
  const { code, message, ids } = error;
  if (code === 'bad_cursor' && store.getState().sync.cursor !== null) {
    store.dispatch(pullRestarted());
    return;
  }
  if (code === 'restored' && store.getState().sync.cursor !== null) {
    await work(store, (bench) => requeueOwn(bench, store.getState().account.id));
    // Under its old name, the server would take these for delayed requests and let them lose.
    store.dispatch(syncProgressed({ deviceId: newId() }));
    store.dispatch(pullRestarted());
    return;
  }
  const refused = sent.filter(({ record }) => code === 'not_owner' && ids.includes(record.id));
  if (refused.length === 0) throw error;
  await work(store, (bench) => {
    for (const entry of refused) reject(bench, entry, { reason: code, message });
  });
}

/**
 * Pushes one batch and pulls one page, and says whether the phone now has everything. A reply that
 * is no longer `wanted` is dropped, which is as safe as losing it on the way.
 */
export async function syncRound(
  { store, client }: ServiceContext,
  wanted: () => boolean,
): Promise<boolean> {
  await takeTurn(store);
  if (!wanted()) return false;
  const { cursor, deviceId, restarts } = store.getState().sync;
  const sent = nextBatch(selectQueue(store.getState()).sendable);
  const clock = (): number => store.dispatch((_, __, { now }) => now());
  const sentAt = new Date(clock()).toISOString();

  let reply: SyncReply;
  try {
    reply = await postSync(client, { cursor, sentAt, deviceId, changes: sent.map(toChange) });
  } catch (error) {
    await takeRefusal(store, sent, error);
    return false;
  }
  if (!wanted()) return false;
  await work(store, (bench) => takeReply(store, bench, sent, reply));

  const restarted = store.getState().sync.restarts !== restarts;
  const done = !restarted && !reply.more && selectQueue(store.getState()).sendable.length === 0;
  store.dispatch(
    syncProgressed({
      sharedSwimmerIds: reply.sharedSwimmerIds,
      problem: undefined,
      ...(!restarted && { cursor: reply.cursor }),
      ...(done && { lastSyncedAt: clock() }),
    }),
  );
  return done;
}
