import { loadDatabaseUrl } from '../config.ts';
import { connectDatabase, type Database } from '../db/client.ts';
import { getDriverError, isAuthenticationError, isConnectionError } from '../db/errors.ts';

const UNDEFINED_DATABASE_OR_TABLE = ['3D000', '42P01'];

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (isConnectionError(error)) {
    return 'PostgreSQL is unreachable: start it, or set DATABASE_URL to postgres://user:password@host:port/database.';
  }
  if (isAuthenticationError(error)) {
    return 'PostgreSQL refused the login: set DATABASE_URL to postgres://user:password@host:port/database.';
  }
  const { code = '', message } = getDriverError(error);
  return UNDEFINED_DATABASE_OR_TABLE.includes(code)
    ? `${message}: run "npm run db:migrate" first.`
    : message;
}

/** Reports a failure as a message without a stack trace, and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

export function runDatabaseCommand(
  command: (database: Database, databaseUrl: string) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = loadDatabaseUrl(process.env);
    const database = connectDatabase(databaseUrl);
    await command(database, databaseUrl).finally(() => database.$client.end());
  });
}
