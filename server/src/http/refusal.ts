import type { Refusal } from '@swim/domain/api/replies';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { logFailure } from '../log';

/** Thrown anywhere under a route to answer with an error. It rolls back an open transaction. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { ids?: string[]; retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}

/** The first thing wrong, after the field that it is wrong with. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function readBody<T>(schema: z.ZodType<T>, request: FastifyRequest): T {
  const { data, error } = schema.safeParse(request.body);
  if (error) throw new Refused(400, 'invalid_request', describeProblem(error));
  return data;
}

function asRefused(error: FastifyError | Refused, request: FastifyRequest): Refused {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limitKb = request.routeOptions.bodyLimit / 1024;
    return new Refused(413, 'too_large', `The request is over the limit of ${limitKb} KB.`);
  }
  if (status < 500) return new Refused(status, 'invalid_request', error.message);
  // The route's pattern, since a URL can hold a secret.
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new Refused(500, 'server_error', 'The server failed. Try again later.');
}

export function sendRefusal(
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, extra } = asRefused(error, request);
  if (extra.retryAfterMs) reply.header('retry-after', Math.ceil(extra.retryAfterMs / 1000));
  return reply.status(status).send({ error: { code, message, ids: extra.ids } } satisfies Refusal);
}
