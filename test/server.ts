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

export interface ServerProcess {
  url: string;
  pid?: number;
  /** The file that holds what it prints. */
  log: string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts'];

/** Starts it on a free port. Rejects with what it printed if it does not start. */
export async function launchServer(
  root: string,
  env = {},
  nodeArgs = FROM_SOURCE,
): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'swim-test-'));
  const log = join(folder, 'server.log');
  const output = openSync(log, 'a');
  const server = spawn(process.execPath, nodeArgs, {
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
  const exited = once(server, 'exit');
  const stop: ServerProcess['stop'] = async (signal) => {
    server.kill(signal);
    await exited;
    rmSync(folder, { recursive: true, force: true });
    return server.exitCode;
  };
  let url: string | undefined;
  while (!(url = /Ready on (\S+)/.exec(readFileSync(log, 'utf8'))?.[1])) {
    if (server.exitCode !== null || server.signalCode !== null) {
      const printed = readFileSync(log, 'utf8');
      throw new Error(`Exit ${await stop()}: ${printed}`);
    }
    await sleep(100);
  }
  return { url, pid: server.pid, log, stop };
}

/** Starts it from source, names it in the environment, and returns the way to stop it. */
export async function startServer(root: string, env = {}): Promise<() => Promise<void>> {
  const { url, log, stop } = await launchServer(root, env);
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_SERVER_LOG: log });
  return async () => void (await stop());
}

export const newAddress = (): string => `${randomUUID().slice(0, 13)}@example.org`;

export const printedCode = (lines: string[], email: string): string | undefined =>
  lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);

/** The latest code that the server printed for an address. */
export function codeFor(email: string, log = process.env.TEST_SERVER_LOG ?? ''): string {
  const code = printedCode(readFileSync(log, 'utf8').split('\n'), email);
  if (!code) throw new Error(`No code was printed for ${email}`);
  return code;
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
