import { createContext, useContext } from 'react';

import type { Client } from '@/lib/api/client';

export interface Session {
  /** Calls the server as the signed-in account. */
  client: Client;
  /** Sends what is queued and fetches what is new. Rejects with the reason when it cannot. */
  syncNow: () => Promise<void>;
  /** Shows sign-in after the server has refused the token. The account stays open meanwhile. */
  signInAgain: () => void;
  /** With `erase`, the account's data leaves the phone too; otherwise it waits for its return. */
  signOut: (options?: { erase: boolean }) => Promise<void>;
}

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in account above it.');
  return session;
}
