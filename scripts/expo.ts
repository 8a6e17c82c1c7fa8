import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command in the app's folder, with no call to Expo's servers. */
export function spawnExpo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: new URL('../mobile', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    // A build also runs inside `npm pack`, whose callers read the tarball's name from stdout.
    stdio: args[0] === 'export' ? ['ignore', 2, 2] : 'inherit',
  });
}
