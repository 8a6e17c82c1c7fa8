import { readMigrationFiles } from 'drizzle-orm/migrator';
import { pgSchema, serial } from 'drizzle-orm/pg-core';

import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

const appliedMigrations = pgSchema('drizzle').table('__drizzle_migrations', { id: serial('id') });

/** Opens the database and brings it to this release's format, which is its count of migrations. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const { databaseUrl, dataDir, migrationsFolder } = settings;
  const database = databaseUrl
    ? await openPostgres(databaseUrl, migrationsFolder)
    : await openEmbedded(dataDir, migrationsFolder);

  const format = await database.db.$count(appliedMigrations);
  const known = readMigrationFiles({ migrationsFolder }).length;
  if (format > known) {
    await database.close();
    throw new Error(`The database has format ${format}, and this release reads up to ${known}.`);
  }
  return database;
}
