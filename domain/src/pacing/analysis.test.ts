import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anySwim, swim, withSplitsAt } from '../test/performances';
import { analyse, averageScores } from './analysis';

const scores = (one) => ['start', 'turn', 'finish'].map((phase) => analyse(one)[phase]?.score);

it.each([
  [0.8742, 1.0348, 75, 25],
  [0.9128, 1.0031, 50, 50],
  [0.9345, 0.9732, 25, 75],
])('maps the usual range to 25–75: first %f, last %f', (first, last, start, finish) => {
  const analysis = analyse(swim('200 FR LCM', [40 * first, 40, 40, 40 * last]));
  expect([analysis.start.score, analysis.finish.score]).toEqual([start, finish]);
});

it('scores the turn on the mean drop-off from lap 2 on', () => {
  const drifting = (ratio) => swim('200 FR LCM', [36, 40, 40 * ratio, 40 * ratio ** 2]);
  expect([0.9892, 1.0067, 1.0265].map((ratio) => analyse(drifting(ratio)).turn.score)).toEqual([
    75, 50, 25,
  ]);
});

it('halves what is left of the scale with each step outside the usual range', () => {
  const last = (steps) =>
    analyse(swim('200 FR LCM', [36, 40, 40, 40 * (1.0031 + steps * 0.0317)])).finish.score;
  expect([last(3), last(4), last(20)]).toEqual([6, 3, 0]);
});

it('does not take the breaststroke of a usual medley for a bad turn', () => {
  for (const score of scores(swim('200 IM LCM', [32.28, 38.33, 43.83, 35.52]))) {
    expect(Math.abs(score - 50)).toBeLessThanOrEqual(2);
  }
});

it('compares two laps with each other', () => {
  expect(scores(swim('100 BK LCM', [40, 40 * 1.0971]))).toEqual([75, 25, 25]);
  expect(analyse(swim('100 BK LCM', [40, 44])).finish.line).toMatch(
    /^The second 50 was 4.00 slower than the first\./,
  );
});

it('finds a usual race typical when it is split only every 100', () => {
  const usual = swim('400 FR LCM', [31.77, 34.4, 34.9, 35.1, 35.2, 35.2, 35.2, 34.28]);
  for (const score of scores(withSplitsAt(usual, 100, 200, 300, 400))) {
    expect(Math.abs(score - 50)).toBeLessThanOrEqual(10);
  }
});

it('counts 500 yards as the 400', () => {
  const laps = (count) => [32, ...Array(count - 2).fill(35), 34];
  expect(analyse(swim('500 FR SCY', laps(10))).start.score).toBe(
    analyse(swim('400 FR SCM', laps(8))).start.score,
  );
});

it('scores uneven splits on the finest even interval', () => {
  const whole = swim('200 BK SCM', [17, 19, 20, 20, 21, 20, 21, 19]);
  expect(analyse(withSplitsAt(whole, 25, 50, 100, 125, 150, 200))).toEqual(
    analyse(swim('200 BK SCM', [36, 40, 41, 40])),
  );
});

it('gives one lap a neutral start and finish, and no turn', () => {
  const neutral = {
    score: 50,
    compared: false,
    line: expect.stringContaining('Nothing to compare'),
  };
  expect(analyse(swim('50 FL LCM', [35]))).toEqual({ start: neutral, finish: neutral });
});

it('has no analysis without splits, or for a swim that does not count', () => {
  expect(analyse(swim('100 FR SCM', 70))).toBeUndefined();
  expect(analyse(swim('100 FR SCM', [33, 37], { disqualified: true }))).toBeUndefined();
  expect(
    analyse(swim('100 FR SCM', [33, 37], { distance: 200, unfinished: true })),
  ).toBeUndefined();
});

it('averages only the swims with laps to compare', () => {
  const ignored = [
    swim('50 FL LCM', [35]),
    swim('100 BK LCM', 80),
    swim('100 BK LCM', [30, 50], { disqualified: true }),
  ];
  const scored = [swim('100 BK LCM', [40, 40 * 1.0971]), swim('100 BK LCM', [40, 40 * 1.0643])];
  expect(averageScores(ignored)).toBeUndefined();
  expect(averageScores([...ignored, ...scored])).toEqual({
    start: 63,
    turn: 38,
    finish: 38,
    swimCount: 2,
  });
});

it('gives whole scores from 0 to 100 for any swim with splits', () => {
  const inRange = fc.property(
    anySwim.filter(({ splits }) => splits.length > 0),
    (one) => {
      for (const { score, line } of Object.values(analyse(one))) {
        expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
        expect(line).not.toMatch(/NaN|undefined/);
      }
    },
  );
  fc.assert(inRange, { seed: 3, numRuns: 500 });
});
