import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { measure, palette, radius } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface Props {
  title: string;
  body?: string;
  icon?: IconName;
  /** Something went wrong; it is read out as it appears. */
  urgent?: boolean;
  /** Compact buttons. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ title, body, icon, urgent, children, testID }: Props): ReactElement {
  const tint = urgent ? 'slower' : 'text';
  return (
    <View role={urgent ? 'alert' : undefined} testID={testID} style={styles.notice}>
      <Stack across="top">
        <Icon name={icon ?? (urgent ? 'alert-circle' : 'info')} tint={tint} />
        <Stack grow={1} gap={2}>
          <AppText look="strong" tint={tint}>
            {title}
          </AppText>
          {body ? (
            <AppText look="small" tint="quiet">
              {body}
            </AppText>
          ) : null}
        </Stack>
      </Stack>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: measure.row,
    padding: 14,
    borderRadius: radius.button,
    backgroundColor: palette.inset,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
