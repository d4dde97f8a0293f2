import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { checkDatabase } from '../server/src/database/preflight.ts';
import { OperatorError } from '../server/src/lib/errors.ts';
import { runCommand } from '../server/src/lib/run-command.ts';
import { dropDatabase, getMaintenanceDatabaseUrl } from './server/databases.ts';
import { startDevServer } from './server/start-server.ts';
import { TEST_LOGINS } from './server/test-logins.ts';
import { type DevSettings, loadDevSettings } from './settings.ts';
import { startMetro } from './start-metro.ts';
import { startPortalBuild } from './start-portal-build.ts';

async function checkPortIsFree(port: number, variableName: string) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  });
  await once(probe.close(), 'close');
}

function printAddresses(settings: DevSettings) {
  const lines = [`API              ${settings.serverUrl}`];
  if (!settings.isServerOnly) {
    const phoneHint = settings.isLanEnabled ? settings.appUrl : 'run npm run dev -- --lan';
    lines.push(`Portal           ${settings.serverUrl}/app/`);
    lines.push(`Browser preview  ${settings.appUrl}`, `Phone            ${phoneHint}`);
  }
  lines.push('', 'Test logins (the dev panel signs in with one tap and shows e-mailed codes):');
  lines.push(...TEST_LOGINS.map(({ label, email }) => `  ${label.padEnd(15)}${email}`));
  lines.push(`For the portal, the newest code is at ${settings.serverUrl}/dev/last-code`);
  console.log(`\nZastęp is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

await runCommand(async () => {
  const settings = loadDevSettings();
  await checkPortIsFree(settings.serverPort, 'PORT');
  if (!settings.isServerOnly) await checkPortIsFree(settings.appPort, 'APP_PORT');
  await checkDatabase(getMaintenanceDatabaseUrl());
  if (settings.shouldReset) {
    await dropDatabase(settings.databaseName);
    await rm(settings.dataDirectory, { recursive: true, force: true });
  }

  await mkdir(settings.portalDirectory, { recursive: true });
  const app = await startDevServer(settings);
  printAddresses(settings);
  const metro = settings.isServerOnly ? undefined : startMetro(settings);
  const portalBuild = settings.isServerOnly ? undefined : startPortalBuild(settings);

  const stopEvents = [once(process, 'SIGINT'), once(process, 'SIGTERM')];
  await Promise.race(metro ? [...stopEvents, once(metro, 'exit')] : stopEvents);
  metro?.kill();
  portalBuild?.kill();
  await app.close();
  process.exit(metro?.exitCode ?? 0);
});
