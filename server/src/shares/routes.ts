import type { Share, ShareList } from '@swim/domain/api/replies';
import { shareRequest } from '@swim/domain/api/requests';
import { idField } from '@swim/domain/records/fields';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { shares, type UserRow } from '../db/schema';
import { readBody, Refused } from '../http/refusal';
import { notOwner } from '../swimmers/access';
import { invite } from './invite';
import { findShares } from './queries';

interface ById {
  Params: { id: string };
}

const sentBy = (user: UserRow): SQL => eq(shares.ownerId, user.id);
const openTo = (user: UserRow): SQL | undefined =>
  and(eq(shares.viewerEmail, user.email), ne(shares.status, 'revoked'));

export function shareRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  /** Sets the status if `allowed` holds at that very moment, so an accept never undoes a revoke. */
  async function setStatus(
    id: string,
    status: Share['status'],
    allowed: SQL | undefined,
    refusal: Refused,
  ): Promise<Share> {
    const [share] = idField.safeParse(id).success ? await findShares(db, eq(shares.id, id)) : [];
    if (!share) throw new Refused(404, 'not_found', 'That invitation no longer exists.');
    const changed = await db
      .update(shares)
      .set({ status })
      .where(and(eq(shares.id, id), allowed))
      .returning();
    if (changed.length === 0) throw refusal;
    return { ...share, status };
  }

  const notInvited = (): Refused =>
    new Refused(403, 'not_invited', 'That invitation was withdrawn, or is for another address.');

  app.get('/shares', async ({ user }): Promise<ShareList> => ({
    shares: await findShares(db, or(sentBy(user), openTo(user))),
  }));

  app.post('/shares', (request) =>
    invite(context, request.user.id, readBody(shareRequest, request)),
  );

  app.post<ById>('/shares/:id/accept', ({ user, params }) =>
    setStatus(params.id, 'active', openTo(user), notInvited()),
  );

  app.post<ById>('/shares/:id/decline', ({ user, params }) =>
    setStatus(params.id, 'revoked', openTo(user), notInvited()),
  );

  app.delete<ById>('/shares/:id', ({ user, params }) =>
    setStatus(params.id, 'revoked', sentBy(user), notOwner([params.id])),
  );
}
