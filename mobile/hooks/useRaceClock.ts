import { wallClockMoved } from '@swim/domain/stopwatch/clock';
import { checkClock } from '@swim/domain/stopwatch/race';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { readClocks } from '@/lib/device/clocks';
import { stepRace } from '@/store/captureFlow';
import { useAccountStore } from '@/store/hooks';

const CLOCK_CHECK_MS = 1000;

/** Keeps the race's stored anchor true through sleep, restarts and changes of the phone's clock. */
export function useRaceClock(): void {
  const store = useAccountStore();
  useEffect(() => {
    const check = (state = AppState.currentState): void => {
      const away = state === 'background' || state === 'inactive';
      store.dispatch(stepRace((race) => checkClock(race, readClocks(), away)));
    };
    check();
    const subscription = AppState.addEventListener('change', check);
    const timer = setInterval(() => {
      const anchor = store.getState().capture.race?.anchor;
      if (anchor && !anchor.away && wallClockMoved(anchor, readClocks())) check();
    }, CLOCK_CHECK_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [store]);
}
