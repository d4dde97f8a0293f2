import { buildApp, startApp } from '../../server/src/app.ts';
import { loadConfig } from '../../server/src/config.ts';
import { migrateDatabase } from '../../server/src/database/migrations.ts';
import { systemClock } from '../../server/src/lib/time.ts';
import { FakePushGateway } from '../push-fake/fake-push-gateway.ts';
import { registerPushRoutes } from '../push-fake/routes.ts';
import type { DevSettings } from '../settings.ts';
import { createDatabaseIfAbsent, getDatabaseUrl } from './databases.ts';
import { FakeMailer } from './fake-mailer.ts';
import { FakeOrthophotoSource } from './orthophoto/fake-orthophoto-source.ts';
import { registerAccountRoutes } from './routes/accounts.ts';
import { registerBoardRoutes } from './routes/board.ts';
import { registerAlarmRoutes } from './routes/alarms.ts';
import { seedDatabase } from './seed/index.ts';

/** Starts the production app with fakes for everything outside this machine. */
export async function startDevServer(settings: DevSettings) {
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...settings.environment,
    DATABASE_URL: getDatabaseUrl(settings.databaseName),
    DATA_DIRECTORY: settings.dataDirectory,
    HOST: settings.listenHost,
    PORT: String(settings.serverPort),
    PUBLIC_URL: settings.serverUrl,
    PORTAL_DIRECTORY: settings.portalDirectory,
    CORS_ORIGINS: '*',
    AUTH_SECRET: 'development-secret-without-any-value',
    MAIL_FROM: 'zastep@zastep.test',
    SMTP_URL: 'smtp://mail.invalid',
    PUSH_RELAY_URL: 'https://relay.invalid',
  });
  await createDatabaseIfAbsent(settings.databaseName);
  await migrateDatabase(config.DATABASE_URL);

  const mailer = new FakeMailer();
  const pushGateway = new FakePushGateway();
  const orthophotoSource = new FakeOrthophotoSource(
    config,
    settings.environment.ORTHOPHOTO_DIRECTORY,
  );
  const app = await buildApp({ config, clock: systemClock, mailer, pushGateway, orthophotoSource });
  app.addHook('onClose', () => orthophotoSource.stop());
  registerAccountRoutes(app, mailer);
  registerBoardRoutes(app);
  registerAlarmRoutes(app);
  registerPushRoutes(app, pushGateway);
  await app.ready();
  await seedDatabase(app, settings.regionFile);
  await startApp(app);
  return app;
}
