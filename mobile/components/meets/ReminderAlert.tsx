import { stageOf } from '@swim/domain/meets/programme';
import { reminderFor } from '@swim/domain/meets/reminders';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { useMeetLinks } from '@/hooks/useMeetLinks';
import { notifier } from '@/lib/device/notifications';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectCaptureUnderWay } from '@/store/selectors/capture';
import { selectProgramme } from '@/store/selectors/meets';
import { alertDismissed, alertRaised } from '@/store/slices/reminders';
import { measure } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';

const TIMING_ROUTES = ['Watch', 'Review'];
/** Leaving these would lose what was typed. */
const TYPING_ROUTES = ['ManualEntry', 'ScoreboardImport'];

/**
 * Announces reminders that come due while the app is open, and follows tapped notifications. Both
 * wait as an alert for as long as the watch or Review is up. `route` is the screen in front.
 */
export function ReminderAlert({ route }: { route: string }): ReactElement | null {
  const dispatch = useAccountDispatch();
  const { top } = useSafeAreaInsets();
  const { openEntry } = useMeetLinks();
  const timing = useAccountState(selectCaptureUnderWay) || TIMING_ROUTES.includes(route);
  const typing = TYPING_ROUTES.includes(route);
  const calls = useAccountState((state) => {
    const { alerts } = state.reminders;
    if (alerts.length === 0) return [];
    return selectProgramme(state).filter(
      (call) =>
        alerts.includes(call.entry.id) && ['go', 'called'].includes(stageOf(call, Date.now())),
    );
  }, shallowEqual);

  const follow = (entryId: string): void => {
    dispatch(alertDismissed(entryId));
    openEntry(entryId);
  };
  const onTap = useEffectEvent((entryId: string) => {
    if (timing || typing) dispatch(alertRaised(entryId));
    else follow(entryId);
  });
  useEffect(() => notifier.onTap((entryId) => onTap(entryId)), []);

  const [call] = calls;
  if (!call || timing) return null;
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
          {!typing && (
            <ActionButton
              compact
              grow={1}
              label="Open"
              name="Open reminder"
              onPress={() => follow(entryId)}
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
