import type { Tip } from '../api/replies';
import type { Trended } from '../progress/trends';
import { ageBandOf, type Coached } from './ages';
import { type DatedTarget, goalTip } from './goalTip';
import { pacingTips } from './pacingTips';
import { recentSwims } from './recent';
import { doublingTip, nextStepTip, trendTip } from './timeTips';

/** Counted in legal, finished swims. */
export const MIN_SWIMS_FOR_TIPS = 3;
const MOST_TIPS = 4;

export interface TipsRequest {
  swimmer: Coached;
  /** This swimmer's swims and goals, without the deleted ones. */
  swims: readonly Trended[];
  goals: readonly DatedTarget[];
  /** Epoch milliseconds. */
  now: number;
}

/** One to four tips, written by rules; none below `MIN_SWIMS_FOR_TIPS`. */
export function writeTips({ swimmer, swims, goals, now }: TipsRequest): Tip[] {
  const recent = recentSwims(swims);
  if (recent.length < MIN_SWIMS_FOR_TIPS) return [];
  const subject = { name: swimmer.name, isChild: ageBandOf(swimmer, now).isChild, swims, recent };
  return [
    trendTip(subject),
    ...pacingTips(subject),
    goalTip(subject, goals, now),
    doublingTip(subject),
    nextStepTip(subject),
  ]
    .filter((tip) => tip !== undefined)
    .slice(0, MOST_TIPS);
}
