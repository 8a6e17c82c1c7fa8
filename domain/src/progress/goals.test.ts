import { expect, it } from 'vitest';

import { event, swim } from '../test/performances';
import { goalPercent } from './goals';

it.each([
  ['part of the way', 74_000, [74, 73], 25],
  ['nearly there', 74_000, [70.01], 99],
  ['met', 74_000, [70], 100],
  ['the PB it began from was deleted', 74_000, [76], 0],
  ['the PB that had met it was deleted', 69_000, [71], 0],
  ['never swum', undefined, [], 0],
  ['set before the first swim', undefined, [80, 75], 50],
])('a goal of 1:10.00, %s', (_, startMs, times, percent) => {
  const swims = [...times.map((seconds) => swim('100 FR SCM', seconds)), swim('100 FR SCY', 60)];
  expect(goalPercent({ ...event('100 FR SCM'), targetMs: 70_000, startMs }, swims)).toBe(percent);
});
