import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Database } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const UNDEFINED_DATABASE = '3D000';

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs the statement that `buildStatement` returns for the quoted database name. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const quotedName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await runStatement(url.href, buildStatement(quotedName));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE)) throw error;
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}
