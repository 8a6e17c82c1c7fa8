import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../core/EmptyState';
import type { RoundAction } from '../core/RoundButton';

interface Props {
  leadMin: number;
  /** Absent while the account has no swimmer to enter. */
  add?: RoundAction;
}

export function NoEntries({ leadMin, add }: Props): ReactElement {
  const navigation = useNavigation();
  return add ? (
    <EmptyState
      icon="list"
      title="No events yet"
      body={`Copy each race from the heat sheet, and get a reminder ${leadMin} min before its call.`}
      action={add}
    />
  ) : (
    <EmptyState
      icon="users"
      title="Nobody to enter yet"
      body="Each event belongs to one of your swimmers."
      action={{
        label: 'Go to Swimmers',
        onPress: () => navigation.navigate('Tabs', { screen: 'Swimmers' }),
      }}
    />
  );
}
