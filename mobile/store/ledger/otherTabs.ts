import { nanoid } from '@reduxjs/toolkit';

import type { TabLock } from '@/lib/device/tabLock';
import type { KeyValues, Pair } from '@/lib/storage/types';

type Job = () => Promise<void>;

interface SharedRecords {
  records: KeyValues;
  /** Runs `job` while no other tab writes, after `catchUp` if one has written since the last job. */
  alone(catchUp: Job, job: Job): Promise<void>;
}

/**
 * Every write leaves a new stamp. A tab that finds a stamp it does not know is out of date, and would
 * otherwise write over edits that it has never seen.
 */
export async function shareWithTabs(
  records: KeyValues,
  userId: string,
  lock: TabLock,
): Promise<SharedRecords> {
  const prefix = `${userId}/stamp/`;
  const readStamp = async (): Promise<string | undefined> => {
    const found: Pair[] = [];
    await records.scan(prefix, (pairs) => found.push(...pairs));
    return found[0]?.[1];
  };
  let known = await readStamp();
  const write = async (pairs: Pair[]): Promise<void> => {
    const stamp = nanoid();
    await records.write([...pairs, [`${prefix}last`, stamp]]);
    known = stamp;
  };
  return {
    records: { ...records, write, remove: (keys) => write([]).then(() => records.remove(keys)) },
    alone: (catchUp, job) =>
      lock(`${userId}/records`, async () => {
        const stamp = await readStamp();
        if (stamp !== known) await catchUp();
        known = stamp;
        await job();
      }),
  };
}
