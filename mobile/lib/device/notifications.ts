import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from './notifications.types';

const CHANNEL = 'calling-room';

/** Android shows no permission prompt before a channel exists, and lets users block it alone. */
async function channelIsOpen(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Calling-room reminders',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const notifier: Notifier = {
  needsOpenPage: false,
  openSettings,
  presentInFront(isTiming) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldPlaySound: true,
        shouldSetBadge: false,
        shouldShowBanner: !isTiming(),
        // Android shows whatever is listed on a high-importance channel as a banner too.
        shouldShowList: !isTiming() || Platform.OS === 'ios',
      }),
    });
  },
  async permission() {
    if (!(await channelIsOpen())) return 'denied';
    // On Android `granted` stays true when notifications are switched off; `status` does not.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },
  async ask() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },
  async schedule({ id, entryId, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { entryId },
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.HIGH,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const entryId = response?.notification.request.content.data?.entryId;
      if (typeof entryId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(entryId);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
