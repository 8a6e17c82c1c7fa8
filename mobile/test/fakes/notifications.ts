/** The phone's notification scheduler, behind the part of expo-notifications that the app uses. */
import { AppState, Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const AndroidNotificationPriority = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const MOST_PENDING = 64;

const fresh = () => ({
  status: 'undetermined',
  /** What the user answers to the prompt; a promise keeps the prompt open. */
  answer: 'granted' as string | Promise<string>,
  prompts: 0,
  pending: new Map(),
  /** Android lists these as pending although a force stop dropped their alarms. */
  disarmed: new Set(),
  delivered: [],
  channels: new Map(),
  /** Runs before each call that changes the schedule, to delay or refuse it. */
  beforeChange: async (_request?) => {},
  handler: undefined,
  lastResponse: null,
  tapListeners: new Set(),
});

export const system = fresh();
export const reset = () => void Object.assign(system, fresh());

export const setNotificationHandler = (handler) => void (system.handler = handler);

export async function setNotificationChannelAsync(id, channel) {
  // Once a channel exists, its importance is the user's.
  if (!system.channels.has(id)) system.channels.set(id, channel);
  return system.channels.get(id);
}

export const getPermissionsAsync = async () => ({
  status: system.status,
  canAskAgain: system.status !== 'denied',
});

export async function requestPermissionsAsync() {
  const possible = Platform.OS === 'ios' || system.channels.size > 0;
  if (system.status === 'undetermined' && possible) {
    system.prompts += 1;
    system.status = await system.answer;
  }
  return getPermissionsAsync();
}

export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];

const soonestFirst = () =>
  [...system.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

export async function scheduleNotificationAsync(request) {
  await system.beforeChange(request);
  if (request.trigger.date <= Date.now()) throw new Error('The trigger is in the past.');
  system.pending.set(request.identifier, request);
  system.disarmed.delete(request.identifier);
  for (const extra of soonestFirst().slice(MOST_PENDING)) system.pending.delete(extra.identifier);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id) {
  await system.beforeChange();
  system.pending.delete(id);
}

export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const dismissAllNotificationsAsync = async () => void (system.delivered = []);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}

/** Delivers what is due by the clock. In front, only the app's handler makes it show or sound. */
export async function deliverDue() {
  for (const request of soonestFirst()) {
    if (request.trigger.date > Date.now() || system.disarmed.has(request.identifier)) continue;
    system.pending.delete(request.identifier);
    if (system.status !== 'granted') continue;
    const behaviour =
      AppState.currentState === 'active'
        ? await system.handler?.handleNotification({ request })
        : { shouldPlaySound: true, shouldShowBanner: true };
    system.delivered.push({
      ...request,
      sounded: Boolean(behaviour?.shouldPlaySound && request.content.sound),
      banner: Boolean(
        behaviour?.shouldShowBanner || (Platform.OS === 'android' && behaviour?.shouldShowList),
      ),
    });
  }
}

export function tapNotification(request) {
  system.lastResponse = { notification: { request } };
  for (const listener of system.tapListeners) listener(system.lastResponse);
}
