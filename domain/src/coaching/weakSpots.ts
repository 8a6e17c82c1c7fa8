import type { Ranked } from '../bests';
import { TYPICAL_BAND } from '../pacing/lines';
import { evenLaps, mean } from '../pacing/ratios';
import { type Phase, scoresOf } from '../pacing/scores';
import { MEDLEY_ORDER } from '../strokes/legs';
import { type LegTime, rankedLegs } from '../strokes/medleyLegTimes';
import { commonestFirst, latestOfMainEvent } from './recent';

interface Spot {
  /** False when even the weakest part is about as good as is usual. */
  belowUsual: boolean;
  /** A swim that shows it, and all the swims that were weighed. */
  example: Ranked;
  swimIds: string[];
}

export type WeakPhase = Spot & { kind: 'phase'; phase: Phase; score: number };
export type WeakLeg = Spot & { kind: 'leg'; leg: LegTime };
export type WeakSpot = WeakPhase | WeakLeg;

/** A leg is below usual once it takes this much more of the race than its usual share. */
const LEG_MARGIN = 0.0075;
/** Two laps give the turn and the finish one score, and the finish is then what was measured. */
const PHASE_PRIORITY: Phase[] = ['finish', 'turn', 'start'];

function lowest<T>(items: readonly T[], valueOf: (item: T) => number): T | undefined {
  return [...items].sort((a, b) => valueOf(a) - valueOf(b))[0];
}

function weakestLeg(swims: readonly Ranked[]): WeakLeg | undefined {
  const timed = swims.flatMap((swim) =>
    rankedLegs(swim).map((leg) => ({ swim, leg, over: leg.overMs / swim.totalMs })),
  );
  const meanOver = (legs: typeof timed): number => mean(legs.map(({ over }) => over));
  const byStroke = MEDLEY_ORDER.map((stroke) => timed.filter(({ leg }) => leg.stroke === stroke));
  const weakest = lowest(byStroke, (legs) => -meanOver(legs)) ?? [];
  const shown = lowest(weakest, ({ over }) => -over);
  if (!shown) return undefined;
  return {
    kind: 'leg',
    leg: shown.leg,
    belowUsual: meanOver(weakest) >= LEG_MARGIN,
    example: shown.swim,
    swimIds: weakest.map(({ swim }) => swim.id),
  };
}

function weakestPhase(swims: readonly Ranked[]): WeakPhase | undefined {
  const scored = swims.flatMap((swim) => {
    const scores = scoresOf(swim, evenLaps(swim));
    return scores ? [{ swim, scores }] : [];
  });
  const average = (phase: Phase): number =>
    Math.round(mean(scored.map(({ scores }) => scores[phase])));
  const phase = lowest(PHASE_PRIORITY, average);
  const shown = phase && lowest(scored, ({ scores }) => scores[phase]);
  if (!shown) return undefined;
  return {
    kind: 'phase',
    phase,
    score: average(phase),
    belowUsual: average(phase) < TYPICAL_BAND.from,
    example: shown.swim,
    swimIds: scored.map(({ swim }) => swim.id),
  };
}

/**
 * The weakest leg or phase of each stroke that has splits. Those below usual come first, and
 * among them the main event's stroke, then the strokes most swum.
 */
export function weakSpotsOf(recent: readonly Ranked[]): WeakSpot[] {
  const mainStroke = latestOfMainEvent(recent)?.stroke;
  const isMain = ({ example }: WeakSpot): number => Number(example.stroke === mainStroke);
  return commonestFirst(recent, ({ stroke }) => stroke)
    .flatMap((swims) => weakestLeg(swims) ?? weakestPhase(swims) ?? [])
    .sort((a, b) => Number(b.belowUsual) - Number(a.belowUsual) || isMain(b) - isMain(a));
}
