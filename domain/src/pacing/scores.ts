import type { SwimEvent } from '../events';
import type { UsualRange } from './norms';
import { endsRatio, type EvenLaps, lapRatios } from './ratios';
import { usualHalves, usualRatios } from './usual';

export const PHASES = ['start', 'turn', 'finish'] as const;
export type Phase = (typeof PHASES)[number];

export const TYPICAL_SCORE = 50;

/**
 * A lower ratio scores higher: 75 at the 10th percentile, 50 at the median, 25 at the 90th.
 * Club swimmers vary more than the norms do, and a straight line would put one in ten of them at
 * 0 or 100. So outside the usual range each further step halves what is left of the scale.
 */
function scoreOf(ratio: number, [p10, median, p90]: UsualRange): number {
  const steps =
    ratio < median ? (median - ratio) / (median - p10) : (ratio - median) / (p90 - median);
  const swing = steps <= 1 ? steps / 2 : 1 - 2 ** -steps;
  return Math.round(TYPICAL_SCORE * (ratio < median ? 1 + swing : 1 - swing));
}

/** Finding a norm costs more than scoring against it, and a history repeats a few events. */
function remembered<T>(find: (event: SwimEvent, every: number) => T): typeof find {
  const found = new Map<string, T>();
  return (event, every) => {
    const key = `${event.stroke} ${event.distance} ${every}`;
    const norm = found.get(key) ?? find(event, every);
    found.set(key, norm);
    return norm;
  };
}

const halvesNorm = remembered(usualHalves);
const lapsNorm = remembered(usualRatios);

/** Undefined for a single lap, which has nothing to be compared with. */
export function scoresOf(
  event: SwimEvent,
  { every, times }: EvenLaps,
): Record<Phase, number> | undefined {
  if (times.length < 2) return undefined;
  if (times.length === 2) {
    const held = scoreOf(endsRatio(times), halvesNorm(event, every));
    return { start: 100 - held, turn: held, finish: held };
  }
  const ratios = lapRatios(times);
  const usual = lapsNorm(event, every);
  return {
    start: scoreOf(ratios.firstToMiddle, usual.firstToMiddle),
    turn: scoreOf(ratios.nextToPrevious, usual.nextToPrevious),
    finish: scoreOf(ratios.lastToMiddle, usual.lastToMiddle),
  };
}
