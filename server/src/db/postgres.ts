import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { logFailure } from '../log';
import type { Database } from './database';

const MIGRATION_LOCK = 5_746_001;

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 30_000 });
  // Unheard, the error of a dropped connection would end the process. The pool reconnects.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('PostgreSQL', error)));
  pool.on('error', () => undefined);

  const client = await pool.connect();
  try {
    // Servers that start together take turns. The lock goes with the connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
