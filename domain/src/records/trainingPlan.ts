import * as z from 'zod';

import { baseFields, dateField, idField, lineField, orElse, wholeField } from './fields';

export const trainingSessionSchema = z.object({
  /** Days after `weekStart`, which is a Monday. */
  day: wholeField('The day', 0, 6),
  focus: lineField('a focus', 120),
  sets: z.array(lineField('a set', 240)).max(20),
  done: orElse(z.boolean(), false),
});

const daysOf = z.array(z.looseObject({ day: z.number() }));

/** A week that has a day 7 and no day 0 was numbered from 1. */
function numberedFromZero(sessions: unknown): unknown {
  const { data: week = [] } = daysOf.safeParse(sessions);
  const days = week.map(({ day }) => day);
  if (!days.includes(7) || days.includes(0)) return sessions;
  return week.map((session) => ({ ...session, day: session.day - 1 }));
}

export const trainingPlanSchema = z.object({
  ...baseFields,
  swimmerId: idField,
  weekStart: dateField,
  sessions: z.preprocess(numberedFromZero, z.array(trainingSessionSchema).max(14)),
});

export type TrainingSession = z.output<typeof trainingSessionSchema>;
export type TrainingPlan = z.output<typeof trainingPlanSchema>;
