/** Packs the project, installs the tarball elsewhere, and uses the command as a user would. */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import axios from 'axios';

import { drawBoard } from '../server/test/drawBoard';

const folder = mkdtempSync(join(tmpdir(), 'swim-package-'));
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', args, { cwd, stdio: 'inherit' });

/** The argument, such as git+file:///path, is installed in place of the tarball. */
function packed(): string {
  npm('.', 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, readdirSync(folder).find((name) => name.endsWith('.tgz')) ?? '');
}
const source = process.argv[2] ?? packed();
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', '--no-audit', '--no-fund', source);

const server = spawn(join(folder, 'node_modules/.bin/swim-meet-timing'), {
  cwd: folder,
  env: { PATH: process.env.PATH, HOME: join(folder, 'home'), PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(server, 'exit');
const lines = createInterface({ input: server.stdout })[Symbol.asyncIterator]();

async function printed(pattern: RegExp): Promise<string> {
  const { value, done } = await lines.next();
  assert(!done, `The server ended before it printed ${pattern}`);
  return pattern.exec(value)?.[1] ?? printed(pattern);
}

try {
  const dataDir = await printed(/^Data is kept in (.+)/);
  const api = axios.create({ baseURL: await printed(/^Ready on (\S+)/), proxy: false });
  assert(dataDir.startsWith(join(folder, 'home')) && existsSync(dataDir), `Data in ${dataDir}`);

  const page = await api.get<string>('/');
  const bundle = await api.get<string>(/src="([^"]+\.js)"/.exec(page.data)?.[1] ?? '/no-script');
  const fonts = bundle.data.match(/\/assets\/[^"]+\.ttf/g) ?? [];
  assert.equal(fonts.length, 5, 'Four typefaces and one icon set');
  for (const font of fonts)
    assert.match(String((await api.get(font)).headers['content-type']), /font/);

  const email = 'parent@example.org';
  await api.post('/auth/otp/request', { email });
  const code = await printed(/^Sign-in code for \S+ (\d{6})/);
  const { token } = (await api.post('/auth/otp/verify', { email, code })).data;
  api.defaults.headers.Authorization = `Bearer ${token}`;
  await api.put('/account/plan', { plan: 'trial' });

  const rows = [34_900, 35_210, 36_480].map((timeMs, index) => ({
    lane: index + 1,
    name: 'ROSSI M',
    timeMs,
  }));
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await drawBoard(rows))]), 'board.jpg');
  const { url } = (await api.post('/media', form)).data;
  assert.equal((await api.post('/ocr', { url })).data.rows[0].timeMs, 34_900);
  console.log('The installed command serves the app, signs in and reads a scoreboard.');
} finally {
  server.kill();
  await exited;
  rmSync(folder, { recursive: true });
}
