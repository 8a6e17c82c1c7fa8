import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, type Tint } from '@/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  height: number;
  tint?: Tint;
}

/** A bar that pictures a figure printed beside it. */
export function Meter({ share, height, tint = 'text' }: Props): ReactElement {
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { height, width: `${share * 100}%`, backgroundColor: palette[tint] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: palette.inset },
  fill: { borderRadius: radius.round },
});
