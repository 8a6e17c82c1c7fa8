import { describe, expect, it } from 'vitest';

import { assembleRows } from './rows';
import { agreedTime, looksLikeTime, withTimesJoined } from './times';

/** Words placed as on a board of fixed-width type. A `?` makes a word doubtful. */
function wordsOf(line, row = 0) {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text: text.replace('?', ''),
    confidence: text.includes('?') ? 0.3 : 1,
    left: index * 20,
    right: (index + text.length) * 20,
    top: row * 40,
    bottom: row * 40 + 30,
  }));
}

function read(...lines) {
  const timed = (word) =>
    looksLikeTime(word.text) ? { ...word, timeMs: agreedTime([word, word]) } : word;
  return assembleRows(lines.map((line, row) => wordsOf(line, row).map(timed))).map(
    ({ lane, name, timeMs }) => [lane, name, timeMs],
  );
}

describe('assembleRows', () => {
  it('leaves out titles, records, clocks, reaction times and gaps', () => {
    expect(
      read(
        'EVENT 7  HEAT 2                12:45',
        'WR  HANSEN B            23.61',
        '0   ROSSI M      0.71   34.90',
        '1   KHAN A       0.68   45.10  +10.20',
        '2   DIAZ L       0.80   36.00  +1.10',
      ),
    ).toEqual([
      [0, 'ROSSI M', 34_900],
      [1, 'KHAN A', 45_100],
      [2, 'DIAZ L', 36_000],
    ]);
  });

  it('tells lanes from places by the order of the times', () => {
    const rows = read(
      '1   2   EVANS F   1:16.95',
      '2   3   GOMEZ O   1:17.05',
      '3   10  BRANDT K  1:19.32',
      '4   5   NOVAK N   1:24.56',
    );
    expect(rows.map(([lane]) => lane)).toEqual([2, 3, 10, 5]);
  });

  it('believes the headings when both columns could be places', () => {
    expect(read('PLACE  LANE  TIME', '  1     4    30.10', '  2     5    31.20')).toEqual([
      [4, '', 30_100],
      [5, '', 31_200],
    ]);
  });

  it('keeps ages and clubs out of a heat sheet, whose heats may stand side by side', () => {
    expect(
      read(
        'Lane Name       Age Team    Seed      Lane Name       Age Team    Seed',
        '1    Rossi, Mia  9  TAC  1:04.59      2    Park, Ben  10  TAC    58.10',
        '2    Khan, Ava  10  RSA       NT      3    Olsen, Kai  9  RSA    57.20',
        '3    Diaz, Zoe   8  TAC  1:06.00      4    Walsh, Sam 10  TAC    59.30',
      ),
    ).toEqual([
      [1, 'Rossi, Mia', 64_590],
      [2, 'Khan, Ava', null],
      [3, 'Diaz, Zoe', 66_000],
      [2, 'Park, Ben', 58_100],
      [3, 'Olsen, Kai', 57_200],
      [4, 'Walsh, Sam', 59_300],
    ]);
  });

  it('counts its way to an unread lane, but skips an empty one', () => {
    const rows = read(
      '    ROSSI  35.00',
      '2   KHAN   34.00',
      '3',
      '4   DIAZ   36.00',
      '5   PARK   33.00',
    );
    expect(rows.map(([lane]) => lane)).toEqual([1, 2, 4, 5]);
  });

  it('makes no lane of a record or a clock beside the rows', () => {
    const rows = read(
      '    Best ever   31.00',
      '1   ROSSI   CR  35.00',
      '2   KHAN    NR  34.00',
      '             12:45:30',
    );
    expect(rows.map(([lane]) => lane)).toEqual([1, 2]);
  });

  it('takes the final time beside a split or a seed time, and neither if it cannot tell', () => {
    expect(read('4  ROSSI  31.20  1:05.32')).toEqual([[4, 'ROSSI', 65_320]]);
    const row = '4     ROSSI  1:07.00  1:05.32';
    expect(read('Lane  Name   Seed     Finals', row)).toEqual([[4, 'ROSSI', 65_320]]);
    expect(read(row)).toEqual([[4, 'ROSSI', null]]);
  });

  it('blanks a doubtful time, one far from the rest, and a disqualified one', () => {
    const rows = read(
      '1   ROSSI  1:05.32',
      '2   KHAN   1:04.10?',
      '3   DIAZ     12.27',
      '4   PARK   1:03.00  DQ',
      '5   OLSEN  1:02.00',
    );
    expect(rows.map(([, , timeMs]) => timeMs)).toEqual([65_320, null, null, null, 62_000]);
  });

  it('believes a 9 on a board without names only if a 7 was read too', () => {
    const times = (...lines) => read(...lines).map(([, , timeMs]) => timeMs);
    expect(times('1   30.95', '2   28.88')).toEqual([null, 28_880]);
    expect(times('1   30.95', '2   27.88')).toEqual([30_950, 27_880]);
  });

  it('finds no rows in other text', () => {
    expect(read('NO DIVING', 'Open until 21:30')).toEqual([]);
  });
});

describe('agreedTime', () => {
  const agreed = (...texts) => agreedTime(texts.map((text) => ({ text, confidence: 0.9 })));

  it.each([
    ['1:05.32', 65_320],
    ['1:0532', 65_320],
    ['1.O5,32', 65_320],
    ['5834', 58_340],
    ['x1:05.32Y', 65_320],
    ['1:05.3', null],
    ['12:45', null],
    ['1:65.32', null],
    ['5.32', null],
  ])('reads %s as %s', (text, ms) => {
    expect(agreed(text, text)).toBe(ms);
  });

  it('needs a second reading, and no other time', () => {
    expect(agreed('34.90', '34.9')).toBeNull();
    expect(agreed('1:07.45', '1:07.45', '1:09.45')).toBeNull();
  });
});

it('joins the pieces of a time, but not a place or reaction time before it', () => {
  const joined = (line) => withTimesJoined(wordsOf(line)).map(({ text }) => text);
  expect(joined('3 4:5 1.43')).toEqual(['3', '4:51.43']);
  expect(joined('2 0.71 2 29.16')).toEqual(['2', '0.71', '2', '29.16']);
});
