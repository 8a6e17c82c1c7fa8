import { hold, HOLD_MS, resume, touch } from '@swim/domain/stopwatch/race';
import { useEffect, useMemo } from 'react';

import { readClocks } from '@/lib/device/clocks';
import { buzz } from '@/lib/device/haptics';
import { stepRace } from '@/store/captureFlow';
import { useAccountDispatch } from '@/store/hooks';
import type { AccountDispatch } from '@/store/types';

type Finger = number | string;

/** `at` is the event's own timestamp, however late it is handled. */
export interface Taps {
  down: (finger: Finger, at: number) => void;
  up: (finger: Finger, at: number) => void;
  cancel: () => void;
}

function createTaps(dispatch: AccountDispatch): Taps {
  /** The finger that made the latest split, while it is still down. */
  let press: { finger: Finger; at: number; tap: number; finished?: boolean } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancel = (): void => {
    clearTimeout(timer);
    press = undefined;
  };
  const finish = (held: NonNullable<typeof press>): void => {
    if (!dispatch(stepRace((race) => hold(race, held.tap)))) return;
    held.finished = true;
    buzz('finish');
  };
  return {
    cancel,
    down(finger, at) {
      const race = dispatch(stepRace((before) => touch(before, at, readClocks())));
      if (!race) return;
      cancel();
      const tap = race.taps.at(-1);
      buzz(tap === undefined ? 'start' : race.stoppedBy ? 'finish' : 'split');
      if (tap === undefined || race.stoppedBy) return;
      const held = (press = { finger, at, tap });
      timer = setTimeout(() => finish(held), HOLD_MS);
    },
    // On a busy thread the timer can be early or late; the two timestamps have the last word.
    up(finger, at) {
      if (press?.finger !== finger) return;
      if (at - press.at >= HOLD_MS) finish(press);
      else if (press.finished) dispatch(stepRace(resume));
      cancel();
    },
  };
}

/** Turns fingers on the glass into the race's start, splits and finish. */
export function useTaps(): Taps {
  const dispatch = useAccountDispatch();
  const taps = useMemo(() => createTaps(dispatch), [dispatch]);
  useEffect(() => taps.cancel, [taps]);
  return taps;
}
