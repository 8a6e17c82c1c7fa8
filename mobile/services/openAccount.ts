import type { SignedIn } from '@swim/domain/api/replies';

import { createClient } from '@/lib/api/client';
import { serverUrl } from '@/lib/api/serverUrl';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { openStore } from '@/store/openStore';

import { startReminders } from './reminders';
import { startSync } from './sync';
import type { ServiceContext } from './types';

export interface OpenAccount extends ServiceContext {
  close(options?: { signingOut: boolean }): Promise<void>;
}

/** Reads an account from the phone and starts its services. It needs no connection. */
export async function openAccount(
  { token, user }: SignedIn,
  onTokenRefused: () => void,
): Promise<OpenAccount> {
  const { store, close } = await openStore(user, deviceStorage);
  const client = createClient(serverUrl(), { token, onRefused: onTokenRefused });
  const services = [startReminders, startSync].map((start) => start({ store, client }));
  return {
    store,
    client,
    async close(options) {
      for (const service of services) service.stop();
      if (options?.signingOut) await Promise.all(services.map((service) => service.signedOut?.()));
      await close();
    },
  };
}
