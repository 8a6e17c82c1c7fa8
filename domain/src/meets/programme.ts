import { raceName } from '../events';
import type { Meet, MeetEvent } from '../records/meet';
import type { Swim } from '../records/swim';
import type { Swimmer } from '../records/swimmer';
import { MINUTE_MS, wallTime } from './wallClock';

/** A meet event with all that it refers to. A programme is a list of them in calling order. */
export interface Call {
  entry: MeetEvent;
  meet: Meet;
  swimmer: Swimmer;
  result?: Swim;
}

/** `go` runs from the reminder to the call, and `called` from there until the race is over. */
export type Stage = 'waiting' | 'go' | 'called' | 'over';

/** Heats start late, so a race without a result stays current this long after its printed start. */
const LATE_START_MS = 15 * MINUTE_MS;

export function compareCalls({ entry: a }: Call, { entry: b }: Call): number {
  return (
    Date.parse(a.callingRoomAt) - Date.parse(b.callingRoomAt) ||
    (a.heat ?? 0) - (b.heat ?? 0) ||
    (a.lane ?? 0) - (b.lane ?? 0) ||
    (a.id < b.id ? -1 : 1)
  );
}

export const remindAt = ({ entry, meet }: Pick<Call, 'entry' | 'meet'>): number =>
  Date.parse(entry.callingRoomAt) - meet.reminderLeadMin * MINUTE_MS;

export const dayOf = ({ entry, meet }: Call): string => wallTime(entry.startAt, meet.timeZone).day;

export function stageOf(call: Call, now: number): Stage {
  if (call.result || now >= Date.parse(call.entry.startAt) + LATE_START_MS) return 'over';
  if (now >= Date.parse(call.entry.callingRoomAt)) return 'called';
  return now >= remindAt(call) ? 'go' : 'waiting';
}

/** The race that someone holding the watch wants: the unswum one whose start is nearest to now. */
export function nextRace(programme: readonly Call[], now: number): Call | undefined {
  const remoteness = ({ entry }: Call): number => Math.abs(Date.parse(entry.startAt) - now);
  return programme
    .filter((call) => stageOf(call, now) !== 'over')
    .sort((a, b) => remoteness(a) - remoteness(b))[0];
}

/** `Mia · 200 IM` */
export const callTitle = ({ entry, swimmer }: Call): string =>
  `${swimmer.name} · ${raceName(entry)}`;

/** `Heat 3, lane 4`, either half, or nothing. */
export function heatAndLane({ heat, lane }: MeetEvent): string {
  if (lane === undefined) return heat === undefined ? '' : `Heat ${heat}`;
  return heat === undefined ? `Lane ${lane}` : `Heat ${heat}, lane ${lane}`;
}
