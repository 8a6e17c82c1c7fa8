import * as z from 'zod';

import { Refused } from '../http/refusal';
import type { Head } from './history';

/** The last `seq` that a phone has of a feed, and where the feed's owner stood at the time. */
interface Position extends Head {
  reached: number;
}

/** The account's own feed by user id, the rest by share id. */
export type Positions = Map<string, Position>;

const seq = z.int().min(0);
const cursorSchema = z.array(z.tuple([z.string(), seq, seq, z.string().regex(/^[\w-]*$/)]));

export function readCursor(cursor: string | undefined): Positions {
  if (!cursor) return new Map();
  try {
    const feeds = cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return new Map(
      feeds.map(([key, reached, lastSeq, lastRun]) => [key, { reached, lastSeq, lastRun }]),
    );
  } catch {
    throw new Refused(400, 'bad_cursor', 'That cursor is not from this server. Send null.');
  }
}

export function writeCursor(positions: Positions): string {
  const feeds = [...positions].map(([key, { reached, lastSeq, lastRun }]) => [
    key,
    reached,
    lastSeq,
    lastRun,
  ]);
  return Buffer.from(JSON.stringify(feeds)).toString('base64url');
}
