import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBack } from '@/hooks/useBack';

import { EmptyState } from '../core/EmptyState';
import { Page } from '../core/Page';

/** What a Pro screen shows on Free, as when the plan lapses while it is open. */
export function ProOnly({ label }: { label: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Page label={label} leave={useBack()}>
      <EmptyState
        icon="lock"
        title="This needs Pro"
        body="Everything you saved is kept, and is here again with Pro."
        action={{ label: 'See Pro', onPress: () => navigation.navigate('Paywall') }}
      />
    </Page>
  );
}
