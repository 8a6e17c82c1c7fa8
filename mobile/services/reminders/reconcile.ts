import type { ReminderPlan } from '@swim/domain/meets/reminders';

import { notifier } from '@/lib/device/notifications';
import type { ReminderHealth } from '@/store/slices/reminders';

/** iOS drops the fraction of a second from a trigger, and refuses one that is then in the past. */
const TOO_CLOSE_MS = 1000;

/**
 * Makes the phone hold the plan. With `rewrite`, it also sets those that seem to be there: after a
 * force stop, Android still lists the alarms that it dropped. Without permission nothing is added,
 * but what is still right stays, in case permission returns while the app is closed.
 */
export async function reconcile(plan: ReminderPlan, rewrite: boolean): Promise<ReminderHealth> {
  const permission = await notifier.permission();
  const held = await notifier.pending();
  const upcoming = new Map(plan.upcoming.map((reminder) => [reminder.id, reminder]));
  const due = new Set(plan.due.map(({ id }) => id));
  const right = new Set<string>();
  const refusals: string[] = [];
  // One refusal must not cost the other reminders.
  const note = (error: Error): void => void refusals.push(error.message);

  for (const { id, title, body } of held) {
    const wanted = upcoming.get(id);
    if (wanted?.title === title && wanted.body === body) right.add(id);
    else if (!due.has(id)) await notifier.cancel(id).catch(note);
  }
  if (permission !== 'granted') return { permission, failure: refusals[0] };

  const inTime = ({ at }: { at: number }): boolean => at > Date.now() + TOO_CLOSE_MS;
  for (const reminder of plan.upcoming) {
    const needed = rewrite || !right.has(reminder.id);
    if (needed && inTime(reminder)) await notifier.schedule(reminder).catch(note);
  }
  const kept = new Set((await notifier.pending()).map(({ id }) => id));
  const lost = plan.upcoming.find((reminder) => inTime(reminder) && !kept.has(reminder.id));
  const failure = lost && `The reminder for ${lost.title} is not set.`;
  return { permission, failure: [failure, refusals[0]].filter(Boolean).join(' ') || undefined };
}
