import { describe, expect, test } from 'vitest';

import { aMeet, anEvent, aSwim, aSwimmer } from '../../../test/records';
import { amendMeet } from './amendMeet';
import { countdownTo, liveCall } from './live';
import { outcomeOf } from './outcome';
import { nextRace } from './programme';
import { planReminders } from './reminders';
import { shifted, stillShifted, unswumOn } from './shift';

const mia = aSwimmer();
const gala = aMeet({
  startDate: '2027-03-13',
  endDate: '2027-03-14',
  timeZone: 'America/New_York',
});
const meet = gala.record;
const ms = (time: string) => Date.parse(`2027-03-${time}Z`);
const call = (time: string, fields = {}) => ({
  meet,
  swimmer: mia.record,
  entry: anEvent(gala, mia, { callingRoomAt: new Date(ms(time)).toISOString(), ...fields }).record,
});
const swum = (time: string) => ({ ...call(time), result: aSwim(mia).record });

test('a reminder is planned only while its time is ahead and its race unswum', () => {
  const programme = [call('13T14:00'), call('13T15:15'), swum('13T15:30'), call('13T15:16')];
  const { upcoming, due } = planReminders(programme, ms('13T15:00'));
  expect(upcoming.map(({ at }) => at)).toEqual([ms('13T15:01')]);
  expect(due.map(({ entryId }) => entryId)).toEqual([programme[1]!.entry.id]);
});

test('the live card puts a swimmer who must go before one who is about to race', () => {
  const [first, second] = [call('13T15:00'), call('13T15:25')];
  const live = (time: string) => liveCall([first, second], ms(time));
  expect(live('13T14:00')).toEqual({ call: first });
  expect(live('13T15:05')).toEqual({ call: first, following: second });
  expect(live('13T15:12')).toEqual({ call: second });
  expect(nextRace([first, second], ms('13T15:18'))).toBe(first);
  expect(live('13T16:00')).toBeUndefined();
});

test('the countdown', () => {
  const from = (time: string) => countdownTo('2027-03-14T12:00:00Z', ms(time));
  expect(['14T12:00', '14T11:59:59', '14T09:55', '11T11:00'].map(from)).toEqual([
    'Now',
    '1 min',
    '2 h 05',
    '3 days',
  ]);
});

test('a result is judged against the swims before it', () => {
  const on = (day: number, totalMs: number) =>
    aSwim(mia, { totalMs, swamAt: `2027-01-0${day}T10:00:00.000Z` }).record;
  const swims = [on(1, 35_200), on(2, 34_900), on(3, 34_000)];
  expect(outcomeOf(swims[1]!, swims)).toEqual({ text: '34.90 · −0.30', wasBest: true });
  expect(outcomeOf({ ...swims[1]!, disqualified: true }, swims)).toEqual({
    text: '34.90 · Disqualified',
    wasBest: false,
  });
});

describe('moving a day', () => {
  test('takes the unswum events of that day in the meet’s zone', () => {
    const programme = [swum('13T14:00'), call('13T15:00'), call('14T01:00'), call('14T15:00')];
    expect(unswumOn(programme, '2027-03-13')).toEqual(programme.slice(1, 3));
  });

  test('never takes an event out of its meet', () => {
    expect(() => shifted([call('15T03:35')], 15)).toThrow('outside the meet’s days');
  });

  test('is undone only for events not swum or retimed since', () => {
    const [kept, retimed, raced] = [call('13T15:00'), call('13T16:00'), swum('13T17:00')];
    const now = [kept, { ...retimed, entry: shifted([retimed], 1)[0]! }, raced];
    expect(stillShifted(now, [kept.entry, retimed.entry, raced.entry])).toEqual([kept]);
  });
});

describe('changing a meet', () => {
  const amend = (fields, programme = [call('13T15:00')]) =>
    amendMeet(meet, { ...meet, ...fields }, programme);

  test('a postponed meet keeps its clock times across daylight saving', () => {
    const { entries } = amend({ startDate: '2027-03-20', endDate: '2027-03-21' });
    expect(entries).toMatchObject([{ callingRoomAt: '2027-03-20T14:00:00.000Z' }]);
  });

  test('a new zone keeps the clock times', () => {
    expect(amend({ timeZone: 'Asia/Tokyo' }).entries).toMatchObject([
      { callingRoomAt: '2027-03-13T01:00:00.000Z' },
    ]);
  });

  test('a longer meet leaves its events alone', () => {
    expect(amend({ startDate: '2027-03-12' })).toEqual({
      entries: [],
      results: [],
      days: 0,
      problems: {},
    });
  });

  test('whatever would strand an event is refused', () => {
    expect(amend({ startDate: '2027-03-14' }).problems.startDate).toMatch(
      'Mia · 100 Free is on Sat 13 Mar',
    );
    expect(amend({ course: 'LCM' }, [call('13T15:00', { stroke: 'IM' })]).problems.course).toMatch(
      'four equal legs',
    );
    const intoTheGap = amend({ startDate: '2027-03-14', endDate: '2027-03-15' }, [
      call('13T07:10'),
    ]);
    expect(intoTheGap.problems.startDate).toMatch('skip 02:25');
  });
});
