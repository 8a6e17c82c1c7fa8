import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, notInArray } from 'drizzle-orm';

import { HOUR_MS } from '../allowance';
import type { Context } from '../context';
import { photos } from '../db/schema';
import { Refused } from '../http/refusal';
import { asSoleWriter } from '../sign-in/sessions';

const UNREAD_PHOTOS_KEPT = 5;

/** Keeps a photo until it is read, and returns the url that names it. */
export function keepPhoto({ db, now }: Context, ownerId: string, image: Buffer): Promise<string> {
  return asSoleWriter(db, ownerId, async (tx) => {
    const owned = eq(photos.ownerId, ownerId);
    const newest = tx
      .select({ id: photos.id })
      .from(photos)
      .where(owned)
      .orderBy(desc(photos.expiresAt))
      .limit(UNREAD_PHOTOS_KEPT - 1);
    await tx.delete(photos).where(and(owned, notInArray(photos.id, newest)));
    const id = randomUUID();
    await tx.insert(photos).values({ id, ownerId, image, expiresAt: new Date(now() + HOUR_MS) });
    return `/media/${id}`;
  });
}

/** The url is only a name to look up among the caller's own uploads. Nothing is fetched. */
export async function findPhoto(
  { db, now }: Context,
  ownerId: string,
  url: string,
): Promise<{ id: string; image: Buffer }> {
  const id = /^\/media\/([\w-]{36})$/.exec(url)?.[1] ?? '';
  const [photo] = await db
    .select()
    .from(photos)
    .where(
      and(eq(photos.id, id), eq(photos.ownerId, ownerId), gt(photos.expiresAt, new Date(now()))),
    );
  if (!photo)
    throw new Refused(404, 'photo_gone', 'That photo is not on the server. Send it again.');
  return photo;
}

export async function discardPhoto({ db }: Context, id: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, id));
}
