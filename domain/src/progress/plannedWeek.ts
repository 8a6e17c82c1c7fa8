import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { WeekReply } from '../api/replies';
import type { TrainingPlan } from '../records/trainingPlan';

/** What an id's 64 characters leave after the date and a dash. */
const ID_ROOM = 53;

/** The Monday of an instant's week, in the device's time zone. */
export function mondayOf(now: number): string {
  return format(startOfISOWeek(now), 'yyyy-MM-dd');
}

/**
 * A generated week as a record. Its id follows from the swimmer and the week, so two phones write
 * the same record. Sessions already done stay as they were swum.
 */
export function plannedWeek(
  swimmerId: string,
  { weekStart, sessions }: WeekReply,
  before: TrainingPlan | undefined,
): Omit<TrainingPlan, 'updatedAt'> {
  const done = before?.sessions.filter((session) => session.done) ?? [];
  const ahead = sessions.filter(({ day }) => !done.some((session) => session.day === day));
  return {
    ...before,
    id: before?.id ?? `${weekStart}-${swimmerId.slice(-ID_ROOM)}`,
    swimmerId,
    weekStart,
    sessions: [...done, ...ahead].sort((a, b) => a.day - b.day),
  };
}
