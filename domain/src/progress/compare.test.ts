import { expect, it } from 'vitest';

import { swim } from '../test/performances';
import { compareLaps } from './compare';

const everyLength = swim('100 FR SCM', [15, 17, 18, 18]);

it('compares at the walls that both swims have', () => {
  expect(compareLaps(everyLength, swim('100 FR SCM', [33, 34.5]))).toEqual([
    {
      from: 0,
      distance: 50,
      cumulativeMs: 32_000,
      lapMs: 32_000,
      otherLapMs: 33_000,
      lapGapMs: -1000,
      gapMs: -1000,
    },
    {
      from: 50,
      distance: 100,
      cumulativeMs: 68_000,
      lapMs: 36_000,
      otherLapMs: 34_500,
      lapGapMs: 1500,
      gapMs: 500,
    },
  ]);
});

it('compares the finish when a swim has no splits', () => {
  expect(compareLaps(swim('100 FR SCM', 70), everyLength)).toMatchObject([
    { distance: 100, gapMs: 2000 },
  ]);
});

it('stops where an unfinished swim stopped', () => {
  const stopped = swim('50 FR SCM', [15, 18], { distance: 100, unfinished: true });
  expect(compareLaps(stopped, everyLength).map(({ distance }) => distance)).toEqual([25, 50]);
  expect(compareLaps(everyLength, stopped).map(({ distance }) => distance)).toEqual([25, 50]);
});

it('never mixes courses', () => {
  expect(compareLaps(everyLength, swim('100 FR SCY', [15, 17, 18, 18]))).toEqual([]);
});
