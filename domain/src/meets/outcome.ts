import { bestOf, compareByDate, verdictOn } from '../bests';
import type { Swim } from '../records/swim';
import { formatGap, formatTime } from '../time/format';

interface Outcome {
  /** `34.90 · −0.30` */
  text: string;
  wasBest: boolean;
}

/** A result against the best that the swimmer brought to the race, so later swims never alter it. */
export function outcomeOf(result: Swim, swims: readonly Swim[]): Outcome {
  const earlier = swims.filter((swim) => compareByDate(swim, result) < 0);
  const { outcome, gapMs } = verdictOn(result, bestOf(earlier, result));
  const voided = result.disqualified ? 'Disqualified' : 'Not finished';
  const remark =
    outcome === 'void' ? voided : gapMs === undefined ? 'First time' : formatGap(gapMs);
  return {
    text: `${formatTime(result.totalMs)} · ${remark}`,
    wasBest: outcome === 'best' || outcome === 'first',
  };
}
