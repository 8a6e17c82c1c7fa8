import type { CodeSent, SignedIn, SignInOptions, SocialLoginBegun } from '@swim/domain/api/replies';
import { codeRequest, socialRequest, verifyRequest } from '@swim/domain/api/requests';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HOUR_MS, spend } from '../allowance';
import type { Context } from '../context';
import { readBody, Refused } from '../http/refusal';
import { redeemCode, sendCode } from './codes';
import { connectProvider } from './provider';
import { openSession } from './sessions';
import {
  beginSocialLogin,
  CALLBACK_PATH,
  redeemSocialLogin,
  type SocialContext,
  takeProviderAnswer,
} from './social';

export function signInRoutes(app: FastifyInstance, context: Context): void {
  const { db, settings, now } = context;
  const provider = settings.oidc && connectProvider(settings.oidc);

  function social(): SocialContext {
    if (!provider) throw new Refused(404, 'social_off', 'This server has no social login.');
    return { ...context, provider, origin: settings.publicUrl ?? app.listeningOrigin };
  }

  const countSignIn = (request: FastifyRequest): Promise<void> =>
    spend(db, now(), {
      key: `sign-ins from ${request.ip}`,
      most: settings.signInsPerIpPerHour,
      until: now() + HOUR_MS,
      refusal: {
        code: 'too_many_sign_ins',
        message: 'Too many sign-ins came from this network. Try again in an hour.',
      },
    });

  app.get('/auth/options', (): SignInOptions => ({ socialProvider: settings.oidc?.name }));

  app.post('/auth/otp/request', async (request): Promise<CodeSent> => {
    const { email } = readBody(codeRequest, request);
    await countSignIn(request);
    return sendCode(context, email);
  });

  app.post('/auth/otp/verify', async (request): Promise<SignedIn> => {
    const { email, code } = readBody(verifyRequest, request);
    await redeemCode(context, email, code);
    return openSession(context, email);
  });

  app.post('/auth/social', async (request): Promise<SocialLoginBegun | SignedIn> => {
    const socialContext = social();
    const { returnTo, secret, code } = readBody(socialRequest, request);
    if (secret || code) return openSession(context, await redeemSocialLogin(context, secret, code));
    await countSignIn(request);
    return beginSocialLogin(socialContext, returnTo);
  });

  app.get(CALLBACK_PATH, { exposeHeadRoute: false }, async (request, reply) => {
    const { search } = new URL(request.url, 'http://localhost');
    return reply.redirect(await takeProviderAnswer(social(), search));
  });
}
