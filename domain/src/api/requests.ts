import * as z from 'zod';

import { dateField, emailField, idField, instantField, optional, orElse } from '../records/fields';
import { PURCHASES } from '../subscription';
import { SYNC_BATCH_LIMIT } from './sync';

export const CODE_LENGTH = 6;
export const PHOTO_LIMIT_BYTES = 15 * 1024 * 1024;

/** Where the system browser hands a social login back to the phone app. */
export const APP_RETURN_URL = 'swimmeettiming://sign-in';

const CODE_FORM = `Enter the ${CODE_LENGTH} digits of the code.`;

/** Takes a code as it is pasted from a mail: `123 456`, `123-456`. */
const codeField = z
  .string(CODE_FORM)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_FORM);

const body = <T extends z.ZodRawShape>(shape: T): z.ZodObject<T> =>
  z.object(shape, 'The body must be a JSON object.');

export const codeRequest = body({ email: emailField });
export const verifyRequest = body({ email: emailField, code: codeField });

/** `returnTo` begins a login; `secret` and `code` finish it. */
export const socialRequest = body({
  returnTo: optional(z.string().max(500)),
  secret: optional(z.string().max(200)),
  code: optional(z.string().max(200)),
});

export const purchaseRequest = body({
  plan: z.enum(PURCHASES, `The plan is one of ${PURCHASES.join(', ')}.`),
});

export const shareRequest = body({ swimmerId: idField, viewerEmail: emailField });

/** The envelope only. Changes are judged one by one, so that a bad one blocks no other. */
export const syncEnvelope = body({
  cursor: optional(z.string('The cursor is null, or the text of the last reply.')),
  sentAt: instantField,
  deviceId: optional(idField),
  changes: orElse(
    z
      .array(z.unknown(), 'The changes are a list.')
      .max(SYNC_BATCH_LIMIT, `A batch holds at most ${SYNC_BATCH_LIMIT} changes.`),
    [],
  ),
});

export const ocrRequest = body({ url: z.string('Give the url that POST /media returned.') });
export const tipsRequest = body({ swimmerId: idField });
export const weekRequest = body({ swimmerId: idField, weekStart: optional(dateField) });
