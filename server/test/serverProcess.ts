import { fileURLToPath } from 'node:url';

import { codeFor, launchServer, type ServerProcess } from '../../test/server';
import { type Client, signIn } from './client';

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export interface SpawnedServer extends ServerProcess {
  codeFor(email: string): string;
  signIn(): Promise<Client>;
}

/** The real server in a process of its own, with a way to sign in to it. */
export async function spawnServer(env: object, nodeArgs?: string[]): Promise<SpawnedServer> {
  const server = await launchServer(PACKAGE_ROOT, env, nodeArgs);
  const ownCodeFor = (email: string): string => codeFor(email, server.log);
  return { ...server, codeFor: ownCodeFor, signIn: () => signIn(server.url, ownCodeFor) };
}
