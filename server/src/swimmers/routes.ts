import type { SwimmerListing } from '@swim/domain/api/replies';
import { and, eq, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { among } from '../db/database';
import { records } from '../db/schema';
import { living } from '../sync/rows';
import { followingsOf } from './access';

export function swimmerRoutes(app: FastifyInstance, { db }: Context): void {
  app.get('/swimmers', async ({ user }): Promise<SwimmerListing> => {
    const followed = (await followingsOf(db, user)).map(({ swimmerId }) => swimmerId);
    const owned = and(eq(records.ownerId, user.id), eq(records.kind, 'swimmer'));
    const rows = await db
      .select()
      .from(records)
      .where(or(owned, among(records.id, followed)));
    const swimmers = rows
      .flatMap((row) => living('swimmer', row) ?? [])
      .map((swimmer) => ({ ...swimmer, shared: swimmer.ownerId !== user.id }))
      .sort((a, b) => a.name.localeCompare(b.name));
    return { swimmers };
  });
}
