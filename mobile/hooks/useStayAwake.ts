import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { onForeground } from '@/lib/device/foreground';

/** A browser may refuse, and lets go whenever the page is hidden; the race goes on regardless. */
export function useStayAwake(): void {
  useEffect(() => {
    const activate = (): void => void activateKeepAwakeAsync('watch').catch(() => undefined);
    activate();
    const stop = onForeground(activate);
    return () => {
      stop();
      deactivateKeepAwake('watch').catch(() => undefined);
    };
  }, []);
}
