import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { printedCode, signIn } from './client';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

/** The real server in a process of its own. Rejects with what it printed if it does not start. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  const lines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        if (line.startsWith('Ready on ')) resolve(line.slice('Ready on '.length));
      });
    }
    closed.then(([code]) => reject(new Error(`Exit ${code}: ${lines.join('\n')}`)));
  });

  async function codeFor(email) {
    for (let waits = 0; waits < 500 && !printedCode(lines, email); waits++) await setTimeout(10);
    return printedCode(lines, email);
  }
  return {
    url,
    lines,
    pid: child.pid,
    codeFor,
    signIn: () => signIn(url, codeFor),
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
