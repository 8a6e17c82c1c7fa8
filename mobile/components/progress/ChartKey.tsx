import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { AppText } from '../core/AppText';

const MARKS = [
  { label: 'Meet', backgroundColor: palette.onFeature, borderColor: palette.onFeature },
  { label: 'Training', backgroundColor: palette.feature, borderColor: palette.onFeature },
  { label: 'PB', backgroundColor: palette.best, borderColor: palette.best },
];

/** What the season chart's marks mean. */
export function ChartKey({ crowded }: { crowded: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.key}>
      {MARKS.map(({ label, ...colours }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.mark, colours]} />
          <AppText look="small" tint="quietOnFeature">
            {label}
          </AppText>
        </View>
      ))}
      {crowded && (
        <AppText look="small" tint="quietOnFeature">
          The line joins the fastest swims.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { width: 9, height: 9, borderWidth: 1.5, borderRadius: radius.round },
});
