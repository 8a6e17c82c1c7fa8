/** Valid records with plain defaults, to change as a test needs. */
import { randomUUID } from 'node:crypto';

import type { Kinded } from '@swim/domain/records/kinds';
import type { Meet, MeetEvent } from '@swim/domain/records/meet';
import type { Split, Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';

const base = (): { id: string; updatedAt: string } => ({
  id: randomUUID(),
  updatedAt: new Date().toISOString(),
});

export function aSwimmer(fields: Partial<Swimmer> = {}): Kinded<'swimmer'> {
  return {
    kind: 'swimmer',
    record: { ...base(), name: 'Mia', birthYear: 2013, category: 'open', ...fields },
  };
}

/** `splitsEvery(50, 31_000, 65_000)` */
export function splitsEvery(step: number, ...times: number[]): Split[] {
  return times.map((cumulativeMs, index) => ({ distance: (index + 1) * step, cumulativeMs }));
}

export function aSwim(swimmer: Kinded<'swimmer'>, fields: Partial<Swim> = {}): Kinded<'swim'> {
  return {
    kind: 'swim',
    record: {
      ...base(),
      swimmerId: swimmer.record.id,
      stroke: 'FR',
      distance: 100,
      course: 'SCM',
      totalMs: fields.splits?.at(-1)?.cumulativeMs ?? 70_000,
      source: 'manual',
      context: 'meet',
      swamAt: new Date(Date.now() - 3 * 86_400_000).toISOString(),
      splits: [],
      ...fields,
    },
  };
}

export function aMeet(fields: Partial<Meet> = {}): Kinded<'meet'> {
  const day = (offset: number): string =>
    new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);
  return {
    kind: 'meet',
    record: {
      ...base(),
      name: 'Winter Open',
      startDate: day(0),
      endDate: day(1),
      reminderLeadMin: 15,
      course: 'SCM',
      timeZone: 'UTC',
      ...fields,
    },
  };
}

export function anEvent(
  meet: Kinded<'meet'>,
  swimmer: Kinded<'swimmer'>,
  fields: Partial<MeetEvent> = {},
): Kinded<'event'> {
  const callingRoomAt = fields.callingRoomAt ?? new Date(Date.now() + 30 * 60_000).toISOString();
  return {
    kind: 'event',
    record: {
      ...base(),
      meetId: meet.record.id,
      swimmerId: swimmer.record.id,
      stroke: 'FR',
      distance: 100,
      startAt: new Date(Date.parse(callingRoomAt) + 15 * 60_000).toISOString(),
      callingRoomAt,
      ...fields,
    },
  };
}
