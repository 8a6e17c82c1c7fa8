import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SignedIn } from '@swim/domain/api/replies';

import { buildApp } from '../../server/src/app';
import { openDatabase } from '../../server/src/db/open';
import { readSettings } from '../../server/src/settings';

export interface Answer<Data> {
  status: number;
  data: Data;
}

export interface Backend {
  /** The true time, which only the simulation moves. */
  clock: { now: number };
  call<Data>(
    token: string,
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    url: string,
    body?: object,
  ): Promise<Answer<Data>>;
  signIn(email: string): Promise<SignedIn>;
  close(): Promise<void>;
}

/** The real routes on the real embedded database, called without a socket so that order is ours. */
export async function openBackend(root: string): Promise<Backend> {
  const folder = mkdtempSync(join(tmpdir(), 'swim-simulation-'));
  const settings = readSettings({ DATA_DIR: folder, SIGN_INS_PER_IP_PER_HOUR: '1000000' }, root);
  const database = await openDatabase(settings);
  const clock = { now: 0 };
  let code = '';
  const app = await buildApp({
    db: database.db,
    settings,
    now: () => clock.now,
    print: (line) => void (code = line.slice(-6)),
  });
  const call: Backend['call'] = async (token, method, url, body) => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await app.inject({ method, url, headers, payload: body });
    if (reply.statusCode >= 500) throw new Error(`${url} answered ${reply.body}`);
    return { status: reply.statusCode, data: reply.json() };
  };
  return {
    clock,
    call,
    async signIn(email) {
      await call('', 'POST', '/auth/otp/request', { email });
      return (await call<SignedIn>('', 'POST', '/auth/otp/verify', { email, code })).data;
    },
    async close() {
      await app.close();
      await database.close();
      rmSync(folder, { recursive: true });
    },
  };
}
