import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lapsOf } from '../laps';
import { arm, checkClock, hold, resume, splitsOf, timeOnWatch, touch, undoSplit } from './race';
import { switchEvent, tapWalls } from './setup';

const setup = {
  swimmerId: 'mia',
  stroke: 'FR',
  distance: 100,
  course: 'SCM',
  tapAt: 'length',
  context: 'training',
} as const;

const on = (time) => ({ touch: time, wall: 1.8e12 + time, launch: 'first' });
const tapped = (times, race = arm(setup)) => times.reduce((r, at) => touch(r, at, on(at)), race);
const times = (race) => splitsOf(race).map((split) => split.cumulativeMs);

test('splits are right through stalls, bounces, sleep, restarts and clock changes', () => {
  const lap = fc.record({
    ms: fc.integer({ min: 1_000, max: 50_000 }),
    stall: fc.integer({ min: 0, max: 200 }),
    bounce: fc.option(fc.integer({ min: 0, max: 249 })),
    mishap: fc.constantFrom('none', 'sleep', 'kill', 'clock change'),
    shift: fc.integer({ min: -86_400_000, max: 86_400_000 }),
  });
  const property = fc.property(fc.array(lap, { minLength: 1, maxLength: 60 }), (laps) => {
    let real = 0;
    const phone = { touch: 5_000, wall: 1.8e12, launch: 'first' };
    const now = () => ({ ...phone, touch: phone.touch + real, wall: phone.wall + real });
    let race = touch(arm({ ...setup, distance: laps.length * 25 }), now().touch, now());
    const expected = [0];
    for (const { ms, stall, bounce, mishap, shift } of laps) {
      const tapAt = expected.at(-1) + ms;
      if (mishap === 'clock change') phone.wall += shift;
      if (mishap === 'sleep') race = checkClock(race, now(), true);
      const absence = tapAt - real - 100;
      real += absence;
      if (mishap === 'sleep') phone.touch -= absence;
      if (mishap === 'kill') Object.assign(phone, { touch: -real, launch: `at ${real}` });
      if (mishap === 'sleep' || mishap === 'kill') race = checkClock(race, now(), false);
      real = tapAt + stall;
      race = touch(race, phone.touch + tapAt, now());
      if (bounce !== null) race = touch(race, phone.touch + tapAt + bounce, now());
      race = JSON.parse(JSON.stringify(race));
      expected.push(tapAt);
    }
    expect(times(race)).toEqual(expected.slice(1).map((ms) => ms - (ms % 10)));
    expect(race.stoppedBy).toBe('lastWall');
    const lapSum = lapsOf(splitsOf(race)).reduce((sum, { lapMs }) => sum + lapMs, 0);
    expect(lapSum).toBe(times(race).at(-1));
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

test('a clock set back while the app is away takes no time off', () => {
  const away = checkClock(tapped([0]), on(10_000), true);
  const back = checkClock(away, { ...on(20_000), wall: 1e12 }, false);
  expect(times(touch(back, 30_000, { ...on(30_000), wall: 1e12 + 10_000 }))).toEqual([30_000]);
});

test('undo keeps the clock', () => {
  expect(times(tapped([33_000], undoSplit(tapped([0, 15_000, 20_000]))))).toEqual([15_000, 33_000]);
});

test('resuming drops a finish at the last wall, and keeps a held one as a split', () => {
  const finished = tapped([0, 15_000, 30_000, 45_000, 50_000]);
  expect(times(tapped([61_000], resume(finished)))).toEqual([15_000, 30_000, 45_000, 61_000]);
  const held = hold(tapped([0, 15_000]), 15_000);
  expect(tapped([20_000], held)).toBe(held);
  expect(times(tapped([31_000], resume(held)))).toEqual([15_000, 31_000]);
});

test('a hold is void once another tap has come', () => {
  expect(hold(tapped([0, 15_000, 15_500]), 15_000).stoppedBy).toBeUndefined();
});

test('a tap after an hour is no split', () => {
  expect(times(tapped([0, 15_000, 3_600_010]))).toEqual([15_000]);
});

test('taps every 50 still end at the finish', () => {
  expect(tapWalls({ ...setup, distance: 125, tapAt: 'fifty' })).toEqual([50, 100, 125]);
  expect(tapWalls({ ...setup, distance: 25, tapAt: 'fifty' })).toEqual([25]);
});

test.each([
  [{ distance: 400 }, { course: 'SCY' }, 500],
  [{ distance: 1650, course: 'SCY' }, { course: 'LCM' }, 1500],
  [{ distance: 25 }, { course: 'LCM' }, 50],
  [{ stroke: 'IM' }, { course: 'LCM' }, 200],
  [{ distance: 300 }, { stroke: 'BK' }, 300],
  [{ distance: 75 }, { stroke: 'IM' }, 100],
])('%o switched to %o becomes %i', (from, change, distance) => {
  expect(switchEvent({ ...setup, ...from }, change).distance).toBe(distance);
});

test.each([
  ['armed', [], 5_000, 0],
  ['running', [1_000, 16_000], 20_500, 19_500],
  ['stopped', [0, 15_000, 32_000, 49_000, 66_009], 70_000, 66_000],
  ['left for hours', [0], 9_000_000, 3_600_000],
])('the digits of a watch that is %s', (_, taps, now, shown) => {
  expect(timeOnWatch(tapped(taps), on(now))).toBe(shown);
});
