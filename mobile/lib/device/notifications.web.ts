import type { Reminder } from '@swim/domain/meets/reminders';

import type { Notifier } from './notifications.types';

const waiting = new Map<string, Reminder>();
const shown = new Set<Notification>();
const tapListeners = new Set<(entryId: string) => void>();
let supported = typeof Notification !== 'undefined';
let timer: ReturnType<typeof setInterval> | undefined;

function show({ id, entryId, title, body }: Reminder): void {
  try {
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(entryId);
    };
  } catch {
    // Chrome on Android grants the permission and then refuses a page's notifications.
    supported = false;
  }
}

/** Polls the clock, because a long timeout falls behind by as long as the computer slept. */
function showDue(): void {
  for (const reminder of waiting.values()) {
    if (reminder.at > Date.now()) continue;
    waiting.delete(reminder.id);
    show(reminder);
  }
  if (waiting.size > 0) return;
  clearInterval(timer);
  timer = undefined;
}

export const notifier: Notifier = {
  needsOpenPage: true,
  presentInFront: () => undefined,
  async permission() {
    if (!supported) return 'unsupported';
    return Notification.permission === 'default' ? 'askable' : Notification.permission;
  },
  async ask() {
    await Notification.requestPermission();
  },
  pending: async () => [...waiting.values()],
  async schedule(reminder) {
    waiting.set(reminder.id, reminder);
    timer ??= setInterval(showDue, 1000);
  },
  async cancel(id) {
    waiting.delete(id);
  },
  async clear() {
    waiting.clear();
    for (const notification of shown) notification.close();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
