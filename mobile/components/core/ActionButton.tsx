import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { measure, palette, radius, type Tint } from '@/theme';

import { AppText } from './AppText';
import { shielded } from './BounceShield';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** A round-ended button that is only as wide as its label. */
  compact?: boolean;
  /** For a thumb that is not looking. */
  tall?: boolean;
  /** Its share of a row of buttons. */
  grow?: number;
  busy?: boolean;
  disabled?: boolean;
  /** The accessible name, where the label alone does not say enough. */
  name?: string;
  testID?: string;
}

const LOOKS = {
  main: { fill: 'feature', border: 'feature', text: 'onFeature' },
  outline: { fill: 'card', border: 'controlBorder', text: 'text' },
  danger: { fill: 'card', border: 'controlBorder', text: 'slower' },
  mainOnDark: { fill: 'card', border: 'card', text: 'text' },
  outlineOnDark: { fill: 'feature', border: 'quietOnFeature', text: 'onFeature' },
} as const satisfies Record<string, Record<string, Tint>>;

export function ActionButton(props: Props): ReactElement {
  const { label, onPress, look = 'main', icon, compact, grow, busy, disabled, name } = props;
  const { fill, border, text } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      testID={props.testID}
      disabled={disabled || busy}
      onPress={shielded(onPress)}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        compact && !grow && styles.roomy,
        props.tall && styles.tall,
        { backgroundColor: palette[fill], borderColor: palette[border], flex: grow },
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={palette[text]} />
      ) : (
        icon && <Icon name={icon} size={18} tint={text} />
      )}
      <AppText
        look={compact ? 'strong' : 'card'}
        tint={text}
        align="center"
        maxFontSizeMultiplier={grow ? 1.3 : 1.6}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    paddingHorizontal: 10,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  compact: { minHeight: measure.target, borderRadius: radius.round },
  roomy: { paddingHorizontal: 18 },
  tall: { minHeight: 76 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
