import { randomInt } from 'node:crypto';

import type { CodeSent } from '@swim/domain/api/replies';
import { CODE_LENGTH } from '@swim/domain/api/requests';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { forgetSpending, HOUR_MS, refund, spend } from '../allowance';
import type { Context } from '../context';
import { signInCodes } from '../db/schema';
import { Refused } from '../http/refusal';
import { logFailure } from '../log';
import { digest } from '../secrets';

const CODE_LIFE_MIN = 10;
const TRIES_PER_CODE = 5;
const UNUSED_CODES_PER_HOUR = 5;

const allowanceKey = (email: string): string => `codes for ${email}`;
const hashCode = (email: string, code: string): string => digest(`${email} ${code}`);

async function deliver(context: Context, email: string, code: string): Promise<CodeSent> {
  if (!context.sendMail) {
    context.print(`Sign-in code for ${email}: ${code}`);
    return { delivery: 'terminal' };
  }
  try {
    await context.sendMail({
      to: email,
      subject: 'Your Swim Meet Timing sign-in code',
      text:
        `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFE_MIN} minutes.\n` +
        'If you did not ask for it, you can ignore this mail.\n',
    });
    return { delivery: 'mail' };
  } catch (error) {
    logFailure('Mailing a sign-in code', error);
    await refund(context.db, allowanceKey(email));
    throw new Refused(
      502,
      'mail_failed',
      'The code could not be mailed. Check the address, or try later.',
    );
  }
}

/** Sends a new code, which replaces any earlier one. */
export async function sendCode(context: Context, email: string): Promise<CodeSent> {
  const { db } = context;
  const now = context.now();
  await spend(db, now, {
    key: allowanceKey(email),
    most: UNUSED_CODES_PER_HOUR,
    until: now + HOUR_MS,
    refusal: {
      code: 'too_many_codes',
      message: 'Too many codes were sent to this address. Use the last one, or try in an hour.',
    },
  });
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  // Sent before it is stored, so that a mail which fails leaves nothing to guess at.
  const sent = await deliver(context, email, code);
  const fresh = {
    codeHash: hashCode(email, code),
    tries: 0,
    expiresAt: new Date(now + CODE_LIFE_MIN * 60_000),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  return sent;
}

/** Uses up the code, or refuses. The try is counted first, so parallel guesses gain nothing. */
export async function redeemCode({ db, now }: Context, email: string, code: string): Promise<void> {
  const isTheirs = eq(signInCodes.email, email);
  const [tried] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        isTheirs,
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.expiresAt, new Date(now())),
      ),
    )
    .returning();
  if (!tried) {
    throw new Refused(400, 'code_expired', 'That code is no longer valid. Ask for a new one.');
  }
  const [redeemed] = await db
    .delete(signInCodes)
    .where(and(isTheirs, eq(signInCodes.codeHash, hashCode(email, code))))
    .returning();
  if (!redeemed) {
    const next = tried.tries < TRIES_PER_CODE ? 'Check it and try again.' : 'Ask for a new one.';
    throw new Refused(400, 'wrong_code', `That code is not right. ${next}`);
  }
  await forgetSpending(db, allowanceKey(email));
}
