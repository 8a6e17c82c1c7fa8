import { eventKey, eventOf, raceName, type SwimEvent } from '../events';
import { type Problems, problemsOf } from '../records/fields';
import { type Performance, type Split, type Swim, swimSchema } from '../records/swim';
import { type Race, splitsOf } from '../stopwatch/race';
import { allWalls } from '../stopwatch/setup';
import { proposeWalls } from './walls';

/** A swim under review. It may break the rules until it is saved. */
export interface Draft extends Omit<Swim, 'updatedAt'> {
  /** Present when a saved swim is being edited. */
  updatedAt?: string;
  /** `finish` must be answered before saving; `walls` only asks for a look at a proposal. */
  asking?: 'finish' | 'walls';
}

/** The splits, with the finish standing in when there are none. */
export function splitsOrFinish({ splits, distance, totalMs }: Performance): Split[] {
  return splits.length > 0 ? splits : [{ distance, cumulativeMs: totalMs }];
}

/** The total, and whether the swim was finished, follow from the last split. */
function withSplits(draft: Draft, unordered: Split[]): Draft {
  const splits = [...unordered].sort((a, b) => a.distance - b.distance);
  const last = splits.at(-1);
  if (!last) return draft;
  const unfinished = last.distance < draft.distance || undefined;
  const asking = unfinished && !draft.unfinished ? 'finish' : draft.asking;
  return {
    ...draft,
    splits,
    totalMs: last.cumulativeMs,
    unfinished,
    asking: asking === 'finish' && !unfinished ? undefined : asking,
  };
}

/** What stops the draft from being saved, by field. */
export function draftProblems(draft: Draft): Problems {
  return problemsOf(swimSchema.safeParse({ ...draft, updatedAt: draft.swamAt }).error);
}

export function draftFromRace(race: Race, id: string): Draft {
  const { swimmerId, context, meetEventId } = race.setup;
  const { wall = 0, elapsed = 0 } = race.anchor ?? {};
  const swamAt = new Date(wall - elapsed).toISOString();
  const swim = { id, swimmerId, ...eventOf(race.setup), context, meetEventId, swamAt };
  return withSplits({ ...swim, source: 'stopwatch', totalMs: 0, splits: [] }, splitsOf(race));
}

/** The last tap was the finish, so some walls were missed. `walls` are those that could be tapped. */
export function markFinished(draft: Draft, walls: number[]): Draft {
  const times = draft.splits.map((split) => split.cumulativeMs);
  const candidates = walls.length >= times.length ? walls : allWalls(draft);
  const placed = withSplits(draft, proposeWalls(times, candidates, draft));
  return { ...placed, asking: times.length > 1 ? 'walls' : undefined };
}

/** Adds a split, or puts it in place of the one at `replacing`. */
export function putSplit(draft: Draft, split: Split, replacing?: number): Draft {
  const others = splitsOrFinish(draft).filter(({ distance }) => distance !== replacing);
  const onlyTheTotal = draft.splits.length === 0 && others.length === 0;
  return onlyTheTotal && split.distance === draft.distance
    ? { ...draft, totalMs: split.cumulativeMs }
    : withSplits(draft, [...others, split]);
}

export function removeSplit(draft: Draft, at: number): Draft {
  return withSplits(
    draft,
    draft.splits.filter(({ distance }) => distance !== at),
  );
}

/** The walls that have no split, and the wall `keeping`. */
export function freeWalls(draft: Draft, keeping?: number): number[] {
  const taken = new Set(splitsOrFinish(draft).map(({ distance }) => distance));
  return allWalls(draft).filter((wall) => wall === keeping || !taken.has(wall));
}

/** Why the draft's splits cannot move to another event, or undefined when they can. */
export function changeEventProblem({ splits }: Draft, event: SwimEvent): string | undefined {
  const extra = splits.length - allWalls(event).length;
  if (extra <= 0) return undefined;
  return `This swim has more splits than a ${raceName(event)} has walls. Remove ${extra} first.`;
}

/** Corrects the event. Splits keep their walls where those still fit, and are placed anew if not. */
export function changeEvent(draft: Draft, event: SwimEvent): Draft {
  if (eventKey(event) === eventKey(draft)) return draft;
  const moved = { ...draft, ...eventOf(event), meetEventId: undefined };
  const walls = allWalls(event);
  const fits =
    draft.splits.every(({ distance }) => walls.includes(distance)) &&
    (draft.unfinished || draft.distance === event.distance || draft.splits.length === 0);
  return fits ? withSplits(moved, draft.splits) : markFinished(moved, walls);
}
