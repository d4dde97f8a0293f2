import { setTimeout as sleep } from 'node:timers/promises';
import fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase } from '../../src/database/client.ts';
import { defineJob, jobsPlugin } from '../../src/plugins/jobs.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { createTestStorage } from '../support/test-storage.ts';

/** Longer than the time for which the runner's pool keeps a silent connection. */
const SILENCE_DURATION_MS = 14_000;

const testJob = defineJob('test-job');

async function startRunner() {
  const storage = await createTestStorage();
  const proxy = await startDatabaseProxy(storage.config.DATABASE_URL);
  const directDatabase = createDatabase(storage.config.DATABASE_URL);
  const app = fastify().decorate('config', { DATABASE_URL: proxy.url });
  await app.register(jobsPlugin);
  const handler = vi.fn();
  app.jobs.handle(testJob, handler);
  await app.jobs.start();
  onTestFinished(async () => {
    await app.close();
    proxy.stop();
    await directDatabase.$client.end();
    await storage.remove();
  });
  return { app, proxy, directDatabase, handler };
}

it('runs jobs again after its connections have gone silent', async () => {
  const { proxy, directDatabase, handler } = await startRunner();
  await testJob.enqueue(directDatabase, {});
  await vi.waitUntil(() => handler.mock.calls.length === 1, { timeout: 10_000 });

  proxy.silenceConnections();
  await testJob.enqueue(directDatabase, {});

  await expect.poll(() => handler.mock.calls.length, { timeout: 45_000 }).toBeGreaterThan(1);
});

it('keeps its listening connection while there are no jobs', async () => {
  const { app } = await startRunner();
  const logWarning = vi.spyOn(app.log, 'warn');
  await sleep(SILENCE_DURATION_MS);
  expect(logWarning).not.toHaveBeenCalled();
});
