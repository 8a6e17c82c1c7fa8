import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Share } from '@swim/domain/api/replies';

interface SyncProgress {
  /** Never ahead of the records on disk. */
  cursor: string | null;
  /** Counts returns to a null cursor, so that a reply already under way cannot undo one. */
  restarts: number;
  deviceId?: string;
  sharedSwimmerIds: string[];
  /** Sent and received, as the server last listed them. */
  shares: Share[];
  /** The share whose invitation arrived last. */
  announcedShareId?: string;
  lastSyncedAt?: number;
  /** Why the last attempt failed. */
  problem?: string;
  signInNeeded: boolean;
}

const initialState: SyncProgress = {
  cursor: null,
  restarts: 0,
  sharedSwimmerIds: [],
  shares: [],
  signInNeeded: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncProgressed: (sync, { payload }: PayloadAction<Partial<SyncProgress>>) => ({
      ...sync,
      ...payload,
    }),
    pullRestarted: (sync) => ({ ...sync, cursor: null, restarts: sync.restarts + 1 }),
    shareReceived(sync, { payload }: PayloadAction<Share>) {
      const place = sync.shares.findIndex(({ id }) => id === payload.id);
      sync.shares[place < 0 ? sync.shares.length : place] = payload;
    },
  },
});

export const { syncProgressed, pullRestarted, shareReceived } = syncSlice.actions;
