import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.shots.ts',
  projects: [
    { name: 'pl-light', use: { locale: 'pl-PL', colorScheme: 'light' } },
    { name: 'pl-dark', use: { locale: 'pl-PL', colorScheme: 'dark' } },
    { name: 'en-light', use: { locale: 'en-GB', colorScheme: 'light' } },
    { name: 'en-dark', use: { locale: 'en-GB', colorScheme: 'dark' } },
    { name: 'pl-narrow', use: { locale: 'pl-PL', viewport: { width: 320, height: 640 } } },
  ],
});
