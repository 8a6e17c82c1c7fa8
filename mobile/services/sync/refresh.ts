import { getAccount } from '@/lib/api/account';
import { getShares } from '@/lib/api/shares';
import { selectWatchRunning } from '@/store/selectors/sync';
import { accountReceived } from '@/store/slices/account';
import { syncProgressed } from '@/store/slices/sync';

import type { ServiceContext } from '../types';

/** Fetches the account and its shares. A reply never replaces what changed while it was under way. */
export async function refreshAccount({ store, client }: ServiceContext): Promise<void> {
  const before = store.getState();
  const [account, shares] = await Promise.all([getAccount(client), getShares(client)]);
  const state = store.getState();
  if (selectWatchRunning(state)) return;
  const replaces = <T>(fetched: T, asked: T, current: T): boolean =>
    current === asked && JSON.stringify(fetched) !== JSON.stringify(current);
  if (replaces(account, before.account, state.account)) store.dispatch(accountReceived(account));
  if (replaces(shares, before.sync.shares, state.sync.shares)) {
    store.dispatch(syncProgressed({ shares }));
  }
}
