import { StackActions, useNavigation } from '@react-navigation/native';
import { BOUNCE_MS } from '@swim/domain/stopwatch/race';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TapZone } from '@/components/watch/TapZone';
import { WatchControls } from '@/components/watch/WatchControls';
import { WatchFace } from '@/components/watch/WatchFace';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRaceClock } from '@/hooks/useRaceClock';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useTaps } from '@/hooks/useTaps';
import { useTrailingRace } from '@/hooks/useTrailingRace';
import { reviewRace } from '@/store/captureFlow';
import { useAccountStore } from '@/store/hooks';
import { captureEnded } from '@/store/slices/capture';
import { palette } from '@/theme';

export function WatchScreen(): ReactElement | null {
  const navigation = useNavigation();
  const store = useAccountStore();
  const insets = useSafeAreaInsets();
  const race = useTrailingRace();
  const [overtime, setOvertime] = useState(false);
  const onOvertime = useCallback(() => setOvertime(true), []);
  const taps = useTaps();
  useRaceClock();
  useStayAwake();

  useLeaveGuard(() => {
    const { race: current, draft } = store.getState().capture;
    if (current && !current.anchor) store.dispatch(captureEnded());
    return current?.anchor !== undefined && !draft;
  });

  // The stopped watch stays up through the bounce, so that a bounce never lands on Review.
  useEffect(() => {
    if (!race?.stoppedBy) return;
    const timer = setTimeout(() => {
      const { race: stopped } = store.getState().capture;
      if (!stopped?.stoppedBy) return;
      store.dispatch(reviewRace(stopped));
      navigation.dispatch(StackActions.replace('Review'));
    }, BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [race, store, navigation]);

  if (!race) return null;
  const leave = (): void => {
    store.dispatch(captureEnded());
    navigation.goBack();
  };
  return (
    <View style={styles.watch}>
      <StatusBar style="light" />
      <TapZone
        label={race.anchor ? `Record split ${race.taps.length + 1}` : 'Start the watch'}
        taps={taps}
        controls={
          <View style={{ paddingBottom: insets.bottom }}>
            <WatchControls race={race} overtime={overtime} onLeave={leave} />
          </View>
        }
      >
        <View style={{ height: insets.top }} />
        <WatchFace race={race} overtime={overtime} onOvertime={onOvertime} />
      </TapZone>
    </View>
  );
}

const styles = StyleSheet.create({ watch: { flex: 1, backgroundColor: palette.feature } });
