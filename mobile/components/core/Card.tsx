import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { measure, palette, radius } from '@/theme';

interface Props extends ViewProps {
  look?: 'plain' | 'feature' | 'best';
}

export function Card({ look = 'plain', style, ...rest }: Props): ReactElement {
  return <View style={[styles.card, styles[look], style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { padding: 18, gap: measure.row, borderRadius: radius.feature },
  plain: {
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  feature: { backgroundColor: palette.feature },
  best: { backgroundColor: palette.best },
});
