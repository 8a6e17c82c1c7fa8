import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { type Tint, typeface } from '@/theme';

import { AppText } from './AppText';

interface Props {
  children: string;
  tint?: Tint;
}

/** A title whose last word is in italic serif. */
export function Headline({ children, tint }: Props): ReactElement {
  const lastWord = children.lastIndexOf(' ') + 1;
  return (
    <AppText role="heading" look="title" tint={tint} numberOfLines={3}>
      {children.slice(0, lastWord)}
      <Text style={styles.accent}>{children.slice(lastWord)}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({ accent: { fontFamily: typeface.accent, letterSpacing: -0.3 } });
