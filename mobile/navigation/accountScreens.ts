import { ShareSwimmerScreen } from '@/screens/ShareSwimmerScreen';
import { SyncStatusScreen } from '@/screens/SyncStatusScreen';

import type { PushedScreens } from './types';

export const accountScreens: PushedScreens = {
  ShareSwimmer: ShareSwimmerScreen,
  SyncStatus: SyncStatusScreen,
};
