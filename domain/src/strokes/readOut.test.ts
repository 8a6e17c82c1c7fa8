import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anySwim, swim, withSplitsAt } from '../test/performances';
import { STROKE_GUIDES } from './guides';

const read = (one, best?, unit = 'm') => STROKE_GUIDES[one.stroke].readOut(one, best, unit);
const rows = (table) =>
  table.rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
const fact = (one, label) => read(one).facts.find((found) => found.label === label);

it('gives each medley leg its time, share and gap to the PB', () => {
  const medley = swim('200 IM SCM', [37.52, 44.12, 51.66, 38.54]);
  const { tables, facts } = read(medley, swim('200 IM SCM', [37.83, 44.63, 51.42, 39.42]));
  expect(tables[0].headings).toEqual(['Leg', 'Time', 'Share', 'vs PB']);
  expect(rows(tables[0])).toEqual([
    ['Fly', '37.52', '21.8%', '−0.31'],
    ['Back', '44.12', '25.7%', '−0.51'],
    ['Breast', '51.66', '30.1%', '+0.24'],
    ['Free', '38.54', '22.4%', '−0.88'],
  ]);
  expect(tables[0].rows.map(({ cells }) => cells[2].tone)).toEqual([
    'faster',
    'faster',
    'slower',
    'faster',
  ]);
  expect(facts.slice(0, 2).map(({ value }) => value)).toEqual(['Free', 'Breast']);
});

it('judges legs by their usual share, not by their time', () => {
  const medley = swim('200 IM LCM', [41, 44, 48, 41]);
  expect(fact(medley, 'Strongest leg').value).toBe('Breast');
  expect(fact(medley, 'Weakest leg').value).toBe('Fly');
});

it('shows a leg only when splits bound it', () => {
  const medley = withSplitsAt(swim('200 IM LCM', [37, 44, 51, 38]), 50, 150, 200);
  expect(rows(read(medley).tables[0]).map(([label]) => label)).toEqual(['Fly', 'Free']);
  expect(fact(medley, 'Weakest leg')).toBeUndefined();
});

it.each([
  [[70, 68], 'Negative split', '−2.00'],
  [[70, 70.5], 'Even split', '+0.50'],
  [[70, 74], 'Positive split', '+4.00'],
])('names the freestyle halves %j', (halves, label, value) => {
  expect(fact(swim('200 FR LCM', halves), label).value).toBe(value);
});

it('reads a 1650 tapped every 50, which has no split at halfway', () => {
  const mile = swim('1650 FR SCY', [...Array(16).fill(36), ...Array(17).fill(35)]);
  const hundreds = rows(read(mile).tables[0]);
  expect(hundreds).toHaveLength(17);
  expect([hundreds[0], hundreds[16]]).toEqual([
    ['100', '1:12.00'],
    ['Last 50', '35.00'],
  ]);
  expect(fact(mile, 'Negative split').value).toBe('−2.00 per 100');
});

it('converts the pace, and nothing else, to the chosen unit', () => {
  const yards = swim('100 FR SCY', [29, 31]);
  expect(read(yards, undefined, 'yd').facts[0]).toEqual({
    label: 'Pace per 100 yd',
    value: '1:00.00',
  });
  expect(read(yards, undefined, 'm').facts[0]).toEqual({
    label: 'Pace per 100 yd',
    value: '1:00.00',
    note: 'The same speed is 1:05.61 per 100 m.',
  });
  expect(read(yards, undefined, 'm').tables).toEqual(read(yards, undefined, 'yd').tables);
});

it('sets a drop-off against the range of its own stroke', () => {
  expect(fact(swim('100 BK LCM', [40, 45]), 'Second-half drop-off')).toMatchObject({
    value: '+5.00',
    note: 'Above the usual range for the 100 Back at this pace, +1.40 to +3.88.',
  });
  expect(fact(swim('100 BR LCM', [40, 45]), 'Second-half drop-off').note).toMatch(/^Within/);
});

it('measures the evenness of breaststroke after the first lap', () => {
  expect(fact(swim('200 BR LCM', [40, 46, 46.5, 46.2]), 'Later laps')).toMatchObject({
    value: '0.50 apart',
    note: expect.stringMatching(/^Very even/),
  });
  expect(fact(swim('200 BR LCM', [40, 44, 47, 50]), 'Later laps').note).toMatch(/^A wider/);
});

it('measures the fade of butterfly in the last quarter', () => {
  expect(fact(swim('100 FL SCM', [16, 19, 20, 23]), 'Last-quarter fade')).toMatchObject({
    value: '+3.50',
    note: expect.stringContaining('Above'),
  });
});

it('has nothing for an unfinished swim', () => {
  const stopped = { ...swim('100 FR SCM', [15, 17, 17, 17]), distance: 200, unfinished: true };
  expect(read(stopped)).toEqual({ tables: [], facts: [] });
});

it('fits four columns and holds only real figures, whatever the splits', () => {
  const fits = fc.property(anySwim, (one) => {
    const readOut = read(one, { ...one, splits: one.splits.slice(1) });
    expect(JSON.stringify(readOut)).not.toMatch(/NaN|Infinity|undefined|-\d/);
    for (const table of readOut.tables) {
      expect(table.headings.length).toBeLessThanOrEqual(4);
      for (const row of rows(table)) expect(row).toHaveLength(table.headings.length);
    }
  });
  fc.assert(fits, { seed: 3, numRuns: 500 });
});
