/** The store and sync engine without screens, on a disk of their own. */
import { createClient } from '@/lib/api/client';
import { createSyncEngine } from '@/services/sync/engine';
import { saveRecords } from '@/store/ledger/edits';
import { findEntry } from '@/store/ledger/shelves';
import { openStore } from '@/store/openStore';

export function storageOn(disk: Map<string, string>) {
  const values = {
    scan: async (prefix, onPage) => onPage([...disk].filter(([key]) => key.startsWith(prefix))),
    write: async (pairs) => pairs.forEach(([key, value]) => disk.set(key, value)),
    remove: async (keys) => keys.forEach((key) => disk.delete(key)),
  };
  return { documents: values, records: values };
}

export async function syncPhone({ token, user }, disk = new Map(), storage = storageOn(disk)) {
  const { store } = await openStore(user, storage);
  const client = createClient(process.env.TEST_SERVER_URL, { token, onRefused: () => {} });
  const requests = [];
  client.interceptors.request.use((config) => {
    requests.push(config.data);
    return config;
  });
  return {
    store,
    client,
    disk,
    requests,
    sync: createSyncEngine({ store, client }).sync,
    save: (...edits) => store.dispatch(saveRecords(...edits)),
    entry: ({ kind, record }) => findEntry(store.getState().ledger.shelves, kind, record.id),
    /** Runs `meanwhile` after the server has answered the next call, and before the phone hears. */
    duringNextCall(meanwhile) {
      const id = client.interceptors.response.use(async (response) => {
        client.interceptors.response.eject(id);
        await meanwhile();
        return response;
      });
    },
  };
}

export const changed = ({ kind, record }, fields) => ({ kind, record: { ...record, ...fields } });
