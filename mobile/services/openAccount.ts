import type { SignedIn } from '@swim/domain/api/replies';

import { createClient } from '@/lib/api/client';
import { serverUrl } from '@/lib/api/serverUrl';
import { tabLock } from '@/lib/device/tabLock';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { openStore } from '@/store/openStore';
import { syncProgressed } from '@/store/slices/sync';

import { startTipsSweep } from './keptTips';
import { startPush } from './push';
import { startReminders } from './reminders';
import { startSync } from './sync';
import type { ServiceContext } from './types';

export interface OpenAccount extends ServiceContext {
  syncNow(): Promise<void>;
  close(options?: { signingOut: boolean }): Promise<void>;
}

/** Reads an account from the phone and starts its services. It needs no connection. */
export async function openAccount({ token, user }: SignedIn): Promise<OpenAccount> {
  const { store, close } = await openStore(user, deviceStorage, () => Date.now(), tabLock);
  const client = createClient(serverUrl(), {
    token,
    onRefused: () => store.dispatch(syncProgressed({ signInNeeded: true })),
  });
  const context = { store, client };
  const sync = startSync(context);
  const services = [sync, startReminders(context), startPush(context), startTipsSweep(context)];
  return {
    ...context,
    syncNow: sync.syncNow,
    async close(options) {
      for (const service of services) service.stop();
      if (options?.signingOut) await Promise.all(services.map((service) => service.signedOut?.()));
      await close();
    },
  };
}
