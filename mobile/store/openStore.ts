import { configureStore } from '@reduxjs/toolkit';
import type { Account } from '@swim/domain/api/replies';

import type { TabLock } from '@/lib/device/tabLock';
import type { DeviceStorage } from '@/lib/storage/types';

import { keepDocuments, readDocuments } from './documents';
import { shareWithTabs } from './ledger/otherTabs';
import { loadAllButSwims, loadSwims, rereadShelves } from './ledger/persistence';
import { accountReducer } from './reducer';
import { accountReceived } from './slices/account';
import type { AccountStore, StoreContext } from './types';

interface OpenStore {
  store: AccountStore;
  /** Waits for the writes under way and refuses later ones. */
  close: () => Promise<void>;
}

/**
 * Each account has a store of its own, so nothing of one can show in the next. Resolves once all but
 * the swims is read; those follow in the background. With `tabLock`, other tabs may share the storage.
 */
export async function openStore(
  account: Account,
  storage: DeviceStorage,
  now: () => number = () => Date.now(),
  tabLock?: TabLock,
): Promise<OpenStore> {
  const shared = tabLock && (await shareWithTabs(storage.records, account.id, tabLock));
  const catchUp = (): Promise<void> => store.dispatch(rereadShelves());
  let last = Promise.resolve();
  let closed = false;
  const context: StoreContext = {
    userId: account.id,
    storage: shared ? { ...storage, records: shared.records } : storage,
    now,
    inTurn(job) {
      if (closed) return Promise.reject(new Error('This account is signed out.'));
      const result = last.then(shared ? () => shared.alone(catchUp, job) : job);
      last = result.catch(() => undefined);
      return result;
    },
  };
  const defaults = accountReducer(undefined, accountReceived(account));
  const store = configureStore({
    reducer: accountReducer,
    preloadedState: await readDocuments(context, defaults),
    devTools: false,
    // The development checks walk the whole state on every tap.
    middleware: (standard) =>
      standard({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await store.dispatch(loadAllButSwims());
  void store.dispatch(loadSwims());
  const stopKeeping = keepDocuments(store, context, shared !== undefined);
  return {
    store,
    close() {
      closed = true;
      stopKeeping();
      return last;
    },
  };
}
