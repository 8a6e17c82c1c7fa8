import { type Call, callTitle, heatAndLane, remindAt, stageOf } from './programme';
import { namedClock } from './wallClock';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MOST_REMINDERS = 60;

export interface Reminder {
  id: string;
  entryId: string;
  at: number;
  title: string;
  body: string;
}

export interface ReminderPlan {
  /** What the phone should hold, soonest first. */
  upcoming: Reminder[];
  /** Their time has come, so they are never set again; one still on its way is left to arrive. */
  due: Reminder[];
  /** The calls that wait for a free place, soonest first. */
  beyond: Call[];
}

export function reminderFor(call: Call): Reminder {
  const { entry, meet } = call;
  const at = remindAt(call);
  const calling = `Calling room at ${namedClock(entry.callingRoomAt, meet.timeZone)}`;
  return {
    id: `${entry.id}.${at}`,
    entryId: entry.id,
    at,
    title: callTitle(call),
    body: [calling, heatAndLane(entry)].filter(Boolean).join(' · '),
  };
}

/** Which reminders should exist at `now`: one for each unswum event, its lead before its call. */
export function planReminders(programme: readonly Call[], now: number): ReminderPlan {
  const open = programme
    .filter((call) => stageOf(call, now) !== 'over')
    .sort((a, b) => remindAt(a) - remindAt(b));
  const ahead = open.filter((call) => remindAt(call) > now);
  const upcoming = ahead.slice(0, MOST_REMINDERS).map(reminderFor);
  const beyond = ahead.slice(MOST_REMINDERS);
  const last = upcoming.at(-1);
  if (last && beyond.length > 0) last.body += '. Open the app now to set the later reminders.';
  return { upcoming, due: open.filter((call) => remindAt(call) <= now).map(reminderFor), beyond };
}
