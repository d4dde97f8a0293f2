import { loadDatabaseConfig } from '../config.ts';
import { migrateDatabase } from '../database/migrations.ts';
import { runCommand } from '../lib/run-command.ts';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseConfig().DATABASE_URL);
  console.log('The database is up to date.');
});
