import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { measure, palette, radius, typeface } from '@/theme';

export function Monogram({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={styles.disc}>
      <Text allowFontScaling={false} style={styles.letter}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: measure.target,
    height: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.feature,
  },
  letter: { fontFamily: typeface.accent, fontSize: 22, color: palette.onFeature },
});
