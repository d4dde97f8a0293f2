import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/client.ts';
import { checkMigrations } from '../../src/database/migrations.ts';
import { createTestStorage } from '../support/test-storage.ts';

async function createChangedDatabase(statement: string) {
  const { config, remove } = await createTestStorage();
  onTestFinished(remove);
  const pool = createDatabase(config.DATABASE_URL).$client;
  await pool.query(statement).finally(() => pool.end());
  return config.DATABASE_URL;
}

it.each([
  ['was never migrated', 'drop schema drizzle cascade'],
  ['lacks a migration', 'delete from drizzle.__drizzle_migrations where id = 2'],
])('refuses a database that %s', async (_description, statement) => {
  const databaseUrl = await createChangedDatabase(statement);
  await expect(checkMigrations(databaseUrl)).rejects.toThrow('npm run migrate');
});

it('accepts a database that a newer version has migrated', async () => {
  const databaseUrl = await createChangedDatabase(
    "insert into drizzle.__drizzle_migrations (hash) values ('newer')",
  );
  await expect(checkMigrations(databaseUrl)).resolves.toBeUndefined();
});
