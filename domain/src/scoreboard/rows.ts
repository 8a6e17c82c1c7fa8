import type { BoardRow } from '../api/replies';
import { typedWhole } from '../records/fields';
import { formatTime } from '../time/format';
import { type BoardCandidate, matchRows } from './match';

/** A row of a photo as the user edits it. */
export interface TypedRow {
  lane: string;
  name: string;
  time: string;
  swimmerId?: string;
}

export const BLANK_ROW: TypedRow = { lane: '', name: '', time: '' };

/** Recognised rows, ready to edit, and linked where the name is plainly a swimmer's. */
export function typedRowsOf(rows: BoardRow[], swimmers: BoardCandidate[]): TypedRow[] {
  const matches = matchRows(rows, swimmers);
  return rows.map(({ lane, name, timeMs }, index) => ({
    lane: String(lane),
    name,
    time: timeMs === null ? '' : formatTime(timeMs),
    swimmerId: matches[index]?.status === 'linked' ? matches[index].swimmerId : undefined,
  }));
}

/** Nobody swims in two lanes, so linking a swimmer takes them off any other row. */
export function withRowChanged(
  rows: TypedRow[],
  index: number,
  change: Partial<TypedRow>,
): TypedRow[] {
  return rows.map((row, at) => {
    if (at === index) return { ...row, ...change };
    const isTaken = row.swimmerId !== undefined && row.swimmerId === change.swimmerId;
    return isTaken ? { ...row, swimmerId: undefined } : row;
  });
}

/** For each unlinked row, the unlinked swimmer whom its lane or name points to. */
export function suggestionsFor<T extends BoardCandidate>(
  rows: TypedRow[],
  swimmers: T[],
): (T | undefined)[] {
  const open = rows.filter((row) => row.swimmerId === undefined);
  const matches = matchRows(
    open.map(({ lane, name }) => ({ lane: typedWhole(lane) ?? NaN, name, timeMs: null })),
    swimmers.filter(({ id }) => !rows.some((row) => row.swimmerId === id)),
  );
  return rows.map((row) => swimmers.find(({ id }) => id === matches[open.indexOf(row)]?.swimmerId));
}
