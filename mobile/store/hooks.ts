import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AccountDispatch, AccountState, AccountStore } from './types';

export const useAccountState = useSelector.withTypes<AccountState>();
export const useAccountDispatch = useDispatch.withTypes<AccountDispatch>();
export const useAccountStore = useStore.withTypes<AccountStore>();
