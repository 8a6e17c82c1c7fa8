import { expect, test } from 'vitest';

import { aMeet } from '../../../test/records';
import { lastGapMin, readEntry, typedEntryOf } from './entryForm';
import { readClock } from './typedClock';

test.each([
  [
    '09:35',
    ['935', '0935', '9:35', '9.35', '9,35', '9 35', '9h35', ' 9:35 AM ', '935a', '９：３５'],
  ],
  ['14:05', ['14:05', '1405', '2:05 pm', '2.05PM', '2:05 p.m.', '205', '2:05', '14:05 pm']],
  ['02:05', ['02:05', '2:05 am']],
  ['12:00', ['12', '1200', '12 pm']],
  ['00:10', ['0:10', '12:10 am', '0010']],
])('%s as people type it', (clock, spellings) => {
  expect(spellings.map((text) => readClock(text).clock)).toEqual(spellings.map(() => clock));
});

test.each([
  ['', 'Enter a time'],
  ['9:5', 'Write the time like'],
  ['9:35:00:1', 'Write the time like'],
  ['-935', 'Write the time like'],
  ['24:00', 'The hour'],
  ['93', 'The hour'],
  ['975', 'The minutes'],
  ['14:05 am', 'is not am'],
])('"%s" is refused', (text, problem) => {
  expect(readClock(text)).toEqual({ problem: expect.stringContaining(problem) });
});

const meet = aMeet({
  startDate: '2027-03-13',
  endDate: '2027-11-07',
  timeZone: 'America/New_York',
}).record;
const TYPED = {
  id: 'an-event',
  swimmerId: 'a-swimmer',
  stroke: 'FR',
  distance: 100,
  heat: '',
  lane: '',
  day: '2027-03-14',
  start: '935',
} as const;
const read = (fields = {}) => readEntry({ ...TYPED, ...fields }, meet, 20);

test('the call is proposed by the gap, in the meet’s zone', () => {
  const { entry, callingText } = read({ lane: '0' });
  expect(entry).toMatchObject({ lane: 0, startAt: '2027-03-14T13:35:00.000Z' });
  expect([callingText, lastGapMin([entry!]), lastGapMin([])]).toEqual(['09:15', 20, 15]);
  expect(read({ day: '2027-03-13' }).entry?.startAt).toBe('2027-03-13T14:35:00.000Z');
  expect(read({ start: '03:05' }).callingText).toBe('01:45');
});

test('a bare calling time is read beside its start', () => {
  expect(read({ start: '6:45 pm', calling: '630' }).calling.clock).toBe('18:30');
  expect(read({ start: '0:10', calling: '11:55' }).entry?.callingRoomAt).toBe(
    '2027-03-14T04:55:00.000Z',
  );
});

test.each([
  [{ start: '6:45 pm', calling: '650' }, { callingRoomAt: 'The calling time is after the start.' }],
  [{ day: '2027-03-12' }, { day: 'That day is outside the meet, 13 Mar – 7 Nov.' }],
  [{ start: '02:30' }, { startAt: 'The clocks go forward on Sun 14 Mar, and skip 02:30.' }],
  [{ start: '', calling: '920' }, { startAt: 'Enter a time, like 9:35.' }],
  [{ heat: 'x' }, { heat: 'The heat must be a whole number from 1 to 999.' }],
])('%o is refused beside its field', (fields, problems) => {
  expect(read(fields).problems).toEqual(problems);
  expect(read(fields).entry).toBeUndefined();
});

test('an event in the repeated hour keeps its instant when only its lane is edited', () => {
  const saved = {
    ...read().entry!,
    startAt: '2027-11-07T06:30:00.000Z',
    callingRoomAt: '2027-11-07T06:10:00.000Z',
  };
  const { entry } = readEntry({ ...typedEntryOf(saved, meet), lane: '5' }, meet, 20, saved);
  expect(entry).toEqual({ ...saved, lane: 5 });
});
