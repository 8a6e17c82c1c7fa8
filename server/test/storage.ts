import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

interface Storage {
  /** The settings that name it. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshFolder(): Promise<Storage> {
  const folder = await mkdtemp(join(tmpdir(), 'swim-test-'));
  return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true, force: true }) };
}

/** An empty database: PostgreSQL if TEST_DATABASE_URL is set. */
export async function freshStorage(): Promise<Storage> {
  if (!POSTGRES_URL) return freshFolder();
  const name = `swim_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
