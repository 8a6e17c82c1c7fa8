import { afterAll, afterEach, beforeAll } from 'vitest';

import { printedCode } from '../../test/server';
import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { Client, signIn } from './client';
import { PACKAGE_ROOT } from './serverProcess';
import { freshStorage } from './storage';

/** The real server in this process, on a free port, with a clock that a test can put forward. */
export class TestServer {
  printed = [];
  aheadMs = 0;
  running;

  async start(env) {
    this.running = await startServer(readSettings({ PORT: '0', ...env }, PACKAGE_ROOT), {
      now: () => Date.now() + this.aheadMs,
      print: (line) => this.printed.push(line),
    });
    return this;
  }

  get url() {
    return this.running.url;
  }

  get db() {
    return this.running.database.db;
  }

  get anyone() {
    return new Client(this.url);
  }

  codeFor = (email) => printedCode(this.printed, email);
  signIn = (email = undefined) => signIn(this.url, this.codeFor, email);
  signInPro = async () => (await this.signIn()).goPro();
}

/** A server with a fresh database for the tests of one file. */
export function serverForTests(moreSettings = async () => ({})) {
  const server = new TestServer();
  let storage;
  beforeAll(async () => {
    storage = await freshStorage();
    await server.start({ ...storage.env, ...(await moreSettings()) });
  });
  afterEach(() => {
    server.aheadMs = 0;
  });
  afterAll(async () => {
    await server.running?.close();
    await storage.remove();
  });
  return server;
}
