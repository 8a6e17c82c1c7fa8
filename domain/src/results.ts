import { differenceInHours } from 'date-fns/differenceInHours';

import { eventKey } from './events';
import { wallTime } from './meets/wallClock';
import type { Meet, MeetEvent } from './records/meet';
import type { Swim } from './records/swim';

type Result = Omit<Swim, 'updatedAt'>;

/** A meet event's result. Should two phones each have saved one, an official time comes first. */
export function resultOf(swims: readonly Swim[], meetEventId: string): Swim | undefined {
  const results = swims.filter((swim) => swim.meetEventId === meetEventId);
  return results.find((swim) => swim.source !== 'stopwatch') ?? results[0];
}

/**
 * `incoming` as the one result of its race, in place of `existing`. When it brings no splits of its
 * own, it takes over those that still fit before its finish.
 */
export function replaceResult<T extends Result>(existing: Swim, incoming: T): T {
  const { id, swamAt, disqualified } = existing;
  const replaced = { ...incoming, id, swamAt, disqualified: incoming.disqualified ?? disqualified };
  if (incoming.splits.length > 1 || incoming.unfinished) return replaced;
  const { distance, totalMs } = incoming;
  const fitting = existing.splits.filter(
    (split) => split.distance < distance && split.cumulativeMs < totalMs,
  );
  if (fitting.length === 0 || eventKey(existing) !== eventKey(incoming)) return replaced;
  return { ...replaced, splits: [...fitting, { distance, cumulativeMs: totalMs }] };
}

/** No meet runs this late or early, so a watch still set to such an entry was only left that way. */
const LEFT_OVER_HOURS = 12;

export function isLeftOver(entry: MeetEvent, swim: Result): boolean {
  const hours = Math.abs(differenceInHours(entry.startAt, swim.swamAt));
  return swim.source === 'stopwatch' && hours >= LEFT_OVER_HOURS;
}

/** The entry that a meet swim belongs to: the same swimmer, event and day, and nearest in time. */
export function matchingEntry(
  swim: Result,
  entries: readonly MeetEvent[],
  meets: readonly Meet[],
): MeetEvent | undefined {
  if (swim.context !== 'meet') return undefined;
  const remoteness = (entry: MeetEvent): number =>
    Math.abs(Date.parse(entry.startAt) - Date.parse(swim.swamAt));
  const fitsMeet = ({ meetId, startAt }: MeetEvent): boolean => {
    const meet = meets.find(({ id }) => id === meetId);
    if (meet?.course !== swim.course) return false;
    return wallTime(startAt, meet.timeZone).day === wallTime(swim.swamAt, meet.timeZone).day;
  };
  return entries
    .filter(
      (entry) =>
        entry.swimmerId === swim.swimmerId &&
        entry.stroke === swim.stroke &&
        entry.distance === swim.distance &&
        fitsMeet(entry),
    )
    .sort((a, b) => remoteness(a) - remoteness(b))[0];
}
