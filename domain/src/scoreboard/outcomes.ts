import { isSameDay } from 'date-fns/isSameDay';

import { eventKey, type SwimEvent } from '../events';
import { typedWhole } from '../records/fields';
import { type Meet, type MeetEvent, meetEventSchema } from '../records/meet';
import type { Swim } from '../records/swim';
import { matchingEntry, replaceResult, resultOf } from '../results';
import { readFinalTime } from '../time/parse';
import type { TypedRow } from './rows';

/** A heat sheet's times are seed times, so only its lanes are taken. */
export type SheetKind = 'results' | 'heatSheet';

/** The race that a photo shows: that of the event from which the import was opened. */
export interface PhotographedRace {
  meet: Meet;
  opened: MeetEvent;
  entries: readonly MeetEvent[];
}

type ImportedSwim = Omit<Swim, 'updatedAt'>;

/** What Confirm does with a linked row. */
export type RowOutcome =
  | { does: 'saveSwim'; swim: ImportedSwim; replaces?: Swim }
  | { does: 'setLane'; entry: MeetEvent }
  | { does: 'nothing' }
  | { does: 'refuse'; problem: string };

/** Nobody races one event twice within this; heats and finals are hours apart. */
const SAME_RACE_MS = 60 * 60_000;

export function eventOfRace({ meet, opened }: PhotographedRace): SwimEvent {
  return { stroke: opened.stroke, distance: opened.distance, course: meet.course };
}

function swimIn(race: PhotographedRace, swimmerId: string): ImportedSwim {
  return {
    ...eventOfRace(race),
    id: '',
    swimmerId,
    totalMs: 0,
    splits: [],
    source: 'ocr',
    context: 'meet',
    swamAt: race.opened.startAt,
  };
}

/** A swimmer's own entry in the race. Of heats and a final, it is the one nearer in time. */
export function entryIn(race: PhotographedRace, swimmerId: string): MeetEvent | undefined {
  if (swimmerId === race.opened.swimmerId) return race.opened;
  return matchingEntry(swimIn(race, swimmerId), race.entries, [race.meet]);
}

export function laneOutcome(row: TypedRow, swimmerId: string, race: PhotographedRace): RowOutcome {
  const entry = entryIn(race, swimmerId);
  if (!entry) return { does: 'nothing' };
  const { data, error } = meetEventSchema.shape.lane.safeParse(typedWhole(row.lane));
  if (data === undefined) {
    return { does: 'refuse', problem: error?.issues[0]?.message ?? 'Enter the lane.' };
  }
  return { does: 'setLane', entry: { ...entry, lane: data } };
}

/** The same race saved earlier without an event, by hand or from another photo. */
function looseResult(swims: readonly Swim[], incoming: ImportedSwim): Swim | undefined {
  return swims.find(
    (swim) =>
      swim.context === 'meet' &&
      swim.meetEventId === undefined &&
      eventKey(swim) === eventKey(incoming) &&
      (Math.abs(Date.parse(swim.swamAt) - Date.parse(incoming.swamAt)) <= SAME_RACE_MS ||
        (swim.totalMs === incoming.totalMs && isSameDay(swim.swamAt, incoming.swamAt))),
  );
}

interface Importing {
  /** The linked swimmer's swims. */
  swims: readonly Swim[];
  /** Epoch milliseconds. */
  now: number;
  /** For the swim, unless it replaces one. */
  id: string;
}

export function resultOutcome(
  row: TypedRow,
  swimmerId: string,
  race: PhotographedRace,
  { swims, now, id }: Importing,
): RowOutcome {
  const { ms: totalMs, problem } = readFinalTime(row.time, race.meet.course);
  if (totalMs === undefined) return { does: 'refuse', problem };
  const entry = entryIn(race, swimmerId);
  // A meet can run ahead of its timetable, and a swim is never in the future.
  const swamAt = new Date(Math.min(Date.parse((entry ?? race.opened).startAt), now)).toISOString();
  const swim = { ...swimIn(race, swimmerId), id, totalMs, swamAt, meetEventId: entry?.id };
  const replaces = (entry && resultOf(swims, entry.id)) ?? looseResult(swims, swim);
  return { does: 'saveSwim', swim: replaces ? replaceResult(replaces, swim) : swim, replaces };
}
