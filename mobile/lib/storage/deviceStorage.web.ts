import { createStore, delMany, promisifyRequest, setMany } from 'idb-keyval';

import { asyncValues } from './asyncValues';
import { type DeviceStorage, type KeyValues, type Pair, SCAN_PAGE_SIZE } from './types';

const table = createStore('swim-meet-timing', 'records');

function readPage(range: IDBKeyRange): Promise<Pair[]> {
  return table('readonly', async (rows) => {
    const [keys, values] = await Promise.all([
      promisifyRequest(rows.getAllKeys(range, SCAN_PAGE_SIZE)),
      promisifyRequest<string[]>(rows.getAll(range, SCAN_PAGE_SIZE)),
    ]);
    return values.map((value, index): Pair => [String(keys[index]), value]);
  });
}

const indexedValues: KeyValues = {
  async scan(prefix, onPage) {
    let after: string | undefined = prefix;
    while (after !== undefined) {
      const page = await readPage(IDBKeyRange.bound(after, `${prefix}\uffff`, true));
      onPage(page);
      after = page[SCAN_PAGE_SIZE - 1]?.[0];
    }
  },
  write: (pairs) => setMany(pairs, table),
  remove: (keys) => delMany(keys, table),
};

/**
 * On web AsyncStorage is localStorage. It stops at 5 MB, too little for records, but it writes at
 * once, so a split tapped just before a reload is kept.
 */
export const deviceStorage: DeviceStorage = { documents: asyncValues, records: indexedValues };
