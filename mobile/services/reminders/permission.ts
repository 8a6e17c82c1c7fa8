import { notifier } from '@/lib/device/notifications';
import { checkWanted, permissionAsked } from '@/store/slices/reminders';
import type { Thunk } from '@/store/types';

/** Shows the system's prompt. However it ends, the service then reads the answer from the phone. */
export const askForPermission = (): Thunk<Promise<void>> => async (dispatch) => {
  dispatch(permissionAsked());
  await notifier.ask().catch(() => undefined);
  dispatch(checkWanted());
};

/** For a saved event: asks at most once a launch, and nothing waits for the answer. */
export const askForPermissionOnce = (): Thunk => (dispatch, getState) => {
  const { permission, asked } = getState().reminders;
  if (permission === 'askable' && !asked) void dispatch(askForPermission());
};
