import * as z from 'zod';

import { COURSES, STROKES } from '../events';

export const idField = z
  .string('An id is needed.')
  .regex(/^[\w-]{8,64}$/, 'An id is 8 to 64 letters, digits, - or _.');

/** Years are bounded so that every instant fits the database and sorts as text. */
const inRange = (text: string): boolean => text >= '1900' && text < '2200';

/** Always comes out as `2027-01-16T10:20:00.000Z`, so instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'An instant is written like 2027-01-16T10:20:00Z.' })
  .refine(inRange, { error: 'The year must be from 1900 to 2199.', abort: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

export const dateField = z.iso
  .date('A date is written like 2027-01-16.')
  .refine(inRange, 'The year must be from 1900 to 2199.');

export const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address has at most 254 characters.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'That is not an e-mail address.' }))
  .refine((email) => /@.+\./.test(email), 'That is not an e-mail address.');

/** One line of the user's text. Pasted tabs and line breaks become spaces. */
export function lineField(what: string, longest: number): z.ZodString {
  return z
    .string(`Enter ${what}.`)
    .overwrite((text) => text.replace(/\s+/g, ' ').trim().normalize('NFC'))
    .min(1, `Enter ${what}.`)
    .max(longest, `Use at most ${longest} characters.`)
    .regex(/^[^\0-\x1f\ud800-\udfff]*$/u, 'Remove the character that cannot be shown.');
}

export function wholeField(what: string, least: number, most: number): z.ZodNumber {
  const error = `${what} must be a whole number from ${least} to ${most}.`;
  return z.number(error).int(error).min(least, error).max(most, error);
}

/** A field that may be left out. Null and blank text mean the same. */
export function optional<T extends z.ZodType>(
  field: T,
): z.ZodOptional<z.ZodType<z.output<T> | undefined>> {
  const isBlank = (value: unknown): boolean =>
    value === null || (typeof value === 'string' && value.trim() === '');
  return z.preprocess((value) => (isBlank(value) ? undefined : value), field.optional()).optional();
}

/** An optional field that comes out as `fallback` when it is left out. */
export function orElse<T extends z.ZodType>(
  field: T,
  fallback: z.output<T>,
): z.ZodType<z.output<T>> {
  return optional(field).transform((value) => value ?? fallback);
}

export const strokeField = z.enum(STROKES, `The stroke is one of ${STROKES.join(', ')}.`);
export const courseField = z.enum(COURSES, `The course is one of ${COURSES.join(', ')}.`);
export const distanceField = wholeField('The distance', 25, 1650);

export const baseFields = {
  id: idField,
  updatedAt: instantField,
  deletedAt: optional(instantField),
  /** Set by the server; absent on a record that has not been there yet. */
  ownerId: optional(z.string().max(64)),
};

/** A number as typed into a form: undefined when blank, NaN when it is not a whole number. */
export function typedWhole(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Field path (`name`, `splits.2`) to the first thing wrong with it. */
export type Problems = Partial<Record<string, string>>;

export function problemsOf(error: z.ZodError | undefined): Problems {
  const problems: Problems = {};
  for (const issue of error?.issues ?? []) problems[issue.path.join('.')] ??= issue.message;
  return problems;
}

/** Adds a cross-field problem to a schema's result, when there is one. */
export function report(context: z.RefinementCtx, path: PropertyKey[], message?: string): void {
  if (message) context.addIssue({ code: 'custom', path, message });
}
