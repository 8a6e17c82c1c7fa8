import type { Tip } from '../api/replies';
import { STROKE_NAMES } from '../events';
import { figureOf } from '../pacing/lines';
import { evenLaps } from '../pacing/ratios';
import { type Phase, TYPICAL_SCORE } from '../pacing/scores';
import { STROKE_GUIDES } from '../strokes/guides';
import { formatShare } from '../strokes/stretches';
import { formatTime } from '../time/format';
import { type WeakLeg, type WeakPhase, weakSpotsOf } from './weakSpots';
import { adviceInProse, type Subject, swimInProse } from './wording';

const MOST_PACING_TIPS = 2;

const ROOM_TO_GAIN: Record<Phase, string> = {
  start: 'has room to go out a little faster',
  turn: 'can gain most by holding speed from lap to lap',
  finish: 'can gain most at the end of the race',
};

function phaseText({ name, isChild }: Subject, spot: WeakPhase): string {
  const { phase, score, example, swimIds, belowUsual } = spot;
  const stroke = STROKE_NAMES[example.stroke].full.toLowerCase();
  const over =
    swimIds.length > 1 ? `averages ${score} over ${swimIds.length} swims` : `is ${score}`;
  const finding = belowUsual
    ? `In ${stroke}, ${name} ${ROOM_TO_GAIN[phase]}: the ${phase} score ${over}`
    : `${name} paces ${stroke} well: even the lowest score, for the ${phase}, ${over}`;
  return [
    `${finding}, where ${TYPICAL_SCORE} is typical.`,
    `In the ${swimInProse(example)}, the ${figureOf(phase, evenLaps(example))}.`,
    adviceInProse(STROKE_GUIDES[example.stroke].advice[phase], isChild),
  ].join(' ');
}

function legText({ name, isChild }: Subject, { leg, example, belowUsual }: WeakLeg): string {
  const stroke = STROKE_NAMES[leg.stroke].full;
  const finding = belowUsual
    ? `${stroke} is the medley leg where ${name} can gain most.`
    : `${name} has a well-balanced medley, with a little more to find in ${stroke.toLowerCase()}.`;
  return [
    finding,
    `In the ${swimInProse(example)} it took ${formatTime(leg.legMs)}, or ${formatShare(leg.legMs / example.totalMs)} of the race, where ${formatShare(leg.usualShare)} is usual.`,
    adviceInProse(STROKE_GUIDES[leg.stroke].advice.technique, isChild),
  ].join(' ');
}

/** The weakest phase or leg, and a second from another stroke if that too is below usual. */
export function pacingTips(subject: Subject): Tip[] {
  return weakSpotsOf(subject.recent)
    .filter(({ belowUsual }, index) => index === 0 || belowUsual)
    .slice(0, subject.isChild ? 1 : MOST_PACING_TIPS)
    .map((spot) => ({
      text: spot.kind === 'leg' ? legText(subject, spot) : phaseText(subject, spot),
      basedOnSwimIds: spot.swimIds,
    }));
}
