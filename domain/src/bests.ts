import { compareEvents, eventKey, type SwimEvent } from './events';
import type { Performance, Swim } from './records/swim';

/** What ranking needs of a swim. Every function here takes the swims of one swimmer. */
export type Ranked = Performance & Pick<Swim, 'id' | 'swamAt'>;

/** Only a legal, finished swim can be a best, or feed a chart, score or tip. */
export function counts(swim: Performance): boolean {
  return !swim.disqualified && !swim.unfinished;
}

/** Oldest first. The id breaks ties, so that every phone agrees. */
export function compareByDate(a: Ranked, b: Ranked): number {
  if (a.swamAt !== b.swamAt) return a.swamAt < b.swamAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** Of two equal times, the earlier swim holds the best. */
function beats(swim: Ranked, holder: Ranked | undefined): boolean {
  return !holder || (swim.totalMs - holder.totalMs || compareByDate(swim, holder)) < 0;
}

/** The personal best of each event, by `eventKey`, in programme order. */
export function bestsByEvent<T extends Ranked>(swims: readonly T[]): Map<string, T> {
  const bests = new Map<string, T>();
  for (const swim of swims) {
    const key = eventKey(swim);
    if (counts(swim) && beats(swim, bests.get(key))) bests.set(key, swim);
  }
  return new Map([...bests].sort(([, a], [, b]) => compareEvents(a, b)));
}

/** The personal best of one event, leaving out the swim with id `exceptId`. */
export function bestOf<T extends Ranked>(
  swims: readonly T[],
  { stroke, distance, course }: SwimEvent,
  exceptId?: string,
): T | undefined {
  let best: T | undefined;
  for (const swim of swims) {
    const sameEvent =
      swim.stroke === stroke && swim.distance === distance && swim.course === course;
    if (sameEvent && swim.id !== exceptId && counts(swim) && beats(swim, best)) best = swim;
  }
  return best;
}

/** The ids of the swims that were a personal best on the day they were swum. */
export function bestsWhenSwum(swims: readonly Ranked[]): Set<string> {
  const holders = new Map<string, Ranked>();
  const ids = new Set<string>();
  for (const swim of swims.filter(counts).sort(compareByDate)) {
    if (beats(swim, holders.get(eventKey(swim)))) {
      holders.set(eventKey(swim), swim);
      ids.add(swim.id);
    }
  }
  return ids;
}

export interface Verdict {
  outcome: 'first' | 'best' | 'equal' | 'slower' | 'void';
  /** Against the best of the other swims; negative is faster. */
  gapMs?: number;
}

/** How a swim stands against `rival`, the best of the swimmer's other swims of that event. */
export function verdictOn(swim: Performance, rival: Performance | undefined): Verdict {
  if (!counts(swim)) return { outcome: 'void' };
  if (!rival) return { outcome: 'first' };
  const gapMs = swim.totalMs - rival.totalMs;
  if (gapMs === 0) return { outcome: 'equal', gapMs };
  return { outcome: gapMs < 0 ? 'best' : 'slower', gapMs };
}
