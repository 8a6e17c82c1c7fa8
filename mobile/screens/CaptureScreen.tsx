import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { JustSaved } from '@/components/capture/JustSaved';
import { SetupFields } from '@/components/capture/SetupFields';
import { StorageNotice } from '@/components/capture/StorageNotice';
import { TapTiles } from '@/components/capture/TapTiles';
import { ActionButton } from '@/components/core/ActionButton';
import { EmptyState } from '@/components/core/EmptyState';
import { Page } from '@/components/core/Page';
import { Stack } from '@/components/core/Stack';
import { UpNextCard } from '@/components/meets/UpNextCard';
import { LimitNotice } from '@/components/swimmers/LimitNotice';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { useArm } from '@/hooks/useArm';
import { useSwimmerLimit } from '@/hooks/useSwimmerLimit';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectSetup } from '@/store/selectors/capture';
import { selectRecord } from '@/store/selectors/records';

export function CaptureScreen({ route }: RouteProps<'Capture'>): ReactElement {
  const navigation = useNavigation();
  const arm = useArm();
  const { exceeded } = useSwimmerLimit();
  const setup = useAccountState((state) => (exceeded ? undefined : selectSetup(state)));
  const saved = useAccountState((state) => selectRecord(state, 'swim', route.params?.savedSwimId));
  const scroll = useRef<ScrollView>(null);

  const dismissSaved = useCallback(
    () => navigation.dispatch(CommonActions.setParams({ savedSwimId: undefined })),
    [navigation],
  );
  const showingSaved = saved !== undefined;
  useEffect(() => {
    if (!showingSaved) return;
    scroll.current?.scrollTo({ y: 0, animated: false });
    return navigation.addListener('blur', dismissSaved);
  }, [showingSaved, navigation, dismissSaved]);

  return (
    <Page
      label="Capture"
      title="Who’s swimming?"
      scrollRef={scroll}
      footer={
        setup && (
          <Stack across="top" gap={8}>
            <ActionButton
              look="outline"
              grow={2}
              label="Enter time"
              onPress={() => navigation.navigate('ManualEntry')}
            />
            <ActionButton grow={3} icon="watch" label="Ready to time" onPress={() => arm(setup)} />
          </Stack>
        )
      }
    >
      <StorageNotice />
      {saved && <JustSaved swim={saved} setup={setup} onDone={dismissSaved} />}
      <SyncNotice />
      {exceeded ? <LimitNotice withLink /> : <UpNextCard />}
      {setup && (
        <SetupFields setup={setup}>
          <TapTiles setup={setup} />
        </SetupFields>
      )}
      {!setup && !exceeded && (
        <EmptyState
          icon="watch"
          title="No one to time yet"
          body="You can time the swimmers that you add yourself."
          action={{
            label: 'Go to your swimmers',
            onPress: () => navigation.navigate('Tabs', { screen: 'Swimmers' }),
          }}
        />
      )}
    </Page>
  );
}
