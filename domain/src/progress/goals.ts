import { bestOf, type Ranked } from '../bests';
import type { SwimEvent } from '../events';
import type { Goal } from '../records/goal';
import { formatTime } from '../time/format';
import { historyOf } from './history';

export type Target = SwimEvent & Pick<Goal, 'targetMs' | 'startMs'>;

/**
 * How far the PB has come from where it stood when the goal was set, or from the event's first
 * swim if there was no PB then. A whole number from 0 to 100, and 100 only once the goal is met.
 */
export function goalPercent(goal: Target, swims: readonly Ranked[]): number {
  const history = historyOf(swims, goal);
  const best = bestOf(history, goal);
  if (!best) return 0;
  if (best.totalMs <= goal.targetMs) return 100;
  const startMs = goal.startMs ?? (history[0] ?? best).totalMs;
  if (best.totalMs >= startMs) return 0;
  return Math.floor((100 * (startMs - best.totalMs)) / (startMs - goal.targetMs));
}

/** Why a time is no goal for a swimmer with this best, or undefined when it is one. */
export function targetProblem(targetMs: number, best: Ranked | undefined): string | undefined {
  return best && targetMs >= best.totalMs
    ? `The best is already ${formatTime(best.totalMs)}. Choose a faster target.`
    : undefined;
}
