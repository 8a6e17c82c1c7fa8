import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatGap, formatTime } from './format';
import { readFinalTime } from './parse';

test('every spelling of a time reads the same', () => {
  const separators = fc.constantFrom(
    [':', '.'],
    [':', ','],
    ['.', '.'],
    [',', ','],
    [':', ':'],
    ["'", '"'],
    ["'", "''"],
    ['’', '”'],
    ['′', '″'],
    ['：', '．'],
    [' ', ' '],
    [' : ', ' . '],
    ['', ''],
  );
  const padding = fc.constantFrom('', ' ', '\t', '\u00a0', '\r\n', '\u200e');
  const hundredths = fc.integer({ min: 6_000, max: 360_000 });
  const property = fc.property(hundredths, separators, padding, (value, [first, second], pad) => {
    const [minutes, seconds, fraction] = formatTime(value * 10).split(/[:.]/);
    const typed = `${pad}${minutes}${first}${seconds}${second}${fraction}${pad}`;
    expect(readFinalTime(typed, 'SCM')).toEqual({ ms: value * 10 });
  });
  fc.assert(property, { seed: 2027, numRuns: 2_000 });
});

test('what is shown reads back, truncated', () => {
  const property = fc.property(fc.integer({ min: 9_000, max: 3_600_000 }), (ms) => {
    expect(readFinalTime(formatTime(ms), 'LCM')).toEqual({ ms: ms - (ms % 10) });
  });
  fc.assert(property, { seed: 2027, numRuns: 2_000 });
});

test('any text gives a legal time or a message', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789:.,\'" -Yms') });
  const property = fc.property(text, (typed) => {
    const { ms, problem } = readFinalTime(typed, 'SCY');
    expect(problem ? ms === undefined : ms >= 9_000 && ms <= 3_600_000 && ms % 10 === 0).toBe(true);
  });
  fc.assert(property, { seed: 2027, numRuns: 5_000 });
});

test.each([
  ['41', 41_000],
  ['41,2', 41_200],
  ['41.279', 41_270],
  ['41"27', 41_270],
  ['41.27 s', 41_270],
  ['4127', 41_270],
  ['2:09', 129_000],
  ['129.5', 129_500],
  ['2m09.50s', 129_500],
  ['00:02:09.50', 129_500],
  ['58.10 Y', 58_100],
])('%s is %i ms', (typed, ms) => {
  expect(readFinalTime(typed, 'SCY')).toEqual({ ms });
});

test.each([
  ['8.99', /under 9 seconds/],
  ['60:00.01', /over an hour/],
  ['2:60', /over 59/],
  ['26012', /over 59/],
  ['412', /ambiguous/],
  ['41 27', /ambiguous/],
  ['dns', /no time/],
  ['58.10Y', /Y means yards, and the course is metres/],
  ['58.10L', /50 m pool/],
  ['-41.27', /not a time/],
  ['4e1', /not a time/],
  ['1'.repeat(100_000), /not a time/],
])('refusal %#: names the cause', (typed, cause) => {
  expect(readFinalTime(typed, 'SCM').problem).toMatch(cause);
});

test('a gap carries its sign', () => {
  expect([-300, 0, 61_200].map(formatGap)).toEqual(['−0.30', '0.00', '+1:01.20']);
});
