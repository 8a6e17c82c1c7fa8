import type { Client } from '@/lib/api/client';
import type { AccountStore } from '@/store/types';

export interface ServiceContext {
  store: AccountStore;
  client: Client;
}

/** Something that runs by itself while an account is open. */
export interface Service {
  stop(): void;
  /** Clears what the service left with the phone. Runs after `stop`, on sign-out only. */
  signedOut?(): Promise<void>;
}

export type StartService = (context: ServiceContext) => Service;
