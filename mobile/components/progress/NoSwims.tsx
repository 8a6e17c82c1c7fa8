import { useNavigation } from '@react-navigation/native';
import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ReactElement } from 'react';

import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { loadSwims } from '@/store/ledger/persistence';
import { selectSquad } from '@/store/selectors/swimmers';
import { setupChanged } from '@/store/slices/capture';

import { EmptyState } from '../core/EmptyState';
import { Spinner } from '../core/Spinner';

/** Why a swimmer has nothing to show: the swims are being read, could not be, or are yet to come. */
export function NoSwims({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const reading = useAccountState((state) => state.ledger.swims);
  const canTime = useAccountState((state) => selectSquad(state).includes(swimmer));
  if (reading === 'loading') return <Spinner label="Reading swims" />;
  if (reading === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title="The swims could not be read"
        body="They are still on this phone."
        action={{ label: 'Try again', onPress: () => void dispatch(loadSwims()) }}
      />
    );
  }
  const time = (): void => {
    dispatch(setupChanged({ swimmerId: swimmer.id }));
    navigation.navigate('Tabs', { screen: 'Capture' });
  };
  return (
    <EmptyState
      icon="trending-up"
      title="No swims yet"
      body="Bests and the season’s chart begin with the first swim."
      action={canTime ? { label: 'Time a swim', icon: 'watch', onPress: time } : undefined}
    />
  );
}
