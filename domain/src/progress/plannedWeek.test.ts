import { expect, it } from 'vitest';

import { idField } from '../records/fields';
import { mondayOf, plannedWeek } from './plannedWeek';

const session = (day, focus, done = false) => ({ day, focus, sets: [], done });
const week = { weekStart: '2027-01-04', sessions: [session(0, 'new'), session(2, 'new')] };

it('counts Sunday night to the week before', () => {
  expect(mondayOf(new Date(2027, 0, 10, 23, 59).getTime())).toBe('2027-01-04');
  expect(mondayOf(new Date(2027, 0, 11, 0, 0).getTime())).toBe('2027-01-11');
});

it('gives one valid id to each swimmer and week, on any phone', () => {
  const idOf = (swimmerId, weekStart = week.weekStart) =>
    idField.parse(plannedWeek(swimmerId, { ...week, weekStart }, undefined).id);
  const ids = [
    idOf('swimmer-1'),
    idOf('swimmer-1'),
    idOf('swimmer-1', '2027-01-11'),
    idOf('x'.repeat(64)),
  ];
  expect(new Set(ids).size).toBe(3);
});

it('keeps the sessions that are done and replaces the rest', () => {
  const before = { id: 'earlier-plan', sessions: [session(2, 'old', true), session(4, 'old')] };
  expect(plannedWeek('swimmer-1', week, before)).toMatchObject({
    id: 'earlier-plan',
    sessions: [session(0, 'new'), session(2, 'old', true)],
  });
});
