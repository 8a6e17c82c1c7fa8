import type { RecordRow } from '../db/schema';
import { eventsOfMeet, type Rows } from './rows';

interface Notice {
  swimmerId: string;
  recordId: string;
}

type Concern = [swimmerId: string | null | undefined, recordId: string | null | undefined];

function concernsOf(row: RecordRow, before: RecordRow | undefined, rows: Rows): Concern[] {
  if (row.kind === 'plan') return [];
  if (row.kind === 'meet') {
    return eventsOfMeet(rows, row.id).map((event) => [event.swimmerId, row.id]);
  }
  const moved = before?.swimmerId !== row.swimmerId;
  const concerns: Concern[] = moved ? [[before?.swimmerId, row.id]] : [];
  if (moved || before?.meetId !== row.meetId || !before.body !== !row.body) {
    concerns.push([before?.swimmerId, before?.meetId], [row.swimmerId, row.meetId]);
  }
  return concerns;
}

/**
 * Viewers follow the records of a swimmer. Two things that they must hear of are not among those:
 * a record that has left the swimmer, and a meet that was edited or gained or lost an entry.
 */
export function noticesOf(edited: RecordRow[], before: Rows, rows: Rows): Notice[] {
  const notices = new Map<string, Notice>();
  for (const row of edited) {
    for (const [swimmerId, recordId] of concernsOf(row, before.get(row.id), rows)) {
      if (swimmerId && recordId) notices.set(`${swimmerId} ${recordId}`, { swimmerId, recordId });
    }
  }
  return [...notices.values()];
}
