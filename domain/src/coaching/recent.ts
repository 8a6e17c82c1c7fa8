import { compareByDate, counts, type Ranked } from '../bests';
import { eventKey } from '../events';

const RECENT_SWIMS = 20;

/** The latest swims that count, newest first: a young swimmer soon outgrows older ones. */
export function recentSwims<T extends Ranked>(swims: readonly T[]): T[] {
  return swims
    .filter(counts)
    .sort((a, b) => compareByDate(b, a))
    .slice(0, RECENT_SWIMS);
}

/** Groups by a key, the largest group first. Of equal groups, the one met first leads. */
export function commonestFirst<T>(items: readonly T[], keyOf: (item: T) => string): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** The latest swim of the main event: the one most swum in the usual pool, in the usual stroke. */
export function latestOfMainEvent<T extends Ranked>(recent: readonly T[]): T | undefined {
  const [inUsualPool = []] = commonestFirst(recent, ({ course }) => course);
  const [inUsualStroke = []] = commonestFirst(inUsualPool, ({ stroke }) => stroke);
  return commonestFirst(inUsualStroke, eventKey)[0]?.[0];
}
