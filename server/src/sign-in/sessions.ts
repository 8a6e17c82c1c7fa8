import { randomUUID } from 'node:crypto';

import type { SignedIn } from '@swim/domain/api/replies';
import { eq, getTableColumns } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { accountOf } from '../account/plan';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { sessions, type UserRow, users } from '../db/schema';
import { Refused } from '../http/refusal';
import { digest, newSecret } from '../secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, on every route under `requireSession`. */
    user: UserRow;
  }
}

const signedOut = (): Refused => new Refused(401, 'signed_out', 'Sign in to continue.');

function tokenHashOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return digest(token);
}

/** Signs in the holder of a proven address, making the account at the first time. */
export function openSession({ db, now }: Context, email: string): Promise<SignedIn> {
  const token = newSecret();
  const createdAt = new Date(now());
  return db.transaction(async (tx) => {
    const [user] = (await tx
      .insert(users)
      .values({ id: randomUUID(), email, createdAt })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()) as [UserRow];
    await tx.insert(sessions).values({ tokenHash: digest(token), userId: user.id, createdAt });
    return { token, user: accountOf(user, now()) };
  });
}

export async function closeSession(db: Db, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHashOf(request)));
}

/** Turns strangers away from every route of `scope`, before their body is read. */
export function requireSession(scope: FastifyInstance, db: Db): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request) => {
    const [user] = await db
      .select(getTableColumns(users))
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHashOf(request)));
    if (!user) throw signedOut();
    request.user = user;
  });
}

/** Runs `work` as the only writer of an account's data, with the account as it now stands. */
export function asSoleWriter<T>(
  db: Db,
  userId: string,
  work: (tx: Db, user: UserRow) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw signedOut();
    return work(tx, user);
  });
}
