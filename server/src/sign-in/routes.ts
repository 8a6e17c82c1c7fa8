import type { CodeSent, SignedIn, SignInOptions } from '@swim/domain/api/replies';
import { codeRequest, verifyRequest } from '@swim/domain/api/requests';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HOUR_MS, spend } from '../allowance';
import type { Context } from '../context';
import { readBody } from '../http/refusal';
import { redeemCode, sendCode } from './codes';
import { openSession } from './sessions';

export function signInRoutes(app: FastifyInstance, context: Context): void {
  const { db, settings, now } = context;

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
}
