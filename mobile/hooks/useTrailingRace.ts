import type { Race } from '@swim/domain/stopwatch/race';
import { startTransition, useEffect, useState } from 'react';

import { useAccountStore } from '@/store/hooks';

/**
 * The race, redrawn in the background so that a tap's own frame is left to its split. It is for
 * show: act on the race in the store, which may be a step ahead.
 */
export function useTrailingRace(): Race | undefined {
  const store = useAccountStore();
  const [race, setRace] = useState(() => store.getState().capture.race);
  useEffect(() => {
    const follow = (): void => startTransition(() => setRace(store.getState().capture.race));
    follow();
    return store.subscribe(follow);
  }, [store]);
  return race;
}
