import type { Share } from '@swim/domain/api/replies';
import type { Kind, RecordOf } from '@swim/domain/records/kinds';
import type { Tier } from '@swim/domain/subscription';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

const ZONED = { withTimezone: true } as const;
const WHOLE = { mode: 'number' } as const;
const CASCADE = { onDelete: 'cascade' } as const;
const userId = (): AnyPgColumn => users.id;
const isSet = (column: AnyPgColumn): SQL => sql`${column} is not null`;

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const users = pgTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  createdAt: timestamp('created_at', ZONED).notNull(),
  plan: text('plan').$type<Tier>().notNull().default('free'),
  planExpiresAt: timestamp('plan_expires_at', ZONED),
  trialUsed: boolean('trial_used').notNull().default(false),
  /** The last `seq` given out. Writers lock this row, so an owner's `seq`s commit in order. */
  lastSeq: bigint('last_seq', WHOLE).notNull().default(0),
  /** The run of a server that gave it out. */
  lastRun: text('last_run').notNull().default(''),
});

/** The last `seq` that each earlier run of a server gave out for an account. */
export const runs = pgTable(
  'runs',
  {
    ownerId: text('owner_id').notNull().references(userId, CASCADE),
    run: text('run').notNull(),
    lastSeq: bigint('last_seq', WHOLE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.run] })],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: text('user_id').notNull().references(userId, CASCADE),
    createdAt: timestamp('created_at', ZONED).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
});

export const socialLogins = pgTable('social_logins', {
  secretHash: text('secret_hash').primaryKey(),
  /** Null once the browser has come back. */
  state: text('state').unique(),
  verifier: text('verifier').notNull(),
  returnTo: text('return_to').notNull(),
  email: text('email'),
  codeHash: text('code_hash'),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
});

export const allowances = pgTable('allowances', {
  keyHash: text('key_hash').primaryKey(),
  used: integer('used').notNull(),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
});

/** What became of one pushed change, kept so that its repeats and stragglers are recognised. */
export interface Receipt {
  fingerprint: string;
  deviceId?: string;
  baseVersion: number;
  /** The time of the edit by the phone's own clock. */
  phoneMs: number;
  /** The record's version after the change. */
  version: number;
  /** It lost a conflict, and so wrote nothing. */
  lost?: true;
}

/** Every synced record. The server filters by owner, swimmer and meet only, so the rest is JSON. */
export const records = pgTable(
  'records',
  {
    id: text('id').primaryKey(),
    kind: text('kind').$type<Kind>().notNull(),
    /** No foreign key, which would be checked for each row of a push; the owner's lock does that. */
    ownerId: text('owner_id').notNull(),
    /** A swimmer's own id, or that of the swimmer the record is about. */
    swimmerId: text('swimmer_id'),
    meetId: text('meet_id'),
    version: integer('version').notNull(),
    /** The place of its last change among all of its owner's changes. */
    seq: bigint('seq', WHOLE).notNull(),
    /** The time of its last edit by the server's clock. */
    editedMs: bigint('edited_ms', WHOLE).notNull(),
    /** Null once deleted. */
    body: json('body').$type<RecordOf[Kind]>(),
    deletedAt: text('deleted_at'),
    receipts: json('receipts').$type<Receipt[]>().notNull(),
    /** The loser of the last conflict, in case the reply that carried it was lost. */
    displaced: json('displaced').$type<RecordOf[Kind]>(),
  },
  (table) => [
    index('records_by_owner').on(table.ownerId, table.seq),
    index('records_by_swimmer').on(table.swimmerId, table.seq),
    index('records_by_meet').on(table.meetId).where(isSet(table.meetId)),
    index('swimmers_by_owner')
      .on(table.ownerId)
      .where(sql`${table.kind} = 'swimmer'`),
  ],
);

/** Tells a swimmer's viewers to look again at a meet, or at a record that left the swimmer. */
export const notices = pgTable(
  'notices',
  {
    swimmerId: text('swimmer_id').notNull(),
    recordId: text('record_id').notNull(),
    ownerId: text('owner_id').notNull().references(userId, CASCADE),
    seq: bigint('seq', WHOLE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.swimmerId, table.recordId] }),
    index('notices_by_owner').on(table.ownerId),
  ],
);

export const shares = pgTable(
  'shares',
  {
    id: text('id').primaryKey(),
    swimmerId: text('swimmer_id').notNull(),
    ownerId: text('owner_id').notNull().references(userId, CASCADE),
    viewerEmail: text('viewer_email').notNull(),
    status: text('status').$type<Share['status']>().notNull(),
    createdAt: timestamp('created_at', ZONED).notNull(),
  },
  (table) => [
    uniqueIndex('one_share_a_viewer').on(table.swimmerId, table.viewerEmail),
    index('shares_by_owner').on(table.ownerId),
    index('shares_by_viewer').on(table.viewerEmail),
  ],
);

export const photos = pgTable('photos', {
  id: text('id').primaryKey(),
  ownerId: text('owner_id').notNull().references(userId, CASCADE),
  image: bytes('image').notNull(),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type RecordRow = typeof records.$inferSelect;
