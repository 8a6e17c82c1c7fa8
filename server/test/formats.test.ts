import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { edit, swim, swimmer } from './records';
import { freshStorage } from './storage';
import { TestServer } from './testServer';

/** What the owner's phone held one restart and one delete before the sample was saved. */
const CURSOR =
  'W1siMGEzMzA4MjgtNzM5OS00YTk0LTllMGMtNzY2MWIzOTI1MGY4Iiw4LDgsIjVkMGY2YzFlLThhNDctNGMwYi05YjUyLTNmMWU3YTZkMmM5MCJdXQ';
const MIA = swimmer({ id: 'swimmer-mia', updatedAt: '2027-01-06T07:00:18.563Z' });

async function storageHolding(sample) {
  const { env, remove } = await freshStorage();
  onTestFinished(remove);
  const script = await readFile(new URL(`samples/${sample}`, import.meta.url), 'utf8');
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(script).finally(() => client.end());
  } else {
    const client = await PGlite.create(join(env.DATA_DIR, 'database'));
    await client.exec(script).finally(() => client.close());
  }
  return env;
}

it('opens format 1, with its accounts, records, shares, cursors and receipts', async () => {
  const server = await new TestServer().start(await storageHolding('format-1.sql'));
  onTestFinished(() => server.running.close());
  const owner = await server.signIn('owner@example.org');
  const viewer = await server.signIn('viewer@example.org');
  const shared = ['event-100-free', 'goal-free', 'meet-county', 'swim-kept', 'swimmer-mia'];

  expect(owner.user.trialUsed).toBe(true);
  expect(await owner.heldIds()).toEqual([...shared, 'plan-week'].sort());
  expect(await viewer.heldIds()).toEqual(shared);
  expect(viewer.held.get('swim-kept')).toMatchObject({ totalMs: 65_320, splits: { length: 4 } });
  expect((await owner.sync([], { cursor: CURSOR })).changes).toMatchObject([
    { record: { id: 'swim-deleted' } },
  ]);
  expect(await owner.push(MIA, edit(MIA, 1, { club: 'Otters' }), swim(MIA))).toMatchObject([
    { status: 'applied', version: 1 },
    { status: 'applied', version: 2 },
    { status: 'applied', version: 1 },
  ]);
  expect(await viewer.pull()).toHaveLength(2);
});

it('refuses a database from a later release', async () => {
  const env = await storageHolding('format-1.sql');
  const server = await new TestServer().start(env);
  await server.db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)`,
  );
  await server.running.close();
  await expect(server.start(env)).rejects.toThrow(/this release reads up to/);
});
