import { afterEach, describe, expect, it, vi } from 'vitest';

import { event, swim } from '../test/performances';
import { eventSeason } from './eventSeason';
import { seasonBestCount } from './seasonFigures';
import { DEFAULT_SEASON_START, inSeason, seasonAt, seasonsWith } from './seasons';

const labelAt = (instant, start = DEFAULT_SEASON_START) => seasonAt(instant, start).label;
const on = (date, seconds, extra = {}) =>
  swim('100 FR SCM', seconds, { swamAt: `${date}T12:00:00.000Z`, ...extra });

const seasonDrop = (swims, raced, season) => eventSeason(swims, raced, season).dropMs;

afterEach(() => vi.unstubAllEnvs());

describe('a season', () => {
  it('turns over at local midnight', () => {
    vi.stubEnv('TZ', 'Australia/Sydney');
    expect(labelAt('2026-08-31T13:59:59.999Z')).toBe('2025–26');
    expect(labelAt('2026-08-31T14:00:00.000Z')).toBe('2026–27');
    const season = seasonAt(Date.UTC(2027, 0, 6), DEFAULT_SEASON_START);
    expect(inSeason({ swamAt: '2026-08-31T14:00:00.000Z' }, season)).toBe(true);
    expect(inSeason({ swamAt: '2027-08-31T14:00:00.000Z' }, season)).toBe(false);
  });

  it('follows the setting', () => {
    expect(labelAt('2027-06-15T12:00:00Z', { month: 1, day: 1 })).toBe('2027');
    expect(labelAt('2027-06-15T12:00:00Z', { month: 4, day: 15 })).toBe('2027–28');
    expect(labelAt(new Date(2027, 1, 28).getTime(), { month: 2, day: 29 })).toBe('2027–28');
  });

  it('is listed when it holds a swim', () => {
    const swims = [on('2024-10-01', 80), on('2027-01-02', 70), on('2026-10-01', 72)];
    expect(seasonsWith(swims, DEFAULT_SEASON_START).map(({ label }) => label)).toEqual([
      '2026–27',
      '2024–25',
    ]);
  });
});

describe("a season's figures", () => {
  const season = seasonAt('2027-01-06T12:00:00Z', DEFAULT_SEASON_START);
  const free = event('100 FR SCM');
  const during = [
    on('2026-12-01', 71),
    on('2026-10-01', 75),
    on('2027-01-02', 72),
    on('2027-01-03', 60, { disqualified: true }),
  ];

  it('measure the drop from the PB brought in, or else from the first swim', () => {
    expect(seasonDrop(during, free, season)).toBe(-4000);
    expect(seasonDrop([...during, on('2026-05-01', 73), on('2026-06-01', 78)], free, season)).toBe(
      -2000,
    );
    expect(seasonDrop([...during, on('2026-05-01', 70)], free, season)).toBe(1000);
    expect(seasonDrop([...during, on('2027-10-01', 65)], free, season)).toBe(-4000);
    expect(seasonDrop([...during, on('2025-05-01', 90)], free, undefined)).toBe(-19_000);
  });

  it('have no drop without two swims of the event to compare', () => {
    expect(
      seasonDrop([on('2026-10-01', 75), on('2026-11-01', 70, { unfinished: true })], free, season),
    ).toBeUndefined();
    expect(seasonDrop([on('2026-05-01', 75)], free, season)).toBeUndefined();
  });

  it('count the swims that set a season best', () => {
    expect(seasonBestCount([...during, on('2026-05-01', 65), swim('50 BK SCM', 40)], season)).toBe(
      3,
    );
  });
});
