import { randomUUID } from 'node:crypto';

const base = () => ({ id: randomUUID(), updatedAt: new Date().toISOString() });

export const swimmer = (fields = {}) => ({
  kind: 'swimmer',
  baseVersion: 0,
  record: { ...base(), name: 'Mia', birthYear: 2013, category: 'female', ...fields },
});

export const swim = (of, fields = {}) => ({
  kind: 'swim',
  baseVersion: 0,
  record: {
    ...base(),
    swimmerId: of.record.id,
    stroke: 'FR',
    distance: 100,
    course: 'SCM',
    totalMs: 65_320,
    source: 'stopwatch',
    context: 'training',
    swamAt: '2027-01-02T10:00:00.000Z',
    splits:
      'totalMs' in fields
        ? []
        : [15_010, 31_500, 48_400, 65_320].map((cumulativeMs, lap) => ({
            distance: 25 * (lap + 1),
            cumulativeMs,
          })),
    ...fields,
  },
});

export const meet = (fields = {}) => ({
  kind: 'meet',
  baseVersion: 0,
  record: {
    ...base(),
    name: 'County Open',
    startDate: '2027-01-16',
    endDate: '2027-01-17',
    reminderLeadMin: 15,
    course: 'SCM',
    timeZone: 'Europe/London',
    ...fields,
  },
});

export const event = (inMeet, of, fields = {}) => ({
  kind: 'event',
  baseVersion: 0,
  record: {
    ...base(),
    meetId: inMeet.record.id,
    swimmerId: of.record.id,
    stroke: 'FR',
    distance: 100,
    startAt: '2027-01-16T10:20:00.000Z',
    callingRoomAt: '2027-01-16T10:00:00.000Z',
    ...fields,
  },
});

export const goal = (of, fields = {}) => ({
  kind: 'goal',
  baseVersion: 0,
  record: {
    ...base(),
    swimmerId: of.record.id,
    stroke: 'FR',
    distance: 100,
    course: 'SCM',
    targetMs: 63_000,
    dueDate: '2027-06-01',
    ...fields,
  },
});

export const plan = (of) => ({
  kind: 'plan',
  baseVersion: 0,
  record: {
    ...base(),
    swimmerId: of.record.id,
    weekStart: '2027-01-04',
    sessions: [{ day: 0, focus: 'Turns', sets: ['8 x 50'], done: false }],
  },
});

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** The same record, edited on `baseVersion`. */
export const edit = (change, baseVersion, fields = {}) => ({
  ...change,
  baseVersion,
  record: { ...change.record, updatedAt: minutesAgo(0), ...fields },
});

export const remove = ({ kind, record }, baseVersion, at = minutesAgo(0)) => ({
  kind,
  baseVersion,
  record: { id: record.id, updatedAt: at, deletedAt: at },
});

export const idsOf = (...changes) => changes.map(({ record }) => record.id).sort();
