import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { AppText } from './AppText';

interface Props {
  children: string;
  /** Gold, for a personal best. */
  best?: boolean;
}

export function Tag({ children, best }: Props): ReactElement {
  return (
    <View style={[styles.tag, best && styles.best]}>
      <AppText look="label" tint="text" maxFontSizeMultiplier={1.4}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
  best: { backgroundColor: palette.best },
});
