import closeWithGrace from 'close-with-grace';
import { buildApp, startApp } from './app.ts';
import { loadConfig } from './config.ts';
import { checkMigrations } from './database/migrations.ts';
import { checkDatabase } from './database/preflight.ts';
import { runCommand } from './lib/run-command.ts';
import { createProductionDependencies } from './production-dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

await runCommand(async () => {
  const config = loadConfig();
  await checkDatabase(config.DATABASE_URL);
  await checkMigrations(config.DATABASE_URL);
  const app = await buildApp(createProductionDependencies(config));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'Shutting down after an uncaught error');
    await app.close();
  });
  await startApp(app);
});
