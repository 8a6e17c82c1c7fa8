import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { measure, palette } from '@/theme';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={palette.text} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: measure.gutter } });
