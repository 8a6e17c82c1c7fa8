import { eventProblem, type Stroke } from '../events';
import { type Problems, problemsOf, typedWhole } from '../records/fields';
import { type Meet, type MeetEvent, meetEventSchema } from '../records/meet';
import { type ClockReading, DAY_MIN, minuteOfDay, readClock } from './typedClock';
import { dayName, daysAfter, instantAt, MINUTE_MS, type WallTime, wallTime } from './wallClock';

const USUAL_GAP_MIN = 15;
/** A call this close before a start in the small hours belongs to the evening before. */
const LONGEST_OVERNIGHT_GAP_MIN = 180;

/** A meet event as its form holds it. */
export interface TypedEntry {
  id: string;
  swimmerId: string;
  stroke: Stroke;
  distance: number;
  day: string;
  heat: string;
  lane: string;
  start: string;
  /** Undefined while it is left to follow the start. */
  calling?: string;
}

export interface EntryReading {
  start: ClockReading;
  calling: ClockReading;
  /** What the calling-time field shows: the typed text, or the proposal. */
  callingText: string;
  problems: Problems;
  /** Present when there are no problems. */
  entry?: MeetEvent;
}

/** The minutes from call to start of the event that was saved last. */
export function lastGapMin(entries: readonly MeetEvent[]): number {
  const last = [...entries]
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
    .at(-1);
  if (!last) return USUAL_GAP_MIN;
  return Math.round((Date.parse(last.startAt) - Date.parse(last.callingRoomAt)) / MINUTE_MS);
}

export function typedEntryOf(entry: MeetEvent, { timeZone }: Meet): TypedEntry {
  const { id, swimmerId, stroke, distance, heat = '', lane = '' } = entry;
  const { day, clock } = wallTime(entry.startAt, timeZone);
  return { id, swimmerId, stroke, distance, day, heat: `${heat}`, lane: `${lane}`, start: clock };
}

export const isMeetDay = (day: string, meet: Meet): boolean =>
  day >= meet.startDate && day <= meet.endDate;

/** `16–17 Jan`, `30 Jan – 1 Feb` or `16 Jan` */
export function meetDates({ startDate, endDate }: Meet): string {
  const last = dayName(endDate, 'd MMM');
  if (startDate === endDate) return last;
  const oneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return oneMonth
    ? `${dayName(startDate, 'd')}–${last}`
    : `${dayName(startDate, 'd MMM')} – ${last}`;
}

export const skippedTime = ({ day, clock }: WallTime): string =>
  `The clocks go forward on ${dayName(day)}, and skip ${clock}.`;

/**
 * Reads the form in the meet's zone. `gapMin` proposes the calling time. `saved` is the event being
 * edited: a time left as it was keeps its instant, which matters in an hour that the clocks repeat.
 */
export function readEntry(
  typed: TypedEntry,
  meet: Meet,
  gapMin: number,
  saved?: MeetEvent,
): EntryReading {
  const zone = meet.timeZone;
  const instantOf = (wall: WallTime, before?: string): string | undefined => {
    const was = before && wallTime(before, zone);
    return was && was.day === wall.day && was.clock === wall.clock ? before : instantAt(wall, zone);
  };
  const problems: Problems = {};
  const start = readClock(typed.start);
  const startWall = start.clock ? { day: typed.day, clock: start.clock } : undefined;
  const startAt = startWall && instantOf(startWall, saved?.startAt);
  if (!startAt) problems.startAt = startWall ? skippedTime(startWall) : start.problem;

  const proposed = startAt ? Date.parse(startAt) - gapMin * MINUTE_MS : undefined;
  const proposal = proposed === undefined ? undefined : wallTime(proposed, zone).clock;
  let calling: ClockReading = { clock: proposal };
  let callingRoomAt = proposed === undefined ? undefined : new Date(proposed).toISOString();
  if (typed.calling !== undefined) {
    calling = readClock(typed.calling, start.clock);
    const wall = calling.clock && callingWall(typed.day, calling.clock, start.clock);
    callingRoomAt = wall ? instantOf(wall, saved?.callingRoomAt) : undefined;
    if (!callingRoomAt) problems.callingRoomAt = wall ? skippedTime(wall) : calling.problem;
  }

  if (!isMeetDay(typed.day, meet))
    problems.day = `That day is outside the meet, ${meetDates(meet)}.`;
  const impossible = eventProblem({ ...typed, course: meet.course });
  if (impossible) problems.distance = impossible;
  const parsed = meetEventSchema.safeParse({
    ...saved,
    ...typed,
    meetId: meet.id,
    heat: typedWhole(typed.heat),
    lane: typedWhole(typed.lane),
    startAt,
    callingRoomAt,
    updatedAt: meet.updatedAt,
  });
  const all = { ...problemsOf(parsed.error), ...problems };
  // A calling time that only waits for the start has no fault of its own.
  if (!startAt && !problems.callingRoomAt) delete all.callingRoomAt;
  const entry = Object.keys(all).length === 0 ? parsed.data : undefined;
  return { start, calling, callingText: typed.calling ?? proposal ?? '', problems: all, entry };
}

function callingWall(day: string, clock: string, start = clock): WallTime {
  const overnightGap = minuteOfDay(start) + DAY_MIN - minuteOfDay(clock);
  return { day: overnightGap <= LONGEST_OVERNIGHT_GAP_MIN ? daysAfter(day, -1) : day, clock };
}
