import { fileURLToPath } from 'node:url';

import { causeOf } from './log';
import { startServer } from './server';
import { readSettings } from './settings';

/** This file and its bundle, dist/server/main.js, are both two folders down. */
const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));

try {
  const settings = readSettings(process.env, PACKAGE_ROOT);
  const server = await startServer(settings, { now: Date.now, print: console.log });

  // A terminal and npm can each pass on the same Ctrl-C.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0));
    });
  }

  if (!settings.databaseUrl) console.log(`Data is kept in ${settings.dataDir}`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so codes for signing in appear here.');
  if (settings.standIn) console.log('STAND_IN is set: scoreboard rows, tips and plans are fixed.');
  console.log(`Ready on ${server.url}`);
} catch (error) {
  console.error(`The server could not start. ${causeOf(error).message}`);
  process.exit(1);
}
