import type { MeetEvent } from '../records/meet';
import { isMeetDay } from './entryForm';
import { type Call, callTitle, dayOf } from './programme';
import { minutesAfter, wallTime } from './wallClock';

export const unswumOn = (programme: readonly Call[], day: string): Call[] =>
  programme.filter((call) => !call.result && dayOf(call) === day);

/** The events moved by `minutes`. Throws when that would take one out of its meet. */
export function shifted(calls: readonly Call[], minutes: number): MeetEvent[] {
  return calls.map((call) => {
    const { entry, meet } = call;
    const startAt = minutesAfter(entry.startAt, minutes);
    if (!isMeetDay(wallTime(startAt, meet.timeZone).day, meet)) {
      throw new Error(`That would move ${callTitle(call)} outside the meet’s days.`);
    }
    return { ...entry, startAt, callingRoomAt: minutesAfter(entry.callingRoomAt, minutes) };
  });
}

/** The events of a shift that it is still right to move back: unswum, and not retimed since. */
export function stillShifted(programme: readonly Call[], moved: readonly MeetEvent[]): Call[] {
  const byId = new Map(moved.map((entry) => [entry.id, entry]));
  return programme.filter(({ entry, result }) => {
    const left = byId.get(entry.id);
    return !result && left?.startAt === entry.startAt && left.callingRoomAt === entry.callingRoomAt;
  });
}
