import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { measure, palette } from '@/theme';

import { AppText } from '../core/AppText';

export type ListName = 'bests' | 'history';

interface Props {
  value: ListName;
  historyCount: number;
  onChange: (list: ListName) => void;
}

export function ListTabs({ value, historyCount, onChange }: Props): ReactElement {
  const tab = (list: ListName, label: string): ReactElement => (
    <Pressable
      role="tab"
      aria-selected={list === value}
      onPress={() => onChange(list)}
      style={({ pressed }) => [
        styles.tab,
        list === value && styles.chosen,
        pressed && styles.pressed,
      ]}
    >
      <AppText look="strong" tint={list === value ? 'text' : 'quiet'} maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </Pressable>
  );
  return (
    <View role="tablist" style={styles.tabs}>
      {tab('bests', 'Bests')}
      {tab('history', `History · ${historyCount}`)}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: measure.gutter,
    marginTop: -8,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
  tab: {
    minWidth: measure.target,
    minHeight: measure.target,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: palette.text },
  pressed: { opacity: 0.6 },
});
