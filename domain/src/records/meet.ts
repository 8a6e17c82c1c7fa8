import * as z from 'zod';

import {
  baseFields,
  courseField,
  dateField,
  distanceField,
  idField,
  instantField,
  lineField,
  optional,
  orElse,
  report,
  strokeField,
  wholeField,
} from './fields';

export const DEFAULT_REMINDER_LEAD_MIN = 15;
export const reminderLeadField = wholeField('The reminder lead in minutes', 0, 240);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const meetSchema = z
  .object({
    ...baseFields,
    name: lineField('the name of the meet', 80),
    venue: optional(lineField('a venue', 120)),
    startDate: dateField,
    endDate: dateField,
    reminderLeadMin: orElse(reminderLeadField, DEFAULT_REMINDER_LEAD_MIN),
    course: courseField,
    timeZone: z.string().max(64).refine(isTimeZone, 'Use a time zone like Europe/London.'),
  })
  .refine((meet) => meet.endDate >= meet.startDate, {
    path: ['endDate'],
    error: 'The last day is before the first.',
  });

export type Meet = z.output<typeof meetSchema>;

/** One swimmer's entry in a meet. Its course is the meet's. */
export const meetEventSchema = z
  .object({
    ...baseFields,
    meetId: idField,
    swimmerId: idField,
    stroke: strokeField,
    distance: distanceField,
    heat: optional(wholeField('The heat', 1, 999)),
    lane: optional(wholeField('The lane', 0, 20)),
    startAt: instantField,
    callingRoomAt: instantField,
  })
  .superRefine((event, context) => {
    if (event.callingRoomAt > event.startAt) {
      report(context, ['callingRoomAt'], 'The calling time is after the start.');
    }
  });

export type MeetEvent = z.output<typeof meetEventSchema>;
