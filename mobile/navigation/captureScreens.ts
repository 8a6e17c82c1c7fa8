import { ManualEntryScreen } from '@/screens/ManualEntryScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import { WatchScreen } from '@/screens/WatchScreen';

import type { PushedScreens } from './types';

export const captureScreens: PushedScreens = {
  Watch: WatchScreen,
  ManualEntry: ManualEntryScreen,
  Review: ReviewScreen,
};
