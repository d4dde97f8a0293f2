import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { createDatabase } from './client.ts';
import { checkDatabase } from './preflight.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
