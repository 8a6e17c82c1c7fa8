import { callTitle, dayOf, heatAndLane, nextRace, stageOf } from '@swim/domain/meets/programme';
import { dayName, namedClock, wallTime } from '@swim/domain/meets/wallClock';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useCaptureLinks } from '@/hooks/useCaptureLinks';
import { useMinute } from '@/hooks/useMinute';
import { useAccountState } from '@/store/hooks';
import { selectSquadProgramme } from '@/store/selectors/meets';
import { palette } from '@/theme';

import { AppText } from '../core/AppText';
import { Icon } from '../core/Icon';
import { RowCard } from '../core/RowCard';
import { Stack } from '../core/Stack';

/** The squad's next race; a tap prefills the watch with it. Draws nothing when there is none. */
export function UpNextCard(): ReactElement | null {
  const now = useMinute();
  const call = nextRace(useAccountState(selectSquadProgramme), now);
  const silent = useAccountState(
    ({ reminders: { failure, permission = 'granted' } }) => !!failure || permission !== 'granted',
  );
  const chosen = useAccountState((state) => state.capture.setup.meetEventId === call?.entry.id);
  const { timeEntry } = useCaptureLinks();
  if (!call) return null;

  const { entry, meet } = call;
  const stage = stageOf(call, now);
  const today = dayOf(call) === wallTime(now, meet.timeZone).day;
  const start = `${today ? '' : `${dayName(dayOf(call))} `}${namedClock(entry.startAt, meet.timeZone)}`;
  const calling = `Calling room at ${wallTime(entry.callingRoomAt, meet.timeZone).clock}`;
  return (
    <RowCard>
      <Pressable
        role="button"
        testID="up-next"
        onPress={() => timeEntry(entry, meet)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Stack grow={1} gap={2}>
          <AppText look="label">{`Up next · ${start}`}</AppText>
          <AppText look="strong">
            {[callTitle(call), heatAndLane(entry)].filter(Boolean).join(' · ')}
          </AppText>
          {stage === 'go' && <AppText look="small">{`Go now · ${calling}`}</AppText>}
          {stage === 'waiting' && silent && (
            <AppText look="small" tint="slower">
              {`${calling}. Its reminder may not come: see Meets.`}
            </AppText>
          )}
        </Stack>
        <Icon name={chosen ? 'check-circle' : 'arrow-right'} size={18} />
      </Pressable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  pressed: { backgroundColor: palette.inset },
});
