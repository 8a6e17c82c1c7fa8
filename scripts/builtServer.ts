import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface, type Interface } from 'node:readline';

interface BuiltServer {
  url: string;
  server: ChildProcess;
  /** What it prints, which is also passed on. */
  output: Interface;
}

/** Starts dist/server for the life of this process. `shown` picks the lines that are passed on. */
export function startBuiltServer(
  env: NodeJS.ProcessEnv,
  shown: (line: string) => boolean = () => true,
): Promise<BuiltServer> {
  const server = spawn(process.execPath, ['dist/server/main.js'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());
  server.on('exit', (status) => process.exit(status ?? 1));
  const output = createInterface({ input: server.stdout });
  return new Promise((resolve) =>
    output.on('line', (line) => {
      if (shown(line)) console.log(line);
      const url = /^Ready on (\S+)/.exec(line)?.[1];
      if (url) resolve({ url, server, output });
    }),
  );
}
