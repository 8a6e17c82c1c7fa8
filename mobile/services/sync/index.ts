import { AppState } from 'react-native';

import { onForeground } from '@/lib/device/foreground';
import { onReconnect } from '@/lib/device/network';
import { tabLock } from '@/lib/device/tabLock';

import type { Service, ServiceContext } from '../types';
import { createSyncEngine } from './engine';
import { refreshAccount } from './refresh';
import { scheduleSync } from './schedule';

interface SyncService extends Service {
  syncNow(): Promise<void>;
}

export function startSync(context: ServiceContext): SyncService {
  const engine = createSyncEngine(context, tabLock);
  const syncNow = async (): Promise<void> => {
    await engine.sync();
    await refreshAccount(context);
  };
  const schedule = scheduleSync(
    context.store,
    syncNow,
    () => AppState.currentState !== 'background',
  );
  const stops = [onForeground(schedule.wake), onReconnect(schedule.wake)];
  return {
    syncNow,
    stop() {
      for (const stop of [...stops, schedule.stop, engine.stop]) stop();
    },
  };
}
