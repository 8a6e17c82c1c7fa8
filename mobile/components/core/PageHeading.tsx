import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measure } from '@/theme';

import { AppText } from './AppText';
import { Headline } from './Headline';
import { type RoundAction, RoundButton } from './RoundButton';
import { Stack } from './Stack';

export interface HeadingProps {
  label: string;
  /** Without a title, the label stands alone between the two buttons. */
  title?: string;
  /** The round button at left that leaves a pushed screen. */
  leave?: RoundAction;
  action?: RoundAction;
}

export function PageHeading({ label, title, leave, action }: HeadingProps): ReactElement {
  const corner = (button?: RoundAction): ReactElement =>
    button ? <RoundButton {...button} /> : <View style={styles.corner} />;
  if (title === undefined) {
    return (
      <Stack across="spread">
        {corner(leave)}
        <AppText role="heading" look="label" align="center">
          {label}
        </AppText>
        {corner(action)}
      </Stack>
    );
  }
  return (
    <Stack across="centre" gap={12}>
      {leave && <RoundButton {...leave} />}
      <Stack grow={1} gap={2}>
        <AppText look="label" numberOfLines={2}>
          {label}
        </AppText>
        <Headline>{title}</Headline>
      </Stack>
      {action && <RoundButton {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ corner: { width: measure.target } });
