import { useAccountDispatch } from '@/store/hooks';
import type { Thunk } from '@/store/types';

import { type Attempt, useAttempt } from './useAttempt';

/** Runs the user's answer to a sync flag, and holds its error if the write fails. */
export function useResolution(): Attempt<[Thunk<Promise<void>>]> {
  const dispatch = useAccountDispatch();
  return useAttempt((resolution: Thunk<Promise<void>>) => dispatch(resolution));
}
