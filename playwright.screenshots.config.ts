import { availableParallelism } from 'node:os';

import { defineConfig, type BrowserContextOptions } from '@playwright/test';

import { reusesDevServers } from './e2e/support/environment';
import { createWebServers } from './e2e/support/webServers';
import baseConfig from './playwright.config';

const MAX_DEFAULT_WORKER_COUNT = 4;
const workerCount = reusesDevServers
  ? 1
  : Number(
      process.env.SCREENSHOT_WORKERS ?? Math.min(MAX_DEFAULT_WORKER_COUNT, availableParallelism()),
    );

/**
 * Chromium formats date inputs in its own language, not the page's. On Linux it takes that from
 * `LANGUAGE`, and Debian's build needs the `chromium-l10n` package for it.
 */
function createVariant(name: string, locale: string, options: BrowserContextOptions) {
  const launchOptions = {
    ...baseConfig.use?.launchOptions,
    args: [`--lang=${locale}`],
    env: { ...process.env, LANGUAGE: locale.replace('-', '_') },
  };
  return { name, use: { ...options, locale, launchOptions } };
}

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.shots.ts',
  workers: workerCount,
  webServer: createWebServers(workerCount),
  projects: [
    createVariant('pl-light', 'pl-PL', { colorScheme: 'light' }),
    createVariant('pl-dark', 'pl-PL', { colorScheme: 'dark' }),
    createVariant('en-light', 'en-GB', { colorScheme: 'light' }),
    createVariant('en-dark', 'en-GB', { colorScheme: 'dark' }),
    {
      ...createVariant('pl-narrow', 'pl-PL', { viewport: { width: 320, height: 640 } }),
      // These files set their own viewports.
      testIgnore: ['portal*.shots.ts'],
    },
  ],
});
