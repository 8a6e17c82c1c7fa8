import { expect, it } from 'vitest';

import { swim } from '../test/performances';
import { trendsOf } from './trends';

const free = (...times) => times.map((seconds) => swim('100 FR SCM', seconds));

it('sets the last three swims against the three before', () => {
  const swims = free(99, 74, 73, 72, 72, 71, 70);
  expect(trendsOf([...swims].reverse())).toEqual([
    {
      event: { stroke: 'FR', distance: 100, course: 'SCM' },
      direction: 'faster',
      changeMs: -2000,
      line: 'The last 3 swims averaged 2.00 quicker than the 3 before.',
      swimIds: swims.slice(1).map(({ id }) => id),
    },
  ]);
});

it('tells a steady spell from a slower one', () => {
  expect(trendsOf(free(70, 70.3))[0].direction).toBe('steady');
  expect(trendsOf(free(70, 71))[0].direction).toBe('slower');
});

it('does not take a training swim for a loss of form', () => {
  const swims = [...free(72, 70), swim('100 FR SCM', 78, { context: 'training' })];
  expect(trendsOf(swims)[0].changeMs).toBe(-2000);
});

it('needs two swims of the event that count', () => {
  expect(
    trendsOf([...free(70), swim('100 FR LCM', 72), swim('100 FR SCM', 60, { disqualified: true })]),
  ).toEqual([]);
});
