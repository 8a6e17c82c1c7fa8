import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bestOf, bestsByEvent, bestsWhenSwum, verdictOn } from './bests';
import { eventKey } from './events';

const histories = fc
  .array(
    fc.record({
      stroke: fc.constantFrom('FR', 'BK'),
      distance: fc.constantFrom(50, 100),
      course: fc.constantFrom('SCM', 'SCY'),
      totalMs: fc.constantFrom(34_900, 35_000, 35_200, 36_000),
      disqualified: fc.constantFrom(false, false, false, true),
      unfinished: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((swims) =>
    swims.map((swim, day) => ({
      ...swim,
      id: `swim-${99 - day}`,
      splits: [],
      swamAt: new Date(Date.UTC(2026, 8, day + 1)).toISOString(),
    })),
  );

test('bests match a plain reading of the rule, in whatever order swims arrive', () => {
  const property = fc.property(histories, (swims) => {
    const legal = swims.filter((swim) => !swim.disqualified && !swim.unfinished);
    const rivals = (swim) => legal.filter((other) => eventKey(other) === eventKey(swim));
    const thenBest = legal.filter((swim) =>
      rivals(swim).every((other) => other.swamAt >= swim.swamAt || other.totalMs > swim.totalMs),
    );
    const nowBest = thenBest.filter((swim) =>
      rivals(swim).every((other) => other.totalMs >= swim.totalMs),
    );
    for (const arrived of [swims, swims.toReversed()]) {
      expect(new Set(bestsByEvent(arrived).values())).toEqual(new Set(nowBest));
      expect(bestsWhenSwum(arrived)).toEqual(new Set(thenBest.map(({ id }) => id)));
      for (const best of nowBest) expect(bestOf(arrived, best)).toBe(best);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('a verdict tells first, best, equal, slower and void apart', () => {
  const swim = { stroke: 'FL', distance: 50, course: 'SCM', totalMs: 34_900, splits: [] } as const;
  const against = (totalMs) => verdictOn(swim, { ...swim, totalMs });
  expect(verdictOn(swim, undefined)).toEqual({ outcome: 'first' });
  expect(against(35_200)).toEqual({ outcome: 'best', gapMs: -300 });
  expect(against(34_900)).toEqual({ outcome: 'equal', gapMs: 0 });
  expect(against(34_000)).toEqual({ outcome: 'slower', gapMs: 900 });
  expect(verdictOn({ ...swim, disqualified: true }, undefined)).toEqual({ outcome: 'void' });
});
