import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { measure, palette, radius } from '@/theme';

import { shielded } from './BounceShield';
import { Icon, type IconName } from './Icon';

export interface RoundAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function RoundButton({ icon, label, onPress }: RoundAction): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={shielded(onPress)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: measure.target,
    height: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
  pressed: { backgroundColor: palette.controlBorder },
});
