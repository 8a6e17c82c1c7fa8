export type Pair = [key: string, value: string];

/** Text values by key. A write of several pairs stores all of them or none. */
export interface KeyValues {
  /** Reads every pair under a prefix, a page at a time, so that the screen can draw in between. */
  scan(prefix: string, onPage: (pairs: Pair[]) => void): Promise<void>;
  write(pairs: Pair[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface DeviceStorage {
  /** A few small values an account: settings, the race under way, the sync cursor. */
  documents: KeyValues;
  /** One value a record. */
  records: KeyValues;
}

export const SCAN_PAGE_SIZE = 500;
