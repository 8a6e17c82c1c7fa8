import * as z from 'zod';

import { baseFields, dateField, idField, lineField, wholeField } from './fields';

export const trainingSessionSchema = z.object({
  /** Days after `weekStart`, which is a Monday. */
  day: wholeField('The day', 0, 6),
  focus: lineField('a focus', 120),
  sets: z.array(lineField('a set', 240)).max(20),
  done: z.boolean().default(false),
});

export const trainingPlanSchema = z.object({
  ...baseFields,
  swimmerId: idField,
  weekStart: dateField,
  sessions: z.array(trainingSessionSchema).max(14),
});

export type TrainingSession = z.output<typeof trainingSessionSchema>;
export type TrainingPlan = z.output<typeof trainingPlanSchema>;
