import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { getErrorCode, OperatorError } from '../lib/errors.ts';
import { createDatabase } from './client.ts';
import { checkDatabase } from './preflight.ts';

const UNDEFINED_TABLE = '42P01';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies our migrations and those of the job queue. */
export async function migrateDatabase(databaseUrl: string) {
  await checkDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: new Logger(() => () => undefined) });
  } finally {
    await database.$client.end();
  }
}

async function countAppliedMigrations(databaseUrl: string) {
  const pool = createDatabase(databaseUrl).$client;
  try {
    return (await pool.query('select from drizzle.__drizzle_migrations')).rows.length;
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) return 0;
    throw error;
  } finally {
    await pool.end();
  }
}

/** Accepts a database that is ahead, as it is for the old instances during an upgrade. */
export async function checkMigrations(databaseUrl: string) {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if ((await countAppliedMigrations(databaseUrl)) < migrationCount) {
    throw new OperatorError('The database has pending migrations. Run "npm run migrate".');
  }
}
