import { combineReducers } from '@reduxjs/toolkit';

import { ledgerReducer } from './ledger/reducer';
import { accountSlice } from './slices/account';
import { captureSlice } from './slices/capture';
import { preferencesSlice } from './slices/preferences';
import { remindersSlice } from './slices/reminders';
import { storageHealthSlice } from './slices/storageHealth';
import { syncSlice } from './slices/sync';

export const accountReducer = combineReducers({
  ledger: ledgerReducer,
  account: accountSlice.reducer,
  capture: captureSlice.reducer,
  preferences: preferencesSlice.reducer,
  reminders: remindersSlice.reducer,
  storageHealth: storageHealthSlice.reducer,
  sync: syncSlice.reducer,
});

/** The slices that are stored, one value each. */
export const DOCUMENTS = ['account', 'capture', 'preferences', 'sync'] as const;
