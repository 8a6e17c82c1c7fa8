import { expect, it } from 'vitest';

import { swim } from '../test/performances';
import { plotSwims } from './chart';
import { eventLogs, lastSwum } from './eventLogs';
import { eventSeason } from './eventSeason';
import { DEFAULT_SEASON_START, seasonAt } from './seasons';
import { standingOf } from './standing';

const on = (date, seconds, extra = {}) =>
  swim('100 FR SCM', seconds, { swamAt: `${date}T12:00:00.000Z`, ...extra });

const first = on('2026-03-01', 75);
const broughtIn = on('2026-05-01', 72);
const opener = on('2026-10-01', 73);
const disqualified = on('2026-11-01', 60, { disqualified: true });
const best = on('2026-12-01', 70);
const level = on('2026-12-20', 70);
const swims = [level, opener, first, best, disqualified, broughtIn];

it('logs each event and course apart, in programme order', () => {
  const fly = on('2027-01-02', 80, { stroke: 'FL', disqualified: true });
  const longCourse = on('2026-07-01', 74, { course: 'LCM' });
  const logs = eventLogs([fly, longCourse, ...swims]);
  expect(logs.map((log) => [log.key, log.best, log.latest])).toEqual([
    ['FR-100-SCM', best, level],
    ['FR-100-LCM', longCourse, longCourse],
    ['FL-100-SCM', undefined, fly],
  ]);
  expect(lastSwum(logs).key).toBe('FL-100-SCM');
});

it('judges a season against the best brought into it', () => {
  const season = eventSeason(swims, best, seasonAt(best.swamAt, DEFAULT_SEASON_START));
  expect(season).toEqual({
    swims: [level, opener, best, disqualified],
    broughtIn,
    fastest: best,
    dropMs: -2000,
  });
  const { points } = plotSwims(season.swims, season.broughtIn);
  expect(points.map((point) => [point.swim, point.bestOnTheDay])).toEqual([
    [opener, false],
    [best, true],
    [level, false],
  ]);
});

it.each([
  ['best', best, broughtIn, -2000],
  ['equal', level, best, 0],
  ['former', broughtIn, best, 2000],
  ['former', first, best, 5000],
  ['slower', opener, best, 3000],
  ['void', disqualified, best, undefined],
])('stands as %s', (outcome, judged, rival, gapMs) => {
  expect(standingOf(judged, swims)).toEqual({ outcome, rival, gapMs });
});

it('has no rival for a first swim that is still the best', () => {
  expect(standingOf(broughtIn, [broughtIn, opener])).toEqual({ outcome: 'first' });
});
