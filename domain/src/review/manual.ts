import { eventOf } from '../events';
import type { Problems } from '../records/fields';
import type { Split } from '../records/swim';
import { allWalls, type Setup } from '../stopwatch/setup';
import { readFinalTime, readTime } from '../time/parse';
import { type Draft, draftProblems } from './draft';

export interface TypedSwim {
  id: string;
  swamAt: string;
  finalTime: string;
  /** The text typed for each wall, by distance. A blank one is a gap. */
  splits: Record<number, string>;
}

/** The walls before the finish at which something is typed. */
export function typedWalls(setup: Setup, splits: TypedSwim['splits']): number[] {
  return allWalls(setup).filter((wall) => wall < setup.distance && splits[wall]?.trim());
}

/** A draft of what was typed, or its problems under `finalTime` and under each wall's distance. */
export function draftFromTyped(
  setup: Setup,
  typed: TypedSwim,
): { draft?: Draft; problems: Problems } {
  const problems: Problems = {};
  const final = readFinalTime(typed.finalTime, setup.course);
  if (final.problem) problems.finalTime = final.problem;
  const splits: Split[] = [];
  for (const distance of typedWalls(setup, typed.splits)) {
    const { ms, problem } = readTime(typed.splits[distance] ?? '', setup.course);
    if (ms === undefined) problems[distance] = problem;
    else splits.push({ distance, cumulativeMs: ms });
  }
  if (final.ms === undefined) return { problems };

  if (splits.length > 0) splits.push({ distance: setup.distance, cumulativeMs: final.ms });
  const { swimmerId, context, meetEventId } = setup;
  const { id, swamAt } = typed;
  const swim = { id, swimmerId, ...eventOf(setup), context, meetEventId, swamAt };
  const draft: Draft = { ...swim, source: 'manual', totalMs: final.ms, splits };
  const broken = draftProblems(draft);
  splits.forEach(({ distance }, index) => {
    const problem = broken[`splits.${index}`];
    if (problem) problems[distance === setup.distance ? 'finalTime' : distance] = problem;
  });
  return Object.keys(problems).length > 0 ? { problems } : { draft, problems };
}
