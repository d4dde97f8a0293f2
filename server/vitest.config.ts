import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Mapnik and Valhalla are native modules that abort in worker threads.
    pool: 'forks',
    // Each worker opens up to 25 connections, and a stock PostgreSQL allows 100.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 180_000,
    env: { TZ: 'UTC' },
  },
});
