import { eventProblem } from '../events';
import type { Problems } from '../records/fields';
import type { Meet, MeetEvent } from '../records/meet';
import { type Swim, swimSchema } from '../records/swim';
import { skippedTime } from './entryForm';
import { type Call, callTitle } from './programme';
import { dayName, daysAfter, daysFrom, instantAt, wallTime } from './wallClock';

/** What must be saved along with an edited meet, so that its events and results still fit it. */
export interface Amendment {
  entries: MeetEvent[];
  results: Swim[];
  /** How far the events move with the meet. */
  days: number;
  /** By field of the meet. With any, nothing may be saved. */
  problems: Problems;
}

/**
 * A meet that moves as a whole takes its events along. A new zone keeps their times as printed on
 * the heat sheet. A new course refiles their results, since all were swum in the one pool.
 */
export function amendMeet(before: Meet, after: Meet, programme: readonly Call[]): Amendment {
  const firstMoved = daysFrom(before.startDate, after.startDate);
  const days = firstMoved === daysFrom(before.endDate, after.endDate) ? firstMoved : 0;
  const retimed = days !== 0 || before.timeZone !== after.timeZone;
  const amendment: Amendment = { entries: [], results: [], days, problems: {} };
  const { problems } = amendment;

  for (const call of programme) {
    const { entry, result } = call;
    const title = callTitle(call);
    const [startAt, callingRoomAt] = [entry.startAt, entry.callingRoomAt].map((instant) => {
      const { day, clock } = wallTime(instant, before.timeZone);
      const wall = { day: daysAfter(day, days), clock };
      const moved = retimed ? instantAt(wall, after.timeZone) : instant;
      if (!moved) problems[days ? 'startDate' : 'timeZone'] ??= `${title}: ${skippedTime(wall)}`;
      return moved ?? instant;
    }) as [string, string];
    if (retimed) amendment.entries.push({ ...entry, startAt, callingRoomAt });

    const { day } = wallTime(startAt, after.timeZone);
    const stranded = `${title} is on ${dayName(day)}. Move or delete it first.`;
    if (day < after.startDate) problems.startDate ??= stranded;
    if (day > after.endDate) problems.endDate ??= stranded;

    if (before.course === after.course) continue;
    const refiled = result && swimSchema.safeParse({ ...result, course: after.course });
    const misfit =
      eventProblem({ ...entry, course: after.course }) ?? refiled?.error?.issues[0]?.message;
    if (misfit) problems.course ??= `${title}: ${misfit}`;
    if (refiled?.success) amendment.results.push(refiled.data);
  }
  return amendment;
}
