import { raceName, type SwimEvent } from '../events';
import { formatTime } from '../time/format';
import { type EvenLaps, mean, sum } from './ratios';
import type { Phase } from './scores';

/** Scores in this band are worded as typical. */
export const TYPICAL_BAND = { from: 40, to: 60 };

/** Each names the race, because a figure means little without what is usual there. */
function verdictsOn(race: string): Record<Phase, Record<'low' | 'typical' | 'high', string>> {
  return {
    start: {
      low: `That is a calm opening for the ${race}, so there may be room to go out faster.`,
      typical: `That is a typical opening for the ${race}.`,
      high: `That is a bold opening for the ${race}.`,
    },
    turn: {
      low: `In the ${race} most come out better than that, so there is time to gain here.`,
      typical: `That is about usual in the ${race}.`,
      high: `That is pace well held for the ${race}.`,
    },
    finish: {
      low: `Most have a little more left in the ${race}, so saving some for the end could pay off.`,
      typical: `That is a typical finish for the ${race}.`,
      high: `That is a strong finish for the ${race}.`,
    },
  };
}

function comparedWith(ms: number, otherMs: number, other: string): string {
  const gapMs = Math.round((ms - otherMs) / 10) * 10;
  if (gapMs === 0) return `level with ${other}`;
  return `${formatTime(Math.abs(gapMs))} ${gapMs < 0 ? 'quicker' : 'slower'} than ${other}`;
}

/** What a score was worked out from, to follow "the". Needs two laps or more. */
export function figureOf(phase: Phase, { every, times }: EvenLaps): string {
  const firstMs = sum(times.slice(0, 1));
  const lastMs = sum(times.slice(-1));
  if (times.length === 2) {
    return phase === 'start'
      ? `first ${every} was ${comparedWith(firstMs, lastMs, 'the second')}`
      : `second ${every} was ${comparedWith(lastMs, firstMs, 'the first')}`;
  }
  const middle = times.slice(1, -1);
  if (phase === 'turn') {
    const stepMs = (lastMs - sum(middle.slice(0, 1))) / middle.length;
    return `later ${every}s were each, on average, ${comparedWith(stepMs, 0, 'the one before')}`;
  }
  const [end, endMs] = phase === 'start' ? ['first', firstMs] : ['last', lastMs];
  return `${end} ${every} was ${comparedWith(endMs, mean(middle), 'the pace in the middle')}`;
}

export function lineFor(event: SwimEvent, phase: Phase, score: number, laps: EvenLaps): string {
  const { low, typical, high } = verdictsOn(raceName(event))[phase];
  const verdict = score < TYPICAL_BAND.from ? low : score > TYPICAL_BAND.to ? high : typical;
  return `The ${figureOf(phase, laps)}. ${verdict}`;
}
