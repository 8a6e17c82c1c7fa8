import * as z from 'zod';

import { baseFields, instantField, lineField, optional } from './fields';

const CATEGORIES = ['female', 'male', 'open'] as const;

const BIRTH_YEAR_FORM = 'Enter the birth year in four digits, like 2013.';

export const swimmerSchema = z.object({
  ...baseFields,
  name: lineField('a name', 60),
  birthYear: z
    .number(BIRTH_YEAR_FORM)
    .int(BIRTH_YEAR_FORM)
    .min(1000, BIRTH_YEAR_FORM)
    .min(1900, 'The birth year must be 1900 or later.')
    .refine((year) => year <= new Date().getFullYear(), 'That birth year is in the future.'),
  category: z.enum(CATEGORIES, 'The category is female, male or open.'),
  club: optional(lineField('a club', 80)),
  archivedAt: optional(instantField),
});

export type Swimmer = z.output<typeof swimmerSchema>;
