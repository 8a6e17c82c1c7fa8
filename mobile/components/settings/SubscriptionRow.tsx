import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';

import { InfoRow } from '../core/InfoRow';

const PLAN_NAMES = { free: 'Free', trial: 'Pro trial', pro: 'Pro' };

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const tier = useTier();
  const expiresAt = useAccountState((state) => state.account.planExpiresAt);
  const ends = tier !== 'free' && expiresAt && `Ends ${format(expiresAt, 'd MMM yyyy')}`;
  return (
    <InfoRow
      title="Subscription"
      details={[PLAN_NAMES[tier], ends]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
