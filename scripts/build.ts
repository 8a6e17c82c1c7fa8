/** Builds dist/server, and dist/web when its sources have changed. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import packageJson from '../package.json';
import { spawnExpo } from './expo';

const WEB_STAMP = 'dist/web.stamp';
const NOT_WEB_SOURCE = /^(\..*|node_modules|test|android|ios|.*\.test\.tsx?)$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_WEB_SOURCE.test(name))
    .flatMap((item) =>
      item.isDirectory() ? sourcesIn(join(folder, item.name)) : join(folder, item.name),
    );
}

async function buildWeb(): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sourcesIn('mobile'), ...sourcesIn('domain/src')]) {
    hash.update(file).update(readFileSync(file));
  }
  const sources = hash.digest('hex');
  const built = existsSync(WEB_STAMP) && existsSync('dist/web/index.html');
  if (built && readFileSync(WEB_STAMP, 'utf8') === sources) return;
  rmSync(WEB_STAMP, { force: true });
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', resolve('dist/web')]);
  const [status] = (await once(expo, 'exit')) as [number | null];
  if (status !== 0) throw new Error('The web build failed.');
  writeFileSync(WEB_STAMP, sources);
}

await build({
  entryPoints: {
    main: 'server/src/main.ts',
    worker: 'server/src/scoreboard/recognition/worker.ts',
  },
  outdir: 'dist/server',
  banner: { js: '#!/usr/bin/env node' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(packageJson.dependencies),
});
await buildWeb();
