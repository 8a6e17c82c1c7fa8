import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { InfoRow } from '@/components/core/InfoRow';
import { Page } from '@/components/core/Page';
import { RowCard } from '@/components/core/RowCard';
import { DeleteAccountDialog } from '@/components/settings/DeleteAccountDialog';
import { ReminderSheet } from '@/components/settings/ReminderSheet';
import { describeSeasonStart, SeasonSheet } from '@/components/settings/SeasonSheet';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { SubscriptionRow } from '@/components/settings/SubscriptionRow';
import { UNIT_NAMES, UnitsSheet } from '@/components/settings/UnitsSheet';
import { FollowingList } from '@/components/sharing/FollowingList';
import { describeLastSync, describeWaiting } from '@/components/sync/describe';
import { SyncTrouble } from '@/components/sync/SyncTrouble';
import { useAccountState } from '@/store/hooks';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const email = useAccountState((state) => state.account.email);
  const { units, reminderLeadMin, seasonStart } = useAccountState((state) => state.preferences);
  const waiting = useAccountState(describeWaiting);
  const lastSync = useAccountState(describeLastSync);
  const [open, setOpen] = useState<'units' | 'reminder' | 'season' | 'delete'>();
  const close = (): void => setOpen(undefined);
  return (
    <Page label={email} title="Your settings">
      <SyncTrouble />
      <RowCard>
        <InfoRow title="Units" details={[UNIT_NAMES[units]]} onPress={() => setOpen('units')} />
        <InfoRow
          title="Reminder default"
          details={[`${reminderLeadMin} min before the call`]}
          onPress={() => setOpen('reminder')}
        />
        <InfoRow
          title="Season start"
          details={[describeSeasonStart(seasonStart)]}
          onPress={() => setOpen('season')}
        />
        <SubscriptionRow />
        <InfoRow
          title="Sync"
          details={[`${waiting}\n${lastSync}`]}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <InfoRow title="Delete account" tint="slower" onPress={() => setOpen('delete')} />
      </RowCard>
      <FollowingList />
      <SignOutButton />
      {open === 'units' && <UnitsSheet onClose={close} />}
      {open === 'reminder' && <ReminderSheet onClose={close} />}
      {open === 'season' && <SeasonSheet onClose={close} />}
      {open === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Page>
  );
}
