import { counts } from '../bests';
import type { Performance } from '../records/swim';
import { lineFor } from './lines';
import { evenLaps, mean } from './ratios';
import { type Phase, scoresOf, TYPICAL_SCORE } from './scores';

interface PhaseScore {
  /** 0 to 100; 50 is typical for the event. */
  score: number;
  line: string;
  /** False for the neutral score of a swim that was timed as one lap. */
  compared: boolean;
}

interface Analysis {
  start: PhaseScore;
  turn?: PhaseScore;
  finish: PhaseScore;
}

interface AverageScores extends Record<Phase, number> {
  swimCount: number;
}

const NEUTRAL: PhaseScore = {
  score: TYPICAL_SCORE,
  line: 'Nothing to compare: this needs at least two laps of equal length.',
  compared: false,
};

/** How a swim was paced. Undefined without splits, and for a disqualified or unfinished swim. */
export function analyse(swim: Performance): Analysis | undefined {
  if (!counts(swim) || swim.splits.length === 0) return undefined;
  const laps = evenLaps(swim);
  const scores = scoresOf(swim, laps);
  if (!scores) return { start: NEUTRAL, finish: NEUTRAL };
  const explained = (phase: Phase): PhaseScore => ({
    score: scores[phase],
    line: lineFor(swim, phase, scores[phase], laps),
    compared: true,
  });
  return { start: explained('start'), turn: explained('turn'), finish: explained('finish') };
}

/** Whole-number means over the swims that have laps to compare; undefined when none has. */
export function averageScores(swims: readonly Performance[]): AverageScores | undefined {
  const scored = swims.filter(counts).flatMap((swim) => scoresOf(swim, evenLaps(swim)) ?? []);
  if (scored.length === 0) return undefined;
  const average = (phase: Phase): number => Math.round(mean(scored.map((scores) => scores[phase])));
  return {
    start: average('start'),
    turn: average('turn'),
    finish: average('finish'),
    swimCount: scored.length,
  };
}
