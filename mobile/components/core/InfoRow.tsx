import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, type Tint } from '@/theme';

import { AppText } from './AppText';
import { shielded } from './BounceShield';
import { Icon } from './Icon';
import { Stack } from './Stack';

interface Props {
  title: string;
  /** Joined by " · ", leaving out the absent ones. */
  details?: (string | number | false | undefined)[];
  tint?: Tint;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown when the row can be pressed and has nothing trailing, unless set. */
  arrow?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A title over its details. Put one or several in a `RowCard`. */
export function InfoRow(props: Props): ReactElement {
  const { title, details = [], tint, leading, trailing, onPress, testID } = props;
  const detail = details.filter(Boolean).join(' · ');
  const content = (
    <>
      {leading}
      <Stack grow={1} gap={2}>
        <AppText look="card" tint={tint}>
          {title}
        </AppText>
        {detail !== '' && <AppText look="detail">{detail}</AppText>}
      </Stack>
      {trailing}
      {(props.arrow ?? (onPress && !trailing)) && <Icon name="arrow-right" size={18} />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={shielded(onPress)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  pressed: { backgroundColor: palette.inset },
});
