import { useNavigation } from '@react-navigation/native';
import type { Swimmer } from '@swim/domain/records/swimmer';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { EmptyState } from '@/components/core/EmptyState';
import { Labelled } from '@/components/core/Labelled';
import { Page } from '@/components/core/Page';
import { Spinner } from '@/components/core/Spinner';
import { Stack } from '@/components/core/Stack';
import { InviteList } from '@/components/sharing/InviteList';
import { LimitNotice } from '@/components/swimmers/LimitNotice';
import { SwimmerRow } from '@/components/swimmers/SwimmerRow';
import { SwimmerSheet } from '@/components/swimmers/SwimmerSheet';
import { SyncTrouble } from '@/components/sync/SyncTrouble';
import { useSwimmerLimit } from '@/hooks/useSwimmerLimit';
import { useAccountState } from '@/store/hooks';
import { isOwnedBy } from '@/store/selectors/records';
import { selectSwimmers } from '@/store/selectors/swimmers';
import { selectFirstPullUnderWay } from '@/store/selectors/sync';

export function SwimmersScreen(): ReactElement {
  const navigation = useNavigation();
  const swimmers = useAccountState(selectSwimmers);
  const userId = useAccountState((state) => state.account.id);
  const firstPull = useAccountState(selectFirstPullUnderWay);
  const { hasRoom, exceeded } = useSwimmerLimit();
  const [sheet, setSheet] = useState<{ swimmer?: Swimmer }>();

  const add = (): void => (hasRoom ? setSheet({}) : navigation.navigate('Paywall'));
  const isArchived = (swimmer: Swimmer): boolean =>
    isOwnedBy(swimmer, userId) && swimmer.archivedAt !== undefined;
  const rows = (listed: Swimmer[]): ReactElement => (
    <Stack>
      {listed.map((swimmer) => {
        const own = isOwnedBy(swimmer, userId);
        const follow = (): void =>
          navigation.navigate('Tabs', { screen: 'Progress', params: { swimmerId: swimmer.id } });
        return (
          <SwimmerRow
            key={swimmer.id}
            swimmer={swimmer}
            shared={!own}
            onPress={own ? () => setSheet({ swimmer }) : follow}
          />
        );
      })}
    </Stack>
  );
  const archived = swimmers.filter(isArchived);

  return (
    <Page
      label="Swimmers"
      title="Your swimmers"
      footer={swimmers.length > 0 && <ActionButton icon="plus" label="Add swimmer" onPress={add} />}
    >
      <SyncTrouble />
      <InviteList />
      {swimmers.length === 0 && firstPull && (
        <Spinner label="Looking for swimmers on your account" />
      )}
      {exceeded && <LimitNotice />}
      {swimmers.length === 0 ? (
        <EmptyState
          icon="users"
          title="No swimmers yet"
          body={'Add a swimmer to start timing.\nIt works without a connection.'}
          action={{ label: 'Add swimmer', icon: 'plus', onPress: add }}
        />
      ) : (
        rows(swimmers.filter((swimmer) => !isArchived(swimmer)))
      )}
      {archived.length > 0 && <Labelled label="Archived">{rows(archived)}</Labelled>}
      {sheet && <SwimmerSheet swimmer={sheet.swimmer} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}
