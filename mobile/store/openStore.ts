import { configureStore } from '@reduxjs/toolkit';
import type { Account } from '@swim/domain/api/replies';

import type { DeviceStorage } from '@/lib/storage/types';

import { keepDocuments, readDocuments } from './documents';
import { loadAllButSwims, loadSwims } from './ledger/persistence';
import { accountReducer } from './reducer';
import { accountReceived } from './slices/account';
import type { AccountStore, StoreContext } from './types';

export interface OpenStore {
  store: AccountStore;
  /** Waits for the writes under way and refuses later ones. */
  close: () => Promise<void>;
}

/**
 * Each account has a store of its own, so nothing of one can show in the next. Resolves once all but
 * the swims is read; those follow in the background.
 */
export async function openStore(
  account: Account,
  storage: DeviceStorage,
  now: () => number = () => Date.now(),
): Promise<OpenStore> {
  let last = Promise.resolve();
  let closed = false;
  const context: StoreContext = {
    userId: account.id,
    storage,
    now,
    inTurn(job) {
      if (closed) return Promise.reject(new Error('This account is signed out.'));
      const result = last.then(job);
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
  const stopKeeping = keepDocuments(store, context);
  return {
    store,
    close() {
      closed = true;
      stopKeeping();
      return last;
    },
  };
}
