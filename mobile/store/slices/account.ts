import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@swim/domain/api/replies';

const initialState: Account = { id: '', email: '', createdAt: '', plan: 'free', trialUsed: false };

/** The account as the server last described it. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived: (_, { payload }: PayloadAction<Account>) => payload,
  },
});

export const { accountReceived } = accountSlice.actions;
