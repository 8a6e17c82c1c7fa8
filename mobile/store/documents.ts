import { unwrap, wrap } from '@/lib/storage/format';
import type { Pair } from '@/lib/storage/types';

import { DOCUMENTS } from './reducer';
import { selectCaptureUnderWay } from './selectors/capture';
import { writeFailed, writeSucceeded } from './slices/storageHealth';
import type { AccountState, AccountStore, StoreContext } from './types';

const keyOf = (userId: string, name: string): string => `${userId}/document/${name}`;

/** Lays each stored slice over its defaults. An unreadable one costs only itself. */
export async function readDocuments(
  { storage, userId }: StoreContext,
  defaults: AccountState,
): Promise<AccountState> {
  const stored = new Map<string, object | undefined>();
  await storage.documents.scan(keyOf(userId, ''), (pairs) => {
    for (const [key, text] of pairs) stored.set(key, unwrap(text));
  });
  const slices = DOCUMENTS.map((name) => [
    name,
    { ...defaults[name], ...stored.get(keyOf(userId, name)) },
  ]);
  return { ...defaults, ...Object.fromEntries(slices) };
}

type DocumentName = (typeof DOCUMENTS)[number];

/**
 * Writes each stored slice as soon as it changes. Returns the way to stop. With `otherTabs`, a mere
 * change of setup is not written over another tab's race or unsaved swim.
 */
export function keepDocuments(
  store: AccountStore,
  context: StoreContext,
  otherTabs: boolean,
): () => void {
  const write = (names: readonly DocumentName[]): void => {
    const state = store.getState();
    context.storage.documents
      .write(names.map((name): Pair => [keyOf(context.userId, name), wrap(state[name])]))
      .then(
        () => state.storageHealth.failing && store.dispatch(writeSucceeded()),
        () => store.dispatch(writeFailed()),
      );
  };
  const writeSetup = async (): Promise<void> => {
    const stored = await readDocuments(context, store.getState());
    if (!selectCaptureUnderWay(stored)) write(['capture']);
  };

  let seen = store.getState();
  return store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    seen = state;
    const changed = DOCUMENTS.filter((name) => state[name] !== before[name]);
    const retrying = state.storageHealth.retries !== before.storageHealth.retries;
    if (changed.length === 0 && !retrying) return;
    if (state.storageHealth.failing) return write(DOCUMENTS);
    const yielding = otherTabs && !selectCaptureUnderWay(before) && !selectCaptureUnderWay(state);
    write(changed.filter((name) => !yielding || name !== 'capture'));
    if (yielding && changed.includes('capture')) {
      writeSetup().catch(() => store.dispatch(writeFailed()));
    }
  });
}
