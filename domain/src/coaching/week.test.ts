import fc from 'fast-check';
import { expect, it } from 'vitest';

import { trainingSessionSchema } from '../records/trainingPlan';
import { anySwim, swim } from '../test/performances';
import { writeWeek } from './week';

const week = (swims, birthYear = 2012) =>
  writeWeek({ swimmer: { name: 'Mia', birthYear }, swims, now: Date.UTC(2027, 0, 6) });
const setsOf = (sessions) => sessions.flatMap(({ sets }) => sets);
const repeatsOf = (sessions) =>
  setsOf(sessions).map((set) => {
    const [, count = 1, each, unit] = set.match(/(?:(\d+) × )?(\d+) (m|yd)\b/);
    return { count: Number(count), each: Number(each), unit };
  });
const distanceOf = (sessions) =>
  repeatsOf(sessions).reduce((total, { count, each }) => total + count * each, 0);

it('starts with freestyle technique when there are no swims', () => {
  expect(week([])[0].focus).toBe('Freestyle technique');
});

it('grows with age, and shrinks for a slower swimmer', () => {
  const at = (birthYear, seconds = 70) =>
    distanceOf(week([swim('100 FR SCM', seconds)], birthYear));
  const byAge = [2021, 2019, 2017, 2015, 2013, 2010].map((year) => at(year));
  byAge.slice(1).forEach((distance, index) => expect(distance).toBeGreaterThan(byAge[index]));
  expect(at(2010, 180)).toBeLessThan(at(2010) * 0.7);
});

it('aims at the weakest leg or phase', () => {
  expect(week([swim('200 IM SCM', [37, 44, 58, 40])])[0].focus).toBe('Breaststroke for the medley');
  expect(week([swim('100 FL LCM', [35, 45])])[0].focus).toBe('Butterfly: strong finishes');
  expect(week([swim('100 BK LCM', [40, 40])])[0].focus).toBe('Backstroke: starts and early speed');
});

it('takes race pace from the best of the main event', () => {
  const swims = [swim('800 FR LCM', 640), swim('800 FR LCM', 600), swim('50 FL LCM', 35)];
  expect(setsOf(week(swims))).toContainEqual(
    expect.stringContaining('100 m Free at race pace, about 1:16.00'),
  );
});

it('is written for the usual pool', () => {
  const yards = repeatsOf(
    week([swim('100 FR SCY', 60), swim('50 FR SCY', 27), swim('50 FR LCM', 31)]),
  );
  expect(new Set(yards.map(({ unit }) => unit))).toEqual(new Set(['yd']));
  expect(repeatsOf(week([swim('50 FL LCM', 50)], 2019)).filter(({ each }) => each % 50)).toEqual(
    [],
  );
});

it('is valid, has rest days and holds no breath, for anyone', () => {
  const years = fc.integer({ min: 1900, max: 2027 });
  const sound = fc.property(fc.array(anySwim, { maxLength: 5 }), years, (swims, birthYear) => {
    const sessions = week(swims, birthYear);
    expect(sessions.map((session) => trainingSessionSchema.parse(session))).toEqual(sessions);
    expect(new Set(sessions.map(({ day }) => day)).size).toBe(sessions.length);
    expect(sessions.length).toBeGreaterThanOrEqual(2);
    expect(sessions.length).toBeLessThanOrEqual(birthYear >= 2017 ? 3 : 5);
    expect(setsOf(sessions).join()).not.toMatch(
      /NaN|undefined|underwater|hypoxic|no breath|hold.* breath/i,
    );
  });
  fc.assert(sound, { seed: 6, numRuns: 300 });
});
