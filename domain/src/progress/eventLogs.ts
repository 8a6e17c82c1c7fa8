import { bestOf, compareByDate, type Ranked } from '../bests';
import { compareEvents, eventKey } from '../events';

/** All that one swimmer has swum of one event, whether it counts or not. */
export interface EventLog<T extends Ranked> {
  key: string;
  /** In no set order, since only the event on show is worth sorting. */
  swims: T[];
  latest: T;
  best: T | undefined;
}

/** A log for each event that was swum, in programme order. */
export function eventLogs<T extends Ranked>(swims: readonly T[]): EventLog<T>[] {
  const logs = new Map<string, Omit<EventLog<T>, 'best'>>();
  for (const swim of swims) {
    const key = eventKey(swim);
    const log = logs.get(key);
    if (log) {
      log.swims.push(swim);
      if (compareByDate(swim, log.latest) > 0) log.latest = swim;
    } else logs.set(key, { key, swims: [swim], latest: swim });
  }
  return [...logs.values()]
    .map((log) => ({ ...log, best: bestOf(log.swims, log.latest) }))
    .sort((a, b) => compareEvents(a.latest, b.latest));
}

export function lastSwum<T extends Ranked>(logs: readonly EventLog<T>[]): EventLog<T> | undefined {
  return [...logs].sort((a, b) => compareByDate(b.latest, a.latest))[0];
}
