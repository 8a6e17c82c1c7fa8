import { usualShare } from '../pacing/usual';
import type { Performance } from '../records/swim';
import { type MedleyLeg, medleyLegs } from './legs';
import { timeBetween } from './stretches';

export interface LegTime {
  stroke: MedleyLeg['stroke'];
  legMs: number;
  usualShare: number;
  /** Time taken beyond the leg's usual share of this swim's total; negative is quicker. */
  overMs: number;
}

/** A medley's legs from strongest to weakest, or none unless splits bound all four. */
export function rankedLegs(swim: Performance): LegTime[] {
  if (swim.stroke !== 'IM') return [];
  const ranked: LegTime[] = [];
  for (const { stroke, from, to } of medleyLegs(swim)) {
    const legMs = timeBetween(swim, from, to);
    if (legMs === undefined) return [];
    const share = usualShare(swim, from, to);
    ranked.push({ stroke, legMs, usualShare: share, overMs: legMs - share * swim.totalMs });
  }
  return ranked.sort((a, b) => a.overMs - b.overMs);
}
