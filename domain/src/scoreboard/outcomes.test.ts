import { expect, it } from 'vitest';

import { aMeet, anEvent, aSwim, aSwimmer } from '../../../test/records';
import { laneOutcome, resultOutcome } from './outcomes';
import { suggestionsFor, typedRowsOf } from './rows';

const at = (hour: number, minute = 0) => new Date(2026, 10, 14, hour, minute).toISOString();
const [mia, leo, ada, meet] = [aSwimmer(), aSwimmer(), aSwimmer(), aMeet()];
const entry = (swimmer, startAt, fields = {}, of = meet) =>
  anEvent(of, swimmer, { startAt, callingRoomAt: startAt, ...fields }).record;
const opened = entry(mia, at(10));
const [leoFinal, leoHeat] = [entry(leo, at(18)), entry(leo, at(10, 5))];
const others = [entry(ada, at(10), { stroke: 'BK' }), entry(ada, at(10), {}, aMeet())];
const race = { meet: meet.record, opened, entries: [opened, leoFinal, leoHeat, ...others] };
const row = { lane: '4', name: '', time: '1:05.32' };

const result = (swimmer, swims = [], now = at(12), time = row.time) =>
  resultOutcome({ ...row, time }, swimmer.record.id, race, {
    swims,
    now: Date.parse(now),
    id: 'new-swim',
  });

it('gives a result to the swimmer’s own heat, and not to the final', () => {
  expect(result(leo).swim).toMatchObject({ meetEventId: leoHeat.id, swamAt: leoHeat.startAt });
});

it('never dates a swim in the future', () => {
  expect(result(mia, [], at(9, 40)).swim.swamAt).toBe(at(9, 40));
});

it.each(['', '5.00', 'DQ'])('refuses the time "%s"', (time) => {
  expect(result(mia, [], at(12), time).does).toBe('refuse');
});

it('doubles nothing for a swimmer who is not entered', () => {
  const { swim } = result(ada);
  expect(swim.meetEventId).toBeUndefined();
  const again = result(ada, [{ ...swim, id: 'imported' }], at(15), '1:05.23');
  expect(again.swim).toMatchObject({ id: 'imported', totalMs: 65_230 });
});

it.each([
  ['a hand time of that race', { swamAt: at(10, 20) }, true],
  ['the final', { swamAt: at(18) }, false],
  ['a warm-up', { swamAt: at(9, 30), context: 'training' }, false],
  ['another stroke', { swamAt: at(10), stroke: 'BK' }, false],
  ['another event’s result', { swamAt: at(10), meetEventId: 'another-event' }, false],
])('decides whether it replaces %s', (_, fields, replaced) => {
  const { record } = aSwim(ada, fields);
  expect(result(ada, [record]).replaces).toBe(replaced ? record : undefined);
});

it('takes only a possible lane from a heat sheet, for an entered swimmer', () => {
  const lane = (text, swimmer = leo) =>
    laneOutcome({ ...row, lane: text }, swimmer.record.id, race);
  expect(lane(' 0 ')).toEqual({ does: 'setLane', entry: { ...leoHeat, lane: 0 } });
  expect(lane('')).toEqual({ does: 'refuse', problem: 'Enter the lane.' });
  expect(lane('44').problem).toMatch(/from 0 to 20/);
  expect(lane('4', ada)).toEqual({ does: 'nothing' });
});

it('links by name, and only suggests by lane', () => {
  const swimmers = [
    { id: 'mia', name: 'Mia Rossi', lane: 4 },
    { id: 'leo', name: 'Leo Fischer', lane: 4 },
  ];
  const rows = typedRowsOf(
    [
      { lane: 4, name: '', timeMs: null },
      { lane: 5, name: 'FISCHER Leo', timeMs: 65_320 },
    ],
    swimmers,
  );
  expect(rows).toEqual([
    { lane: '4', name: '', time: '' },
    { lane: '5', name: 'FISCHER Leo', time: '1:05.32', swimmerId: 'leo' },
  ]);
  expect(suggestionsFor(rows, swimmers)).toEqual([swimmers[0], undefined]);
});
