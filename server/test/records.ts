/** The records of `test/records.ts` as changes to push, and the edits and deletes of them. */
import { randomUUID } from 'node:crypto';

import type { Tombstone } from '@swim/domain/api/sync';
import type { Kind, Kinded, RecordOf } from '@swim/domain/records/kinds';

import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../../test/records';

export type Change<K extends Kind = Kind> = Kinded<K> & { baseVersion: number };
type Fields<K extends Kind> = Partial<RecordOf[K]>;

const asNew = <T>(kinded: T): T & { baseVersion: number } => ({ ...kinded, baseVersion: 0 });

export const minutesAgo = (minutes: number): string =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const childOf = (of: Kinded<'swimmer'>): Record<'id' | 'updatedAt' | 'swimmerId', string> => ({
  id: randomUUID(),
  updatedAt: minutesAgo(0),
  swimmerId: of.record.id,
});

export const swimmer = (fields: Fields<'swimmer'> = {}): Change<'swimmer'> =>
  asNew(aSwimmer({ category: 'female', ...fields }));

export const swim = (of: Kinded<'swimmer'>, fields: Fields<'swim'> = {}): Change<'swim'> =>
  asNew(
    aSwim(of, {
      totalMs: 65_320,
      source: 'stopwatch',
      context: 'training',
      swamAt: '2027-01-02T10:00:00.000Z',
      splits: 'totalMs' in fields ? [] : splitsEvery(25, 15_010, 31_500, 48_400, 65_320),
      ...fields,
    }),
  );

export const meet = (fields: Fields<'meet'> = {}): Change<'meet'> =>
  asNew(
    aMeet({
      name: 'County Open',
      startDate: '2027-01-16',
      endDate: '2027-01-17',
      timeZone: 'Europe/London',
      ...fields,
    }),
  );

export const event = (
  inMeet: Kinded<'meet'>,
  of: Kinded<'swimmer'>,
  fields: Fields<'event'> = {},
): Change<'event'> =>
  asNew(anEvent(inMeet, of, { callingRoomAt: '2027-01-16T10:00:00.000Z', ...fields }));

export const goal = (of: Kinded<'swimmer'>, fields: Fields<'goal'> = {}): Change<'goal'> => ({
  kind: 'goal',
  baseVersion: 0,
  record: {
    ...childOf(of),
    stroke: 'FR',
    distance: 100,
    course: 'SCM',
    targetMs: 63_000,
    dueDate: '2027-06-01',
    ...fields,
  },
});

export const plan = (of: Kinded<'swimmer'>): Change<'plan'> => ({
  kind: 'plan',
  baseVersion: 0,
  record: {
    ...childOf(of),
    weekStart: '2027-01-04',
    sessions: [{ day: 0, focus: 'Turns', sets: ['8 x 50'], done: false }],
  },
});

/** The same record, edited on `baseVersion`. */
export const edit = <C extends Change>(change: C, baseVersion: number, fields = {}): C => ({
  ...change,
  baseVersion,
  record: { ...change.record, updatedAt: minutesAgo(0), ...fields },
});

export const remove = (
  { kind, record }: Change,
  baseVersion: number,
  at = minutesAgo(0),
): { kind: Kind; baseVersion: number; record: Tombstone } => ({
  kind,
  baseVersion,
  record: { id: record.id, updatedAt: at, deletedAt: at },
});

export const idsOf = (...changes: Change[]): string[] =>
  changes.map(({ record }) => record.id).sort();
