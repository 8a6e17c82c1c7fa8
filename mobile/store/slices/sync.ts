import { createSlice } from '@reduxjs/toolkit';

interface SyncProgress {
  cursor: string | null;
}

const initialState: SyncProgress = { cursor: null };

export const syncSlice = createSlice({ name: 'sync', initialState, reducers: {} });
