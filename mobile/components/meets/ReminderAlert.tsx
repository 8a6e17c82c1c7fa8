import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useMeetLinks } from '@/hooks/useMeetLinks';
import { notifier } from '@/lib/device/notifications';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectCaptureUnderWay } from '@/store/selectors/capture';
import { alertDismissed, alertRaised } from '@/store/slices/reminders';

import { ReminderCard } from './ReminderCard';

const TIMING_ROUTES = ['Watch', 'Review'];
/** Leaving these would lose what was typed. */
const TYPING_ROUTES = ['ManualEntry', 'ScoreboardImport'];

/**
 * Announces reminders that come due while the app is open, and follows tapped notifications. Both
 * wait as an alert for as long as the watch or Review is up. `route` is the screen in front.
 */
export function ReminderAlert({ route }: { route: string }): ReactElement | null {
  const dispatch = useAccountDispatch();
  const { openEntry } = useMeetLinks();
  const timing = useAccountState(selectCaptureUnderWay) || TIMING_ROUTES.includes(route);
  const typing = TYPING_ROUTES.includes(route);

  const follow = (entryId: string): void => {
    dispatch(alertDismissed(entryId));
    openEntry(entryId);
  };
  const onTap = useEffectEvent((entryId: string) => {
    if (timing || typing) dispatch(alertRaised(entryId));
    else follow(entryId);
  });
  useEffect(() => notifier.onTap((entryId) => onTap(entryId)), []);

  return timing ? null : <ReminderCard onOpen={typing ? undefined : follow} />;
}
