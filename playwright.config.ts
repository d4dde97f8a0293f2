import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getE2eDatabaseUrl,
  reusesDevServers,
} from './e2e/support/environment';

const PREVIEW_DIRECTORY = 'dev/app/dist';
const START_TIMEOUT_MS = 600_000;

const apiServer = {
  command: 'npm run build:portal && tsx dev/start.ts --server-only --reset',
  env: { PORT: String(API_PORT), DATABASE_URL: getE2eDatabaseUrl() },
  url: `${API_URL}/health`,
  timeout: START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 } as const,
};

const previewServer = {
  command: `expo export --platform web dev/app && sirv ${PREVIEW_DIRECTORY} --single --quiet --port ${APP_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', HOST: 'localhost', PORT: String(APP_PORT) },
  url: APP_URL,
  timeout: START_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: reusesDevServers ? [] : [apiServer, previewServer],
});
