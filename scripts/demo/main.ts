/** Serves the app with a generated season, from a folder of its own that is made anew each time. */
import { on } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SignedIn } from '@swim/domain/api/replies';
import type { SyncReply } from '@swim/domain/api/sync';
import axios from 'axios';

import { startBuiltServer } from '../builtServer';
import { generateMeet, generateSeason } from './season';

const email = 'demo@example.org';
const folder = mkdtempSync(join(tmpdir(), 'swim-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

let seeded = false;
const { url, output } = await startBuiltServer(
  { DATA_DIR: folder, DATABASE_URL: '', SMTP_URL: '' },
  () => seeded,
);
const api = axios.create({ baseURL: url, proxy: false });

const lines = on(output, 'line');
await api.post('/auth/otp/request', { email });
const [line] = (await lines.next()).value as [string];
await lines.return?.();
const signedIn = await api.post<SignedIn>('/auth/otp/verify', { email, code: line.slice(-6) });
api.defaults.headers.Authorization = `Bearer ${signedIn.data.token}`;

const season = generateSeason({ swimmers: 2, swims: 96, days: 120, seed: 1 }, Date.now());
const changes = [...season, ...generateMeet(season, Date.now())].map((change) => ({
  ...change,
  baseVersion: 0,
}));
await api.put('/account/plan', { plan: 'trial' });
const sentAt = new Date().toISOString();
const { data } = await api.post<SyncReply>('/sync', { cursor: null, sentAt, changes });
const refused = data.results.find(({ status }) => status !== 'applied');
if (refused) throw new Error(`The server refused a generated record: ${refused.message}`);

seeded = true;
console.log(`Sign in as ${email}; the code will appear here. Its swims are made up.`);
console.log(`Ready on ${url}`);
