import { fsyncSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { Client } from './client';
import { crashRounds } from './crashRounds';
import { idsOf, swimmer } from './records';
import { spawnServer } from './serverProcess';
import { freshFolder, freshStorage, POSTGRES_URL } from './storage';
import { TestServer } from './testServer';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

async function envOf(making) {
  const { env, remove } = await making;
  onTestFinished(remove);
  return env;
}

async function spawned(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop());
  return server;
}

it('keeps every acknowledged swim through kill -9', async () => {
  const outcome = await crashRounds(await envOf(freshStorage()), 3);
  expect(outcome.acknowledged).toBeGreaterThan(0);
  expect(outcome).toMatchObject({ lost: 0, tornBatches: 0 });
});

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  it('refuses a second server on its folder until the first has stopped', async () => {
    const env = {
      DATA_DIR: join((await envOf(freshFolder())).DATA_DIR, 'long name '.repeat(12).trim()),
    };
    const first = await spawned(env);
    await expect(spawned(env)).rejects.toThrow(/^Exit 1: .*Another server is using/);
    const phone = await first.signIn();
    expect(await first.stop()).toBe(0);
    expect(readdirSync(env.DATA_DIR)).toEqual(['database']);

    const second = await spawned(env);
    expect((await phone.anotherPhone(second.url).call('GET', '/account')).status).toBe(200);
  });

  it('flushes each commit to the disk, and nothing for an idle sync', async () => {
    const server = await new TestServer().start(await envOf(freshFolder()));
    onTestFinished(() => server.running.close());
    const phone = await server.signIn();
    fsyncSync.mockClear();
    await phone.pull();
    expect(fsyncSync).not.toHaveBeenCalled();
    await phone.push(swimmer());
    expect(fsyncSync).toHaveBeenCalled();

    // Another major version cannot open users' folders: changing it needs a conversion step.
    const { rows } = await server.db.execute(sql`show server_version`);
    expect(parseInt(rows[0].server_version)).toBe(19);
  });
});

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  it('start together and share codes, tokens and records', async () => {
    const env = await envOf(freshStorage());
    const [one, two] = await Promise.all([spawned(env), spawned(env)]);
    const email = 'coach@example.org';
    await new Client(one.url).call('POST', '/auth/otp/request', { email });
    const code = await one.codeFor(email);
    const { body } = await new Client(two.url).call('POST', '/auth/otp/verify', { email, code });
    const mia = swimmer();
    await new Client(one.url, body.token).push(mia);
    expect(await new Client(two.url, body.token).heldIds()).toEqual(idsOf(mia));
  });
});
