import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { EmptyState } from '@/components/core/EmptyState';
import { GonePage } from '@/components/core/GonePage';
import { Page } from '@/components/core/Page';
import { TextField } from '@/components/core/TextField';
import { ViewerList } from '@/components/sharing/ViewerList';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useBack';
import { useSession } from '@/hooks/useSession';
import { useShares } from '@/hooks/useShares';
import { useTier } from '@/hooks/useTier';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectRecord } from '@/store/selectors/records';

export function ShareSwimmerScreen({ route }: RouteProps<'ShareSwimmer'>): ReactElement {
  const { swimmerId } = route.params;
  const navigation = useNavigation();
  const back = useBack();
  const { syncNow } = useSession();
  const { invite } = useShares();
  const free = useTier() === 'free';
  const swimmer = useAccountState((state) => selectRecord(state, 'swimmer', swimmerId));
  const [email, setEmail] = useState('');
  const send = useAttempt(async () => {
    await invite(swimmerId, email);
    setEmail('');
  });
  // Who has accepted should be current. Offline, the last known list stands.
  useEffect(() => void syncNow().catch(() => undefined), [syncNow]);

  if (!swimmer) return <GonePage label="Share swimmer" what="swimmer" />;
  return (
    <Page
      label={swimmer.name}
      title="Share swimmer"
      leave={back}
      footer={
        !free && (
          <ActionButton icon="send" label="Send invite" busy={send.busy} onPress={send.run} />
        )
      }
    >
      {free ? (
        <EmptyState
          icon="lock"
          title="Sharing is part of Pro"
          body="Family and coaches can follow times and meets from their own phones, for free."
          action={{ label: 'See Pro', onPress: () => navigation.navigate('Paywall') }}
        />
      ) : (
        <>
          <AppText tint="quiet">
            They sign in with this address and accept. They see this swimmer’s times and meets, and
            cannot change them.
          </AppText>
          <TextField
            label="E-mail"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            placeholder="name@example.com"
            value={email}
            problem={send.problem}
            onChangeText={setEmail}
            onSubmitEditing={send.run}
          />
        </>
      )}
      <ViewerList swimmerId={swimmerId} />
    </Page>
  );
}
