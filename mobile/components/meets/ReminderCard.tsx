import { stageOf } from '@swim/domain/meets/programme';
import { reminderFor } from '@swim/domain/meets/reminders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectCaptureUnderWay } from '@/store/selectors/capture';
import { selectProgramme } from '@/store/selectors/meets';
import { alertDismissed } from '@/store/slices/reminders';
import { measure } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';

interface Props {
  /** Absent where leaving would lose what was typed. */
  onOpen?: (entryId: string) => void;
}

/** A reminder that has come due, over the top of its window. It waits while a swim is timed or reviewed. */
export function ReminderCard({ onOpen }: Props): ReactElement | null {
  const dispatch = useAccountDispatch();
  const { top } = useSafeAreaInsets();
  const calls = useAccountState((state) => {
    const { alerts } = state.reminders;
    if (alerts.length === 0 || selectCaptureUnderWay(state)) return [];
    return selectProgramme(state).filter(
      (call) =>
        alerts.includes(call.entry.id) && ['go', 'called'].includes(stageOf(call, Date.now())),
    );
  }, shallowEqual);

  const [call] = calls;
  if (!call) return null;
  const { entryId, title, body } = reminderFor(call);
  return (
    <View role="alert" testID="reminder-alert" style={[styles.place, { top: top + measure.row }]}>
      <Card look="best">
        <Stack gap={2}>
          <AppText look="label" tint="text">
            {calls.length > 1 ? `Reminder · 1 of ${calls.length}` : 'Reminder'}
          </AppText>
          <AppText look="section">{title}</AppText>
          <AppText>{body}</AppText>
        </Stack>
        <Stack across="centre" gap={8}>
          <ActionButton
            compact
            grow={1}
            look="outline"
            label="Dismiss"
            name="Dismiss reminder"
            onPress={() => dispatch(alertDismissed(entryId))}
          />
          {onOpen && (
            <ActionButton
              compact
              grow={1}
              label="Open"
              name="Open reminder"
              onPress={() => onOpen(entryId)}
            />
          )}
        </Stack>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: measure.row, right: measure.row },
});
