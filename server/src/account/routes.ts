import type { Account } from '@swim/domain/api/replies';
import { purchaseRequest } from '@swim/domain/api/requests';
import { eq, inArray, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { records, shares, signInCodes, socialLogins, users } from '../db/schema';
import { readBody } from '../http/refusal';
import { asSoleWriter, closeSession } from '../sign-in/sessions';
import { accountOf, afterPurchase } from './plan';

export function accountRoutes(app: FastifyInstance, { db, now }: Context): void {
  app.get('/account', (request): Account => accountOf(request.user, now()));

  app.put('/account/plan', (request): Promise<Account> => {
    const { plan: purchase } = readBody(purchaseRequest, request);
    return asSoleWriter(db, request.user.id, async (tx, user) => {
      const bought = afterPurchase(user, purchase, now());
      await tx.update(users).set(bought).where(eq(users.id, user.id));
      return accountOf(bought, now());
    });
  });

  app.post('/auth/sign-out', async (request) => {
    await closeSession(db, request);
    return {};
  });

  app.delete('/account', (request) =>
    asSoleWriter(db, request.user.id, async (tx, { id, email }) => {
      await tx.delete(records).where(eq(records.ownerId, id));
      // Locked in one order, or two leavers who follow each other would deadlock.
      const sentOrReceived = tx
        .select({ id: shares.id })
        .from(shares)
        .where(or(eq(shares.ownerId, id), eq(shares.viewerEmail, email)))
        .orderBy(shares.id)
        .for('update');
      await tx.delete(shares).where(inArray(shares.id, sentOrReceived));
      await tx.delete(signInCodes).where(eq(signInCodes.email, email));
      await tx.delete(socialLogins).where(eq(socialLogins.email, email));
      // Sessions, runs, notices and photos go with the user, by their foreign keys.
      await tx.delete(users).where(eq(users.id, id));
      return {};
    }),
  );
}
