import * as z from 'zod';

import { eventProblem, POOLS, type SwimEvent } from '../events';
import { formatTime } from '../time/format';
import { totalProblem } from '../time/limits';
import {
  baseFields,
  courseField,
  distanceField,
  idField,
  instantField,
  optional,
  orElse,
  report,
  strokeField,
} from './fields';

const SOURCES = ['stopwatch', 'manual', 'ocr'] as const;
const CONTEXTS = ['training', 'meet'] as const;

const splitSchema = z.object({
  distance: z.int('A split needs a distance.'),
  cumulativeMs: z.int('A split needs a time in whole milliseconds.'),
});

export type Split = z.output<typeof splitSchema>;

/** A timed swim of an event, saved or not. Splits may have gaps, and may be empty. */
export interface Performance extends SwimEvent {
  totalMs: number;
  splits: Split[];
  disqualified?: boolean;
  /** The swimmer stopped before the end, so the last split is short of the distance. */
  unfinished?: boolean;
}

function splitProblem(swim: Performance, split: Split, index: number): string | undefined {
  const { length, unit, name } = POOLS[swim.course];
  const before = swim.splits[index - 1] ?? { distance: 0, cumulativeMs: 0 };
  if (split.distance <= 0 || split.distance % length !== 0) {
    return `There is no wall at ${split.distance} ${unit} in a ${name}.`;
  }
  if (split.distance > swim.distance) return `${split.distance} ${unit} is past the finish.`;
  if (split.distance <= before.distance) return 'Each split must be at a later wall than the last.';
  if (split.cumulativeMs <= before.cumulativeMs) {
    return `Splits must increase: this one is not after ${formatTime(before.cumulativeMs)}.`;
  }
  if (index < swim.splits.length - 1) return undefined;
  if (split.cumulativeMs !== swim.totalMs) return 'The last split must equal the total time.';
  if (split.distance < swim.distance && !swim.unfinished) {
    return `The last split must be at the finish, ${swim.distance} ${unit}.`;
  }
  return undefined;
}

export const swimSchema = z
  .object({
    ...baseFields,
    recordedBy: baseFields.ownerId,
    swimmerId: idField,
    stroke: strokeField,
    distance: distanceField,
    course: courseField,
    totalMs: z.int('The total time is in whole milliseconds.'),
    source: z.enum(SOURCES, `The source is one of ${SOURCES.join(', ')}.`),
    context: z.enum(CONTEXTS, 'The context is training or meet.'),
    swamAt: instantField,
    meetEventId: optional(idField),
    disqualified: optional(z.boolean()),
    unfinished: optional(z.boolean()),
    splits: orElse(z.array(splitSchema).max(66, 'A swim has at most 66 splits.'), []),
  })
  .superRefine((swim, context) => {
    report(context, ['distance'], eventProblem(swim));
    report(context, ['totalMs'], totalProblem(swim.totalMs));
    swim.splits.forEach((split, index) =>
      report(context, ['splits', index], splitProblem(swim, split, index)),
    );
  });

export type Swim = z.output<typeof swimSchema>;
