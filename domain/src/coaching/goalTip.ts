import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Tip } from '../api/replies';
import { bestOf } from '../bests';
import { lengthCount } from '../events';
import type { Target } from '../progress/goals';
import type { Goal } from '../records/goal';
import { formatTime } from '../time/format';
import { eventInProse, type Subject } from './wording';

export type DatedTarget = Target & Pick<Goal, 'dueDate'>;

/** A goal further than this part of the best is better taken in steps. */
const LONG_WAY = 0.05;

function goalText(name: string, goal: DatedTarget, bestMs: number, isOverdue: boolean): string {
  const named = `the goal of ${formatTime(goal.targetMs)} in the ${eventInProse(goal)}`;
  const toGoMs = bestMs - goal.targetMs;
  if (toGoMs <= 0) {
    return `${name} has reached ${named}, with ${formatTime(bestMs)}. Enjoy it, then choose the next one.`;
  }
  const lengths = lengthCount(goal);
  const each =
    lengths > 1 ? `, about ${formatTime(Math.ceil(toGoMs / lengths / 10) * 10)} a length` : '';
  const standing = `With a best of ${formatTime(bestMs)}, ${name} is ${formatTime(toGoMs)} from ${named}${each}.`;
  if (isOverdue)
    return `${standing} Its date has passed, so pick a new one: the work still counts.`;
  const due = `It is set for ${format(parseISO(goal.dueDate), 'd MMMM yyyy')}`;
  return toGoMs > bestMs * LONG_WAY
    ? `${standing} ${due}. That is a big step, so aim for ${formatTime(bestMs - toGoMs / 3)} first.`
    : `${standing} ${due}, and a little at the start and at each wall adds up.`;
}

/** The open goal that is due soonest; failing that, the latest one that is met or overdue. */
export function goalTip(
  { name, swims }: Subject,
  goals: readonly DatedTarget[],
  now: number,
): Tip | undefined {
  const today = new Date(now).toISOString().slice(0, 10);
  const begun = goals
    .flatMap((goal) => {
      const best = bestOf(swims, goal);
      return best ? [{ goal, best, isOverdue: goal.dueDate < today }] : [];
    })
    .sort((a, b) => a.goal.dueDate.localeCompare(b.goal.dueDate));
  const chosen =
    begun.find(({ goal, best, isOverdue }) => !isOverdue && best.totalMs > goal.targetMs) ??
    begun.at(-1);
  if (!chosen) return undefined;
  const { goal, best, isOverdue } = chosen;
  return { text: goalText(name, goal, best.totalMs, isOverdue), basedOnSwimIds: [best.id] };
}
