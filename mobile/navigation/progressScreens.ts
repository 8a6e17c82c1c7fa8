import { CompareSwimsScreen } from '@/screens/CompareSwimsScreen';
import { SwimDetailScreen } from '@/screens/SwimDetailScreen';

import type { PushedScreens } from './types';

export const progressScreens: PushedScreens = {
  SwimDetail: SwimDetailScreen,
  CompareSwims: CompareSwimsScreen,
};
