import { describe, expect, it } from 'vitest';

import { COURSES, eventProblem, POOLS, STROKES } from '../events';
import { event, EVERY_EVENT, swim } from '../test/performances';
import { usualShare } from '../pacing/usual';
import { STROKE_GUIDES, wallName } from './guides';

function cue(text: string, reached: number, nextWall: number, elapsedMs = reached * 700, best?) {
  const splits = reached ? [{ distance: reached, cumulativeMs: elapsedMs }] : [];
  return STROKE_GUIDES[event(text).stroke].cue({
    event: event(text),
    reached,
    nextWall,
    splits,
    best,
  });
}

describe('distances', () => {
  it('follow the pool', () => {
    expect(STROKE_GUIDES.FR.distances('SCY')).toEqual([25, 50, 100, 200, 500, 1000, 1650]);
    expect(STROKE_GUIDES.FR.distances('LCM')).toEqual([50, 100, 200, 400, 800, 1500]);
    expect(STROKE_GUIDES.BK.distances('SCM')).toEqual([25, 50, 100, 200]);
    expect(STROKE_GUIDES.IM.distances('SCY')).toEqual([100, 200, 400]);
    expect(STROKE_GUIDES.IM.distances('LCM')).toEqual([200, 400]);
  });

  it('are all possible', () => {
    for (const stroke of STROKES)
      for (const course of COURSES)
        for (const distance of STROKE_GUIDES[stroke].distances(course))
          expect(eventProblem({ stroke, distance, course })).toBeUndefined();
  });
});

describe('the cue', () => {
  it.each([
    ['FR', 'feet touch', 'a hand touches'],
    ['BK', 'feet touch', 'a hand touches'],
    ['BR', 'both hands touch', 'both hands touch'],
    ['FL', 'both hands touch', 'both hands touch'],
  ])('gives the turn and finish of %s', (stroke, turn, finish) => {
    expect(cue(`100 ${stroke} SCM`, 25, 50)).toEqual({ stroke, touch: turn });
    expect(cue(`100 ${stroke} SCM`, 75, 100)).toEqual({ stroke, touch: finish });
  });

  it('ends each medley leg by the finish rule of its stroke', () => {
    const cues = [0, 25, 50, 75, 100, 125, 150, 175].map((at) => cue('200 IM SCM', at, at + 25));
    expect(cues.map(({ stroke, touch, note }) => [stroke, touch, note])).toEqual([
      ['FL', 'both hands touch', undefined],
      ['FL', 'both hands touch', 'Backstroke next'],
      ['BK', 'feet touch', undefined],
      ['BK', 'a hand touches', 'Breaststroke next'],
      ['BR', 'both hands touch', undefined],
      ['BR', 'both hands touch', 'Freestyle next'],
      ['FR', 'feet touch', undefined],
      ['FR', 'a hand touches', undefined],
    ]);
  });

  it('names no single stroke when a tap spans legs', () => {
    expect(cue('100 IM SCY', 0, 50)).toEqual({
      stroke: 'IM',
      touch: 'a hand touches',
      note: 'Tap at the end of the backstroke',
    });
  });

  it('counts lengths down to the bell', () => {
    expect(cue('1650 FR SCY', 1500, 1550).note).toBe('6 lengths left');
    expect(cue('1650 FR SCY', 1550, 1600).note).toBe('4 lengths left');
    expect(cue('1650 FR SCY', 1600, 1650).note).toBe('Bell lap');
    expect(cue('800 FR LCM', 700, 750).note).toBe('Bell lap');
    expect(cue('800 FR LCM', 750, 800).note).toBe('Last length');
    expect(cue('800 FR LCM', 0, 800)).toEqual({ stroke: 'FR', touch: 'a hand touches' });
  });

  it('projects a finish that allows for the dive, or follows the PB', () => {
    expect(cue('400 FR LCM', 50, 100, 30_000).projectedMs).toBeGreaterThan(255_000);
    expect(cue('400 FR LCM', 50, 100, 30_000).projectedMs).toBeLessThan(266_000);
    const best = swim('400 FR LCM', [60, 80, 80, 80]);
    expect(cue('400 FR LCM', 100, 150, 57_000, best).projectedMs).toBe(285_000);
  });
});

it('names walls', () => {
  expect(wallName(event('200 FR SCM'), 50)).toBe('50');
  expect([25, 50, 75, 150, 200].map((at) => wallName(event('200 IM SCM'), at))).toEqual([
    '25 Fly',
    '50 Fly',
    '75 Back',
    '150 Breast',
    '200 Free',
  ]);
});

describe('usualShare', () => {
  it('knows the dive and the medley legs', () => {
    expect(usualShare(event('100 BR LCM'), 0, 50)).toBeCloseTo(1 / 2.13, 4);
    expect(usualShare(event('200 IM LCM'), 100, 150)).toBeCloseTo(0.2922, 3);
  });

  it('adds up to the race, and keeps every length plausible, in every event', () => {
    for (const raced of EVERY_EVENT) {
      const { length } = POOLS[raced.course];
      const lengths = raced.distance / length;
      const shares = Array.from({ length: lengths }, (_, index) =>
        usualShare(raced, index * length, (index + 1) * length),
      );
      expect(shares.reduce((a, b) => a + b)).toBeCloseTo(1, 9);
      expect(Math.min(...shares) * lengths).toBeGreaterThan(0.7);
      expect(Math.max(...shares) * lengths).toBeLessThan(1.2);
    }
  });
});
