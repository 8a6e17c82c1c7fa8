import { bestOf, compareByDate, type Ranked } from '../bests';
import { compareEvents, COURSES, eventKey, STROKES, type SwimEvent } from '../events';

/** All that one swimmer has swum of one event, whether it counts or not. */
export interface EventLog<T extends Ranked> {
  key: string;
  /** In no set order. */
  swims: T[];
  latest: T;
  best: T | undefined;
}

/** Like `eventKey`, but a number: a string for each of 10,000 swims is slow to build and look up. */
function eventNumber({ stroke, distance, course }: SwimEvent): number {
  const race = distance * STROKES.length + STROKES.indexOf(stroke);
  return race * COURSES.length + COURSES.indexOf(course);
}

/** A log for each event that was swum, in programme order. */
export function eventLogs<T extends Ranked>(swims: readonly T[]): EventLog<T>[] {
  const logs = new Map<number, Pick<EventLog<T>, 'swims' | 'latest'>>();
  swims.forEach((swim) => {
    const log = logs.get(eventNumber(swim));
    if (log) {
      log.swims.push(swim);
      if (compareByDate(swim, log.latest) > 0) log.latest = swim;
    } else logs.set(eventNumber(swim), { swims: [swim], latest: swim });
  });
  return [...logs.values()]
    .map((log) => ({ ...log, key: eventKey(log.latest), best: bestOf(log.swims, log.latest) }))
    .sort((a, b) => compareEvents(a.latest, b.latest));
}

export function lastSwum<T extends Ranked>(logs: readonly EventLog<T>[]): EventLog<T> | undefined {
  return [...logs].sort((a, b) => compareByDate(b.latest, a.latest))[0];
}
