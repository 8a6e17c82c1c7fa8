import { expect, test } from 'vitest';

import { matchingEntry, replaceResult } from '../results';
import { allWalls } from '../stopwatch/setup';
import {
  changeEvent,
  changeEventProblem,
  draftFromRace,
  draftProblems,
  markFinished,
  putSplit,
  removeSplit,
} from './draft';
import { draftFromTyped } from './manual';
import { lapNotes } from './notes';
import { resumeFromDraft } from './resume';

const setup = {
  swimmerId: 'mia-00001',
  stroke: 'FR',
  distance: 100,
  course: 'SCM',
  tapAt: 'length',
  context: 'meet',
} as const;

function timed(seconds, event = {}) {
  const anchor = { wall: 1.8e12, touch: 0, elapsed: 0, launch: '' };
  const race = { setup: { ...setup, ...event }, anchor, taps: seconds.map((s) => s * 1000) };
  return draftFromRace(race, 'swim-0001');
}
const walls = (draft) => draft.splits.map(({ distance }) => distance);
const finished = (draft) => markFinished(draft, allWalls(draft));

test('fewer taps than walls is unfinished until the user says otherwise', () => {
  const draft = timed([15, 32]);
  expect(draft).toMatchObject({ asking: 'finish', unfinished: true, totalMs: 32_000 });
  expect(finished(draft)).toMatchObject({ asking: 'walls', unfinished: undefined });
});

test.each([
  [[32, 67], {}, [50, 100]],
  [[15, 50, 67], {}, [25, 75, 100]],
  [[32, 49, 67], {}, [50, 75, 100]],
  [[67], {}, [100]],
  [[75, 162, 262, 341], { stroke: 'IM', distance: 400 }, [100, 200, 300, 400]],
])('taps at %j are placed at their walls, and none is invented', (seconds, event, expected) => {
  const draft = finished(timed(seconds, event));
  expect(walls(draft)).toEqual(expected);
  expect(draft.splits.map((split) => split.cumulativeMs / 1000)).toEqual(seconds);
  expect(draftProblems(draft)).toEqual({});
});

test('one missed wall is found anywhere in a fading 1500', () => {
  const event = { ...setup, distance: 1500 };
  const seconds = allWalls(event).map((_, lap) => 16 + lap * 18 + lap * lap * 0.03);
  for (let missed = 0; missed < 59; missed += 1) {
    const draft = finished(timed(seconds.toSpliced(missed, 1), event));
    expect(walls(draft)).toEqual(allWalls(event).toSpliced(missed, 1));
  }
});

test('the total follows the last split, and splits must increase', () => {
  const draft = timed([15, 32, 49, 67]);
  expect(putSplit(draft, { distance: 100, cumulativeMs: 66_500 }, 100).totalMs).toBe(66_500);
  const broken = putSplit(draft, { distance: 50, cumulativeMs: 14_000 }, 50);
  expect(draftProblems(broken)).toEqual({ 'splits.1': expect.stringContaining('must increase') });
  expect(removeSplit(draft, 100)).toMatchObject({ totalMs: 49_000, asking: 'finish' });
});

test('correcting the event keeps every time', () => {
  const draft = timed([32, 67, 103, 138]);
  expect(walls(changeEvent(draft, { ...setup, distance: 200 }))).toEqual([50, 100, 150, 200]);
  expect(walls(changeEvent(draft, { ...setup, stroke: 'BK' }))).toEqual([25, 50, 75, 100]);
  expect(changeEventProblem(draft, { ...setup, distance: 50 })).toMatch(/Remove 2/);
  const shorter = changeEvent(timed([15, 32]), { ...setup, distance: 50 });
  expect(shorter).toMatchObject({ unfinished: undefined, asking: undefined, totalMs: 32_000 });
});

test('odd laps get a note, and a dive or a breaststroke leg does not', () => {
  expect(lapNotes(timed([15, 15.6, 33, 50]))[1]).toMatch(/doubled/);
  expect(lapNotes(timed([15, 50, 67, 84]))[1]).toMatch(/missed/);
  expect(lapNotes(timed([7, 15, 23, 31]))[0]).toMatch(/3 m\/s/);
  expect(lapNotes(timed([15, 36, 62, 81], { stroke: 'IM' })).filter(Boolean)).toEqual([]);
});

test('typed splits may have gaps, and each problem stands at its own field', () => {
  const typed = (finalTime, splits) =>
    draftFromTyped(setup, { id: 'swim-0001', swamAt: '2027-01-02T10:00:00Z', finalTime, splits });
  expect(walls(typed('10532', { 25: ' ', 50: '31,2' }).draft)).toEqual([50, 100]);
  expect(typed('10532', {}).draft.splits).toEqual([]);
  expect(Object.keys(typed('10532', { 25: '20', 50: '19', 75: 'x' }).problems)).toEqual([
    '50',
    '75',
  ]);
  expect(typed('30.00', { 50: '31.2' }).problems.finalTime).toMatch(/must increase/);
});

test('an official time takes the place of the hand time, with the splits that fit', () => {
  const hand = timed([15, 32, 49, 67]);
  const official = (totalMs) => ({
    ...hand,
    id: 'swim-0002',
    source: 'manual',
    totalMs,
    splits: [],
  });
  const replaced = replaceResult(hand, official(67_210));
  expect(replaced).toMatchObject({ id: hand.id, source: 'manual', totalMs: 67_210 });
  expect(walls(replaced)).toEqual([25, 50, 75, 100]);
  expect(draftProblems(replaced)).toEqual({});
  expect(walls(replaceResult(hand, official(48_000)))).toEqual([25, 50, 100]);
});

test('resuming takes back only a tap that would still finish the race', () => {
  const taps = [15_000, 16_000, 32_000, 49_000];
  const race = { setup, taps, stoppedBy: 'lastWall' } as const;
  const draft = draftFromRace(race, 'swim-0001');
  const resumed = (corrected) => resumeFromDraft(race, corrected);
  expect(resumed(draft)).toMatchObject({ taps: taps.slice(0, 3), stoppedBy: undefined });
  expect(resumed(removeSplit(draft, 50)).taps).toEqual([15_000, 32_000, 49_000]);
  const longer = resumed(changeEvent(draft, { ...setup, distance: 200 }));
  expect(longer).toMatchObject({ setup: { distance: 200 }, taps });
});

test('a swim finds its entry by the day in the meet’s zone', () => {
  const meet = { id: 'meet', course: 'SCM', timeZone: 'America/Los_Angeles' };
  const entry = { ...setup, meetId: 'meet', startAt: '2027-01-16T23:30:00.000Z' };
  const match = (swamAt) => matchingEntry({ ...timed([15, 32, 49, 67]), swamAt }, [entry], [meet]);
  expect(match('2027-01-17T00:10:00.000Z')).toBe(entry);
  expect(match('2027-01-16T02:00:00.000Z')).toBeUndefined();
});
