import * as z from 'zod';

import { eventProblem } from '../events';
import { totalProblem } from '../time/limits';
import {
  baseFields,
  courseField,
  dateField,
  distanceField,
  idField,
  optional,
  report,
  strokeField,
} from './fields';

export const goalSchema = z
  .object({
    ...baseFields,
    swimmerId: idField,
    stroke: strokeField,
    distance: distanceField,
    course: courseField,
    targetMs: z.int('The target is in whole milliseconds.'),
    dueDate: dateField,
    /** The personal best when the goal was set. */
    startMs: optional(z.int().positive()),
  })
  .superRefine((goal, context) => {
    report(context, ['distance'], eventProblem(goal));
    report(context, ['targetMs'], totalProblem(goal.targetMs));
  });

export type Goal = z.output<typeof goalSchema>;
