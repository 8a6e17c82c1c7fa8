import { useRef, useState } from 'react';

export interface Attempt<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (...args: Args) => void;
  busy: boolean;
  /** The error of the last run, until the next begins. */
  error?: Error;
  problem?: string;
}

/** Runs something that takes time and may fail, such as a save or a call to the server. */
export function useAttempt<Args extends unknown[] = []>(
  action: (...args: Args) => unknown,
): Attempt<Args> {
  const running = useRef(false);
  const [{ busy, error }, setStatus] = useState<{ busy: boolean; error?: Error }>({ busy: false });
  const attempt = async (args: Args): Promise<void> => {
    running.current = true;
    setStatus({ busy: true });
    try {
      await action(...args);
      setStatus({ busy: false });
    } catch (thrown) {
      setStatus({ busy: false, error: thrown as Error });
    }
    running.current = false;
  };
  const run = (...args: Args): void => {
    if (!running.current) void attempt(args);
  };
  return { run, busy, error, problem: error?.message };
}
