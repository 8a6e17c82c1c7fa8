import { countdownTo, liveCall } from '@swim/domain/meets/live';
import { type Call, callTitle, heatAndLane, remindAt, stageOf } from '@swim/domain/meets/programme';
import { namedClock } from '@swim/domain/meets/wallClock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaptureLinks } from '@/hooks/useCaptureLinks';
import { useAccountState } from '@/store/hooks';
import { selectSquad } from '@/store/selectors/swimmers';
import { palette, radius } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';

interface Props {
  programme: Call[];
  now: number;
}

/** Counts down to the next call, and once that swimmer is called, to the start. */
export function LiveCard({ programme, now }: Props): ReactElement | null {
  const squad = useAccountState(selectSquad);
  const { timeEntry } = useCaptureLinks();
  const live = liveCall(programme, now);
  if (!live) return null;

  const { call, following } = live;
  const { entry, meet } = call;
  const clock = (instant: string | number): string => namedClock(instant, meet.timeZone);
  const stage = stageOf(call, now);
  const called = stage === 'called';
  const countdown = countdownTo(called ? entry.startAt : entry.callingRoomAt, now);
  const heading = called ? `Called · starts${countdown === 'Now' ? '' : ' in'}` : 'Calling room in';
  const detail = called ? `Starts ${clock(entry.startAt)}` : `Reminder at ${clock(remindAt(call))}`;
  return (
    <Card look="feature" testID="live-card" style={styles.card}>
      <Stack across="spread" gap={4} style={styles.wrapping}>
        <Stack across="centre" gap={8}>
          <View style={styles.dot} />
          <AppText look="label" tint="quietOnFeature">
            {heading}
          </AppText>
        </Stack>
        <AppText look="label" tint="quietOnFeature">
          {heatAndLane(entry)}
        </AppText>
      </Stack>
      <AppText look="hugeFigure" tint="onFeature">
        {countdown}
      </AppText>
      <Stack across="spread">
        <Stack grow={1} gap={2}>
          <AppText look="card" tint="onFeature">
            {callTitle(call)}
          </AppText>
          <AppText look="detail" tint={stage === 'go' ? 'best' : 'quietOnFeature'}>
            {stage === 'go' ? `Go now · call at ${clock(entry.callingRoomAt)}` : detail}
          </AppText>
        </Stack>
        {squad.includes(call.swimmer) && (
          <ActionButton
            compact
            look="mainOnDark"
            label="Time it"
            onPress={() => timeEntry(entry, meet)}
          />
        )}
      </Stack>
      {following && (
        <AppText look="detail" tint="best" style={styles.following}>
          {`Next call in ${countdownTo(following.entry.callingRoomAt, now)} · ${callTitle(following)}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.best },
  following: {
    marginTop: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: palette.lineOnFeature,
  },
});
