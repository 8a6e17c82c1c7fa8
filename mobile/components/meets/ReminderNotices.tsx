import { planReminders } from '@swim/domain/meets/reminders';
import { dayName, wallTime } from '@swim/domain/meets/wallClock';
import type { ReactElement } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { notifier } from '@/lib/device/notifications';
import { phoneZone } from '@/lib/device/timeZone';
import { countOf } from '@/lib/wording';
import { askForPermission } from '@/services/reminders/permission';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectProgramme } from '@/store/selectors/meets';
import { checkWanted } from '@/store/slices/reminders';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';

const WHEN_OFF = notifier.needsOpenPage
  ? 'You get only the alert in this page. Allow notifications in the browser’s settings for this site.'
  : 'This phone will not remind you of the calling room. Allow notifications in its settings.';

/** Everything that stands between a planned reminder and the user. */
export function ReminderNotices({ now }: { now: number }): ReactElement {
  const dispatch = useAccountDispatch();
  const { permission, failure, asked } = useAccountState((state) => state.reminders);
  const { upcoming, beyond } = planReminders(useAccountState(selectProgramme), now);
  const settings = useAttempt(() => notifier.openSettings?.());
  const off =
    permission === 'denied' || (permission === 'askable' && (asked || upcoming.length > 0));
  const last = upcoming.at(-1);
  const reach = last && beyond.length > 0 && wallTime(last.at, phoneZone());
  return (
    <>
      {off && (
        <Notice
          urgent
          icon="bell-off"
          title="Reminders are off"
          body={settings.problem ?? WHEN_OFF}
        >
          {permission === 'askable' && (
            <ActionButton
              compact
              label="Allow reminders"
              onPress={() => void dispatch(askForPermission())}
            />
          )}
          {notifier.openSettings && (
            <ActionButton compact look="outline" label="Open settings" onPress={settings.run} />
          )}
        </Notice>
      )}
      {permission === 'unsupported' && last && (
        <Notice
          icon="bell-off"
          title="This browser shows no notifications"
          body="You get only the alert in this page, so keep it in view."
        />
      )}
      {failure !== undefined && (
        <Notice
          urgent
          title="Reminders could not be set"
          body={`${failure} Watch the times below.`}
        >
          <ActionButton compact label="Try again" onPress={() => dispatch(checkWanted())} />
        </Notice>
      )}
      {reach && permission === 'granted' && (
        <Notice
          icon="bell"
          title={`Reminders reach to ${dayName(reach.day)} ${reach.clock}`}
          body={`A phone holds only ${upcoming.length}. Open the app before then to set the ${countOf(beyond.length, 'later one')}.`}
        />
      )}
    </>
  );
}
