import type { FastifyInstance } from 'fastify';

import { Refused } from './refusal';

/** Bodies are JSON. An empty one is no body, whichever content type the HTTP client gave it. */
export function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length ? new Refused(415, 'not_json', 'Send the body as application/json.') : null),
  );
}
