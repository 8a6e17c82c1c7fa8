import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { DeviceStorage } from '@/lib/storage/types';

import type { accountReducer } from './reducer';

export type AccountState = ReturnType<typeof accountReducer>;

export interface StoreContext {
  userId: string;
  storage: DeviceStorage;
  /** The phone's wall clock, in epoch milliseconds. */
  now: () => number;
  /** Runs a job after every job given before it has settled. */
  inTurn: (job: () => Promise<void>) => Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<Result, AccountState, StoreContext, UnknownAction>;
export type AccountDispatch = ThunkDispatch<AccountState, StoreContext, UnknownAction>;
export type AccountStore = Omit<Store<AccountState>, 'dispatch'> & { dispatch: AccountDispatch };
