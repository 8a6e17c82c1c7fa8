/** The real server, as a process of its own, for the app's tests and benchmarks. */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SignedIn } from '@swim/domain/api/replies';
import type { Purchase } from '@swim/domain/subscription';
import axios, { type AxiosInstance } from 'axios';

/** Starts it from source, names it in the environment, and returns the way to stop it. */
export async function startServer(root: string, env = {}): Promise<() => Promise<void>> {
  const folder = mkdtempSync(join(tmpdir(), 'swim-test-'));
  const log = join(folder, 'server.log');
  const output = openSync(log, 'a');
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: root,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: join(folder, 'data'),
      SIGN_INS_PER_IP_PER_HOUR: '1000000',
      ...env,
    },
    stdio: ['ignore', output, output],
  });
  let url: string | undefined;
  while (!(url = /Ready on (\S+)/.exec(readFileSync(log, 'utf8'))?.[1])) {
    if (server.exitCode !== null) throw new Error(readFileSync(log, 'utf8'));
    await sleep(100);
  }
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_SERVER_LOG: log });
  return async () => {
    server.kill();
    await once(server, 'exit');
    rmSync(folder, { recursive: true });
  };
}

export const newAddress = (): string => `${randomUUID().slice(0, 13)}@example.org`;

/** The latest code that the server printed for an address. */
export function codeFor(email: string): string {
  const lines = readFileSync(process.env.TEST_SERVER_LOG ?? '', 'utf8').split('\n');
  const line = lines.findLast((text) => text.startsWith(`Sign-in code for ${email}:`));
  if (!line) throw new Error(`No code was printed for ${email}`);
  return line.slice(-6);
}

/** Calls the server directly, as another phone would. A refusal is returned, not thrown. */
export function api(token?: string): AxiosInstance {
  return axios.create({
    baseURL: process.env.TEST_SERVER_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    validateStatus: null,
  });
}

export async function newAccount(plan?: Purchase, email = newAddress()): Promise<SignedIn> {
  await api().post('/auth/otp/request', { email });
  const { data } = await api().post<SignedIn>('/auth/otp/verify', { email, code: codeFor(email) });
  return plan
    ? { ...data, user: (await api(data.token).put('/account/plan', { plan })).data }
    : data;
}
