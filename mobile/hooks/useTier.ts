import { type Tier, tierAt } from '@swim/domain/subscription';
import { useCallback, useSyncExternalStore } from 'react';

import { onForeground } from '@/lib/device/foreground';
import { useAccountState } from '@/store/hooks';

/** One long timer would overflow, and would not count the time that the phone sleeps. */
const LONGEST_WAIT_MS = 60_000;

function watchExpiry(expiresAt: string | undefined, notify: () => void): () => void {
  if (expiresAt === undefined) return () => undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    notify();
    const leftMs = Date.parse(expiresAt) - Date.now();
    if (leftMs > 0) timer = setTimeout(check, Math.min(leftMs, LONGEST_WAIT_MS));
  };
  check();
  const stopListening = onForeground(check);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/** The plan in force now. It turns Free as the plan expires, with or without a connection. */
export function useTier(): Tier {
  const account = useAccountState((state) => state.account);
  const { planExpiresAt } = account;
  return useSyncExternalStore(
    useCallback((notify: () => void) => watchExpiry(planExpiresAt, notify), [planExpiresAt]),
    () => tierAt(account, Date.now()),
  );
}
