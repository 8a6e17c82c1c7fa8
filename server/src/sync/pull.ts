import { type PulledChange, SYNC_BATCH_LIMIT, type SyncReply } from '@swim/domain/api/sync';

import type { Db } from '../db/database';
import type { UserRow } from '../db/schema';
import { followingsOf } from '../swimmers/access';
import { type Positions, writeCursor } from './cursor';
import { type FeedEntry, readOwnFeed, readSharedFeed, type Span } from './feeds';
import { type Head, wasUndone } from './history';

interface Feed extends Head {
  key: string;
  ownerId: string;
  read(span: Span): Promise<FeedEntry[]>;
}

/**
 * One page of what is new. An owner's `seq`s commit in order, and `lastSeq` is read before the
 * records, so nothing at or below it can still turn up: the cursor misses nothing.
 */
export async function pull(
  db: Db,
  user: UserRow,
  from: Positions,
): Promise<Omit<SyncReply, 'results'>> {
  const followings = await followingsOf(db, user);
  const sharedSwimmerIds = followings.map(({ swimmerId }) => swimmerId);
  const feeds: Feed[] = [
    {
      key: user.id,
      ownerId: user.id,
      lastSeq: user.lastSeq,
      lastRun: user.lastRun,
      read: (span) => readOwnFeed(db, user.id, span),
    },
    ...followings.map(({ shareId, swimmerId, ...owner }) => ({
      ...owner,
      key: shareId,
      read: (span: Span) => readSharedFeed(db, swimmerId, sharedSwimmerIds, span),
    })),
  ];

  const changes: PulledChange[] = [];
  const to: Positions = new Map();
  let more = false;
  for (const { key, ownerId, read, ...head } of feeds) {
    const { lastSeq } = head;
    const seen = from.get(key);
    const after = seen && !(await wasUndone(db, ownerId, head, seen)) ? seen.reached : 0;
    to.set(key, { ...head, reached: after });
    if (more || after === lastSeq) continue;

    const room = SYNC_BATCH_LIMIT - changes.length;
    const entries = await read({ after, upTo: lastSeq, limit: room + 1 });
    const page = entries.slice(0, room);
    changes.push(...page.map(({ change }) => change));
    more = entries.length > room;
    to.set(key, { ...head, reached: more ? (page.at(-1)?.seq ?? after) : lastSeq });
  }
  return { changes, cursor: writeCursor(to), more, sharedSwimmerIds };
}
