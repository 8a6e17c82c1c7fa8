import { syncEnvelope } from '@swim/domain/api/requests';
import type { SyncReply } from '@swim/domain/api/sync';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { readBody } from '../http/refusal';
import { asSoleWriter } from '../sign-in/sessions';
import { readChange } from './changes';
import { readCursor } from './cursor';
import { pull } from './pull';
import { push } from './push';

/** Twice a full batch of the longest races with every split. */
const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

export function syncRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.post('/sync', { bodyLimit: BODY_LIMIT_BYTES }, async (request): Promise<SyncReply> => {
    const now = context.now();
    const { user } = request;
    const { cursor, sentAt, deviceId, changes: pushed } = readBody(syncEnvelope, request);
    const positions = readCursor(cursor);
    if (pushed.length === 0) return { results: [], ...(await pull(db, user, positions)) };

    const changes = pushed.map((change) => readChange(change, user.id));
    const { results, lastSeq } = await asSoleWriter(db, user.id, (tx, owner) =>
      push(tx, owner, changes, { deviceId, sentMs: Date.parse(sentAt), now }),
    );
    return { results, ...(await pull(db, { ...user, lastSeq }, positions)) };
  });
}
