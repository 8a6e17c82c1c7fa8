import { existsSync } from 'node:fs';

import type { FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

/** The app is also served over plain http on a club's network, so nothing here demands https. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // React Native for Web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      // Picked photos and the exported Passport are blob: and data: addresses.
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

/** Expo puts a hash of the content into the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function serveWebBuild(app: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(webDir)) return;
  await app.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    setHeaders(response, path) {
      const forever = 'public, max-age=31536000, immutable';
      response.setHeader('cache-control', HASHED_NAME.test(path) ? forever : 'no-cache');
    },
  });
}
