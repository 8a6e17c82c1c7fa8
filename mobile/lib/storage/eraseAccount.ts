import type { DeviceStorage } from './types';

/** Removes every value of one account from the phone, readable or not. */
export async function eraseAccount(storage: DeviceStorage, userId: string): Promise<void> {
  for (const values of [storage.records, storage.documents]) {
    const keys: string[] = [];
    await values.scan(`${userId}/`, (pairs) => keys.push(...pairs.map(([key]) => key)));
    if (keys.length > 0) await values.remove(keys);
  }
}
