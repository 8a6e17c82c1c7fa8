import { expect, it } from 'vitest';

import { matchRows } from './match';

/** Rows are in lanes 1, 2, … and a swimmer's id is their name. */
function match(names, ...swimmers) {
  return matchRows(
    names.map((name, index) => ({ lane: index + 1, name, timeMs: null })),
    swimmers.map((swimmer) => {
      const [name, lane] = [swimmer].flat();
      return { id: name, name, lane };
    }),
  ).map((found) => found && `${found.status} ${found.swimmerId}`);
}

it.each([
  ['ROSSI M', 'Mia Rossi'],
  ['ROSSIM', 'Mia Rossi'],
  ['M. Rossi', 'Mia Rossi'],
  ['Rossi, Mia', 'Mia Rossi'],
  ['Rossi, Mia J', 'Mia Rossi'],
  ['MiaRossi', 'Mia Rossi'],
  ['ROSSIMIA', 'Mia Rossi'],
  ['Rossi, Mia', 'Mia'],
  ['MiaRossi', 'Mia'],
  ['ROSSIMia', 'Mia'],
  ['Rossi, Mia', 'Mia R'],
  ['ROSSI M', 'Rossi, Mia'],
  ['MULLER Zoe', 'Zoë Müller'],
  ['MUELLER Z', 'Zoë Müller'],
  ['OBRIEN L', 'Lily O’Brien'],
  ['VAN DER BERG A', 'Anna van der Berg'],
  ['SMITH JONES A', 'Ava Smith-Jones'],
])('links %s to %s', (shown, known) => {
  expect(match(['KHAN T', shown], known)).toEqual([undefined, `linked ${known}`]);
});

it.each([
  ['ROSSI L', 'Mia Rossi'],
  ['Rossi, Max', 'Mia Rossi'],
  ['Meyer, Mia', 'Mia Rossi'],
  ['ROSSINI M', 'Mia Rossi'],
  ['ROSSI', 'Mia Rossi'],
  ['ROSSI M', 'Mia'],
  ['MIANO T', 'Mia'],
  ['Damian Lee', 'Mia'],
  ['JAMES, Oliver', 'James'],
  ['Smith, Mary-Ann', 'Ann'],
  ['', 'Mia'],
])('does not link %s to %s', (shown, known) => {
  expect(match([shown], known)).not.toContain(`linked ${known}`);
});

it('links neither of two rows or two swimmers that fit equally', () => {
  expect(match(['Rossi, Mia', 'Meyer, Mia'], 'Mia')).toEqual([undefined, undefined]);
  expect(match(['ROSSI M'], 'Mia Rossi', 'Max Rossi')).toEqual([undefined]);
});

it('prefers the closer fit', () => {
  expect(match(['Rossi, Mia'], 'Mia', 'Mia Rossi')).toEqual(['linked Mia Rossi']);
});

it('only suggests by lane, also to settle a tie', () => {
  expect(match(['', ''], ['Mia', 2])).toEqual([undefined, 'suggested Mia']);
  expect(match(['Rossi, Mia', 'Meyer, Mia'], ['Mia', 2])).toEqual([undefined, 'suggested Mia']);
});

it('follows the name when a swimmer has changed lanes', () => {
  expect(match(['ROSSI M', 'KHAN A'], ['Mia Rossi', 2])).toEqual(['linked Mia Rossi', undefined]);
});
