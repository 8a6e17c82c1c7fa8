import { createSlice } from '@reduxjs/toolkit';

/** Whether the stored slices are behind what is on screen. */
export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState: { failing: false, retries: 0 },
  reducers: {
    writeFailed: (health) => ({ ...health, failing: true }),
    writeSucceeded: (health) => ({ ...health, failing: false }),
    retryAsked: (health) => ({ ...health, retries: health.retries + 1 }),
  },
});

export const { writeFailed, writeSucceeded, retryAsked } = storageHealthSlice.actions;
