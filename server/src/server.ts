import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import type { Context } from './context';
import type { Database } from './db/database';
import { HOUSEKEEPING_EVERY_MS, keepHouse } from './db/housekeeping';
import { openDatabase } from './db/open';
import { logFailure } from './log';
import { createMailer } from './mail';
import type { Settings } from './settings';

interface RunningServer {
  url: string;
  database: Database;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  world: Pick<Context, 'now' | 'print'>,
): Promise<RunningServer> {
  const { host, port } = settings;
  const database = await openDatabase(settings);
  await keepHouse(database, world.now());
  const app = await buildApp({
    ...world,
    db: database.db,
    settings,
    sendMail: createMailer(settings),
  });
  const housekeeping = setInterval(() => {
    keepHouse(database, world.now()).catch((error) => logFailure('Housekeeping', error));
  }, HOUSEKEEPING_EVERY_MS);

  async function close(): Promise<void> {
    clearInterval(housekeeping);
    await app.close();
    await database.close();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  const bound = app.server.address() as AddressInfo;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
  return { url, database, close };
}
