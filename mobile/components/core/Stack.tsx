import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { measure } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Side by side, instead of one under another. */
  across?: 'centre' | 'top' | 'spread';
  /** Takes this share of the free space. */
  grow?: number;
}

const ACROSS = {
  centre: { flexDirection: 'row', alignItems: 'center' },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
} as const;

export function Stack({ gap = measure.row, across, grow, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap, flex: grow }, across && ACROSS[across], style]} {...rest} />;
}
