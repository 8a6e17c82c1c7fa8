import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';

import { accountRoutes } from './account/routes';
import { coachingRoutes } from './coaching/routes';
import type { Context } from './context';
import { acceptJson } from './http/bodies';
import { Refused, sendRefusal } from './http/refusal';
import { SECURITY_HEADERS, serveWebBuild } from './http/web';
import { scoreboardRoutes } from './scoreboard/routes';
import { shareRoutes } from './shares/routes';
import { signInRoutes } from './sign-in/routes';
import { requireSession } from './sign-in/sessions';
import { swimmerRoutes } from './swimmers/routes';
import { syncRoutes } from './sync/routes';

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { db, settings } = context;
  const app = Fastify({
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    trustProxy: (_address, hop) => hop < settings.proxyHops,
    frameworkErrors: sendRefusal,
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refused(404, 'not_found', 'There is nothing at this address.');
  });
  acceptJson(app);
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await serveWebBuild(app, settings.webDir);

  await app.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    api.get('/health', async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    });
    signInRoutes(api, context);

    await api.register(async (signedIn) => {
      requireSession(signedIn, db);
      accountRoutes(signedIn, context);
      syncRoutes(signedIn, context);
      swimmerRoutes(signedIn, context);
      shareRoutes(signedIn, context);
      coachingRoutes(signedIn, context);
      await signedIn.register((scope) => scoreboardRoutes(scope, context));
    });
  });
  return app;
}
