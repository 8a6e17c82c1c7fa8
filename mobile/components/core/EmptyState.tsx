import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measure, palette, radius } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, body, action }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={28} />
      <AppText look="card" align="center">
        {title}
      </AppText>
      <AppText tint="quiet" align="center">
        {body}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton compact {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: measure.gutter,
    paddingVertical: 34,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.controlBorder,
    borderRadius: radius.card,
    backgroundColor: palette.inset,
  },
  action: { marginTop: 8 },
});
