import { useFocusEffect } from '@react-navigation/native';
import { MINUTE_MS } from '@swim/domain/meets/wallClock';
import { useCallback, useState } from 'react';

import { onForeground } from '@/lib/device/foreground';

/** The time, renewed as each minute turns. It rests while its screen is hidden, as by the watch. */
export function useMinute(): number {
  const [now, setNow] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        setNow(Date.now());
        timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
      };
      tick();
      const stopListening = onForeground(tick);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }, []),
  );
  return now;
}
