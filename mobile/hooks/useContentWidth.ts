import { useWindowDimensions } from 'react-native';

import { measure } from '@/theme';

/** The width between the gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, measure.column) - 2 * measure.gutter;
}
