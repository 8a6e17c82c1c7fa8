import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anySwim, event, swim } from '../test/performances';
import { writeTips } from './tips';

const now = Date.UTC(2027, 0, 6);
const tips = (swims, { birthYear = 2012, goals = [] } = {}) =>
  writeTips({ swimmer: { name: 'Mia', birthYear }, swims, goals, now });
const text = (...request) =>
  tips(...request)
    .map((tip) => tip.text)
    .join('\n');
const thrice = (...made) => [swim(...made), swim(...made), swim(...made)];

it('needs three swims that count', () => {
  const swims = [
    swim('50 FR SCM', 35),
    swim('50 FR SCM', 34),
    swim('50 FR SCM', 33, { disqualified: true }),
  ];
  expect(tips(swims)).toEqual([]);
});

it('cites the figures and swims behind a fading finish', () => {
  const fading = [swim('100 FL SCM', [16, 19, 20, 24]), swim('100 FL SCM', [16, 20, 20, 23.5])];
  const tip = tips([...fading, swim('50 BK SCM', 40)]).find((one) =>
    one.text.includes('end of the race'),
  );
  expect(tip.text).toContain('100 Fly (SCM) of 1:19.00, the last 25 was 4.50 slower');
  expect(tip.text).toContain('both kicks');
  expect(tip.basedOnSwimIds.sort()).toEqual(fading.map(({ id }) => id));
});

it('finds the weakest leg of a medley', () => {
  expect(text(thrice('200 IM SCM', [37, 50, 50, 40]))).toMatch(
    /Backstroke is the medley leg.* 50\.00, or 28\.2%/,
  );
});

it('helps with three different events and no splits', () => {
  const advice = text([swim('50 FR SCM', 35), swim('50 BK SCM', 41), swim('100 BR SCM', 100)]);
  expect(advice).toContain('Finding 0.25 a length would make it 1:39.00');
  expect(advice).toContain('a split at each wall');
});

it('weighs speed against stamina', () => {
  const withHundred = (seconds) =>
    text([swim('50 FR SCM', 30), swim('100 FR SCM', seconds), swim('50 BK SCM', 40)]);
  expect(withHundred(72)).toContain('build stamina');
  expect(withHundred(62)).toContain('short sprints');
  expect(withHundred(66)).not.toContain('points to');
});

it('speaks of the open goal, a met one, or an overdue one', () => {
  const goal = (targetMs, dueDate) => ({ ...event('100 FR SCM'), targetMs, dueDate });
  const about = (...goals) => text(thrice('100 FR SCM', 72), { goals });
  expect(about(goal(73_000, '2027-02-01'), goal(70_000, '2027-03-01'))).toMatch(
    /2\.00 from the goal of 1:10\.00.*0\.50 a length.*1 March 2027/,
  );
  expect(about(goal(73_000, '2027-02-01'))).toContain('has reached the goal of 1:13.00');
  expect(about(goal(70_000, '2027-01-05'))).toContain('date has passed');
  expect(about(goal(60_000, '2027-06-01'))).toContain('aim for 1:08.00 first');
});

it('sets a child no time to chase', () => {
  expect(text(thrice('50 FR SCM', 50))).toContain('would make it');
  expect(text(thrice('50 FR SCM', 50), { birthYear: 2019 })).not.toContain('would make it');
});

it('has a tip with figures, from their own swims, for any three swims at any age', () => {
  const years = fc.integer({ min: 1930, max: 2027 });
  const useful = fc.property(
    fc.array(anySwim, { minLength: 3, maxLength: 8 }),
    years,
    (swims, birthYear) => {
      const written = tips(swims, { birthYear });
      expect(written.length).toBeGreaterThan(0);
      for (const tip of written) {
        expect(tip.text).toMatch(/\d\.\d\d/);
        expect(tip.text).not.toMatch(/NaN|undefined|Infinity/);
        expect(tip.basedOnSwimIds.length).toBeGreaterThan(0);
        expect(swims.map(({ id }) => id)).toEqual(expect.arrayContaining(tip.basedOnSwimIds));
      }
    },
  );
  fc.assert(useful, { seed: 6, numRuns: 200 });
});
