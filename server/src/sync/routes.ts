import { randomUUID } from 'node:crypto';

import { syncEnvelope } from '@swim/domain/api/requests';
import type { SyncReply } from '@swim/domain/api/sync';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { readBody, Refused } from '../http/refusal';
import { asSoleWriter } from '../sign-in/sessions';
import { readChange } from './changes';
import { readCursor } from './cursor';
import { wasUndone } from './history';
import { pull } from './pull';
import { push } from './push';

/** Twice a full batch of the longest races with every split. */
const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

export function syncRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const run = randomUUID();

  app.post('/sync', { bodyLimit: BODY_LIMIT_BYTES }, async (request): Promise<SyncReply> => {
    const now = context.now();
    const { user } = request;
    const { cursor, sentAt, deviceId, changes: pushed } = readBody(syncEnvelope, request);
    const positions = readCursor(cursor);
    const seen = positions.get(user.id);
    if (seen && (await wasUndone(db, user.id, user, seen))) {
      const remedy = 'Send every record again on baseVersion 0, from a null cursor.';
      throw new Refused(409, 'restored', `The server was restored from a backup. ${remedy}`);
    }
    if (pushed.length === 0) return { results: [], ...(await pull(db, user, positions)) };

    const changes = pushed.map((change) => readChange(change, user.id));
    // A batch comes from one phone, also when that phone gives no name.
    const sending = { deviceId: deviceId ?? randomUUID(), sentMs: Date.parse(sentAt), now, run };
    const { results, head } = await asSoleWriter(db, user.id, (tx, owner) =>
      push(tx, owner, changes, sending),
    );
    return { results, ...(await pull(db, { ...user, ...head }, positions)) };
  });
}
