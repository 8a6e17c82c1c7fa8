import { afterEach, describe, expect, test, vi } from 'vitest';

import { instantAt, namedClock, wallTime } from './wallClock';
import { searchZones } from './zoneSearch';

afterEach(() => vi.unstubAllEnvs());

const PHONES = ['UTC', 'America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Apia'];
const MEETS = [...PHONES, 'Asia/Kathmandu', 'America/Santiago', 'America/St_Johns'];
/** The Sundays of 2027 on which one of those zones changes its clocks. */
const SUNDAYS = ['03-14', '03-28', '04-04', '09-05', '10-03', '10-31', '11-07'];

describe.each(PHONES)('on a phone in %s', (phone) => {
  test.each(MEETS)('every half hour of the daylight-saving weekends is right in %s', (zone) => {
    vi.stubEnv('TZ', phone);
    const reference = new Intl.DateTimeFormat('sv', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (const sunday of SUNDAYS) {
      const firstSeen = new Map();
      for (let half = -48; half < 48; half += 1) {
        const instant = new Date(Date.parse(`2027-${sunday}`) + half * 1_800_000).toISOString();
        const wall = wallTime(instant, zone);
        const text = `${wall.day} ${wall.clock}`;
        if (!firstSeen.has(text)) firstSeen.set(text, instant);
        expect(text).toBe(reference.format(new Date(instant)));
        expect(instantAt(wall, zone)).toBe(firstSeen.get(text));
      }
    }
  });
});

test('a skipped time has no instant', () => {
  expect(instantAt({ day: '2027-03-14', clock: '02:30' }, 'America/New_York')).toBeUndefined();
  expect(instantAt({ day: '2027-09-05', clock: '00:00' }, 'America/Santiago')).toBeUndefined();
});

test('the zone is named only when the phone would show another time', () => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(namedClock('2027-07-01T09:20:00Z', 'Europe/Dublin')).toBe('10:20');
  expect(namedClock('2027-07-01T09:20:00Z', 'America/New_York')).toBe('05:20 New York time');
  expect(namedClock('2027-07-01T09:20:00Z', 'Europe/Not_Yet_Known')).toBe('10:20');
});

test.each([
  [' new  YORK', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['eastern', 'America/New_York'],
  ['Europe/Lisbon', 'Europe/Lisbon'],
  ['utc', 'UTC'],
  ['atlantis', undefined],
])('a search for "%s" finds %s', (typed, zone) => expect(searchZones(typed)[0]).toBe(zone));
