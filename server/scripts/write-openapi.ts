import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { buildApp } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { createProductionDependencies } from '../src/production-dependencies.ts';

// The app is never started, so nothing connects to these addresses.
const config = loadConfig({
  DATABASE_URL: 'postgres://database.invalid',
  DATA_DIRECTORY: tmpdir(),
  PUBLIC_URL: 'https://zastep.invalid',
  AUTH_SECRET: 'unused'.repeat(6),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'zastep@mail.invalid',
  PUSH_RELAY_URL: 'https://relay.invalid',
});
const app = await buildApp(createProductionDependencies(config));
await app.ready();
const document = JSON.stringify(app.swagger(), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
await app.close();
