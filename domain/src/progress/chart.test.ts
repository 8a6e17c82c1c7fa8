import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { bestOf, bestsWhenSwum } from '../bests';
import { swim } from '../test/performances';
import { plotSwims } from './chart';

const at = (instant, seconds, extra = {}) =>
  swim('100 FR SCM', seconds, { swamAt: new Date(instant).toISOString(), ...extra });
const labels = (ticks) => ticks.map(({ label }) => label);

beforeEach(() => vi.stubEnv('TZ', 'UTC'));
afterEach(() => vi.unstubAllEnvs());

it('has nothing to plot without a swim that counts', () => {
  expect(plotSwims([])).toBeUndefined();
  expect(plotSwims([at('2026-10-01', 60, { disqualified: true })])).toBeUndefined();
});

it('puts a lone swim in the middle', () => {
  const plot = plotSwims([at('2026-10-03T12:00Z', 70)]);
  expect(plot.points).toMatchObject([{ x: 0.5, y: 0.5 }]);
  expect(labels(plot.dates)).toEqual(['3 Oct']);
  expect(labels(plot.times)).toEqual(['1:09.5', '1:10.0', '1:10.5']);
});

it('parts a heat from its final on the same day', () => {
  const plot = plotSwims([at('2026-10-03T09:00Z', 72), at('2026-10-03T18:00Z', 70)]);
  expect(plot.points).toMatchObject([
    { x: 0.375, y: 1 },
    { x: 0.75, y: 0 },
  ]);
});

it('spaces swims by their dates, and marks months or years', () => {
  const season = plotSwims([at('2026-09-01', 181), at('2026-09-11', 177), at('2026-12-10', 172)]);
  expect(season.points.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  expect(labels(season.dates)).toEqual(['Sep', 'Oct', 'Nov', 'Dec']);
  expect(labels(season.times)).toEqual(['2:50', '2:55', '3:00', '3:05']);
  const career = plotSwims([at('2020-03-01', 90), at('2026-12-10', 60)]);
  expect(labels(career.dates)).toEqual(['2020', '2022', '2024', '2026']);
});

it('keeps any history in the frame and legible, with its fastest swim on the curve', () => {
  const histories = fc
    .tuple(fc.constantFrom(1, 1e3, 1e4, 1e5, 1e6, 5e6), fc.constantFrom(9_000, 9_900, 3_600_000))
    .chain(([minutes, slowest]) =>
      fc.array(fc.tuple(fc.nat(minutes), fc.integer({ min: 9_000, max: slowest })), {
        minLength: 1,
        maxLength: 500,
        size: 'max',
      }),
    );
  fc.assert(
    fc.property(histories, (history) => {
      const swims = history.map(([minute, ms]) => at(Date.UTC(2016, 8, 20, 0, minute), ms / 1000));
      const { points, specks, dates, times } = plotSwims(swims);
      const places = [
        ...[...points, ...specks].flatMap(({ x, y }) => [x, y]),
        ...[...dates, ...times].map((tick) => tick.at),
      ];
      expect(places.filter((place) => !(place >= 0 && place <= 1))).toEqual([]);
      expect(points.length).toBeLessThanOrEqual(30);
      expect(points.map((point) => point.swim)).toContain(bestOf(swims, swims[0]));
      const bests = bestsWhenSwum(swims);
      expect(points.filter((point) => point.bestOnTheDay !== bests.has(point.swim.id))).toEqual([]);
      expect(Math.max(dates.length, times.length)).toBeLessThanOrEqual(5);
      expect(new Set(labels(times)).size).toBe(times.length);
    }),
    { seed: 3, numRuns: 80 },
  );
}, 60_000);
