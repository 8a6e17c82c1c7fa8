import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { AppText } from '../core/AppText';

interface Props {
  label: string;
  figure: string;
  urgent?: boolean;
}

/** The square at the head of a row: a calling time or a date. */
export function Stamp({ label, figure, urgent }: Props): ReactElement {
  return (
    <View style={[styles.stamp, urgent && styles.urgent]}>
      <AppText look="label" tint={urgent ? 'text' : 'quiet'} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <AppText look="figure" maxFontSizeMultiplier={1.4}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    minWidth: 56,
    minHeight: 56,
    padding: 4,
    marginLeft: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: palette.inset,
  },
  urgent: { backgroundColor: palette.best },
});
