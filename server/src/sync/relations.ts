import type { ChangeResult } from '@swim/domain/api/sync';
import { eventProblem, raceName } from '@swim/domain/events';
import type { Kind, Kinded, RecordOf } from '@swim/domain/records/kinds';

import type { RecordRow } from '../db/schema';
import { eventsOfMeet, living, type Rows } from './rows';

/** A batch's records by id. */
export type Pushed = Map<string, Pick<RecordRow, 'kind' | 'body'>>;

type Objection = Pick<ChangeResult, 'message' | 'reason'>;

function objectionToEvent(event: RecordOf['event'], rows: Rows): Objection | undefined {
  const meet = living('meet', rows.get(event.meetId));
  if (!meet) return { reason: 'meet_gone', message: 'Its meet was deleted, or never arrived.' };
  const problem = eventProblem({ ...event, course: meet.course });
  return problem ? { message: `distance: ${problem}` } : undefined;
}

function objectionToMeet(
  meet: RecordOf['meet'],
  rows: Rows,
  pushed: Pushed,
): Objection | undefined {
  for (const stored of eventsOfMeet(rows, meet.id)) {
    const event = pushed.has(stored.id) ? living('event', pushed.get(stored.id)) : stored;
    if (event?.meetId !== meet.id) continue;
    const problem = eventProblem({ ...event, course: meet.course });
    if (problem) return { message: `course: The meet has a ${raceName(event)}. ${problem}` };
  }
  return undefined;
}

/** Why a record, sound in itself, does not fit among the others. */
export function objectionTo(
  { kind, record }: Kinded,
  rows: Rows,
  pushed: Pushed,
): Objection | undefined {
  if (kind === 'swimmer') return undefined;
  if (kind === 'meet') return objectionToMeet(record, rows, pushed);
  if (!living('swimmer', rows.get(record.swimmerId))) {
    return { reason: 'swimmer_gone', message: 'Its swimmer was deleted, or never arrived.' };
  }
  return kind === 'event' ? objectionToEvent(record, rows) : undefined;
}

/** A swim outlives its event. */
export function withoutGoneEvent(body: RecordOf[Kind], rows: Rows): RecordOf[Kind] {
  if (!('meetEventId' in body) || !body.meetEventId) return body;
  return living('event', rows.get(body.meetEventId)) ? body : { ...body, meetEventId: undefined };
}

export function parentsOf(
  kind: Kind,
  body: RecordOf[Kind],
): Pick<RecordRow, 'swimmerId' | 'meetId'> {
  if (kind === 'swimmer') return { swimmerId: body.id, meetId: null };
  return {
    swimmerId: 'swimmerId' in body ? body.swimmerId : null,
    meetId: 'meetId' in body ? body.meetId : null,
  };
}

export function hasDeletedParent({ swimmerId, meetId }: RecordRow, rows: Rows): boolean {
  return [swimmerId, meetId].some((id) => id && rows.get(id)?.deletedAt);
}
