import type { SocialLoginBegun } from '@swim/domain/api/replies';
import { APP_RETURN_URL } from '@swim/domain/api/requests';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import { socialLogins } from '../db/schema';
import { Refused } from '../http/refusal';
import { logFailure } from '../log';
import { digest, newSecret } from '../secrets';
import type { IdentityProvider } from './provider';

export const CALLBACK_PATH = '/auth/social/callback';
const LOGIN_LIFE_MS = 10 * 60_000;

export interface SocialContext extends Context {
  provider: IdentityProvider;
  /** This server's own origin. Never from a Host header, which the caller chooses. */
  origin: string;
}

const unexpired = (now: number): SQL => gt(socialLogins.expiresAt, new Date(now));
const expired = (): Refused =>
  new Refused(400, 'social_expired', 'That sign-in is no longer valid. Start again in the app.');

function allowedReturn(returnTo: string, origin: string): string {
  if (returnTo === APP_RETURN_URL) return returnTo;
  if (URL.parse(returnTo)?.origin === origin) return `${origin}/`;
  throw new Refused(400, 'bad_return', `Social login returns only to the app or to ${origin}.`);
}

export async function beginSocialLogin(
  { db, now, provider, origin }: SocialContext,
  wantedReturn = APP_RETURN_URL,
): Promise<SocialLoginBegun> {
  const returnTo = allowedReturn(wantedReturn, origin);
  const challenge = { state: newSecret(), verifier: newSecret() };
  const url = await provider.loginUrl(origin + CALLBACK_PATH, challenge).catch((error) => {
    logFailure('Reaching the sign-in provider', error);
    throw new Refused(502, 'provider_failed', 'The sign-in provider cannot be reached.');
  });
  const secret = newSecret();
  const expiresAt = new Date(now() + LOGIN_LIFE_MS);
  await db
    .insert(socialLogins)
    .values({ ...challenge, secretHash: digest(secret), returnTo, expiresAt });
  return { url, secret };
}

/** Takes the provider's answer from the browser, and says where to send the browser next. */
export async function takeProviderAnswer(
  { db, now, provider, origin }: SocialContext,
  query: string,
): Promise<string> {
  const calledUrl = new URL(origin + CALLBACK_PATH + query);
  const state = calledUrl.searchParams.get('state') ?? '';
  if (!/^[\w-]+$/.test(state)) throw expired();
  const [login] = await db
    .update(socialLogins)
    .set({ state: null })
    .where(and(eq(socialLogins.state, state), unexpired(now())))
    .returning();
  if (!login) throw expired();

  const { returnTo, verifier, secretHash } = login;
  if (calledUrl.searchParams.get('error') === 'access_denied') return `${returnTo}?error=cancelled`;
  try {
    const email = await provider.verifiedEmail(calledUrl, { state, verifier });
    if (!email) return `${returnTo}?error=unverified_email`;
    const code = newSecret();
    await db
      .update(socialLogins)
      .set({ email, codeHash: digest(code) })
      .where(eq(socialLogins.secretHash, secretHash));
    return `${returnTo}?code=${code}`;
  } catch (error) {
    logFailure('Finishing a social login', error);
    return `${returnTo}?error=provider_failed`;
  }
}

/** Uses up a finished login and returns its address. */
export async function redeemSocialLogin(
  { db, now }: Context,
  secret = '',
  code = '',
): Promise<string> {
  const [login] = await db
    .delete(socialLogins)
    .where(
      and(
        eq(socialLogins.secretHash, digest(secret)),
        eq(socialLogins.codeHash, digest(code)),
        unexpired(now()),
      ),
    )
    .returning();
  if (!login?.email) throw expired();
  return login.email;
}
