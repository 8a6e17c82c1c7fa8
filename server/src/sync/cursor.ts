import * as z from 'zod';

import { Refused } from '../http/refusal';

/** The last `seq` that a phone has of each feed: its account's by user id, the rest by share id. */
export type Positions = Map<string, number>;

const positionsSchema = z.array(z.tuple([z.string(), z.int().min(0)]));

export function readCursor(cursor: string | undefined): Positions {
  if (!cursor) return new Map();
  try {
    return new Map(positionsSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())));
  } catch {
    throw new Refused(400, 'bad_cursor', 'That cursor is not from this server. Send null.');
  }
}

export function writeCursor(positions: Positions): string {
  return Buffer.from(JSON.stringify([...positions])).toString('base64url');
}
