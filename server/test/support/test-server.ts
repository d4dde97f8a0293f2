import type { InjectOptions } from 'fastify';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { FakePushGateway } from '../../../dev/push-fake/fake-push-gateway.ts';
import { FakeMailer } from '../../../dev/server/fake-mailer.ts';
import { type App, buildApp, startApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import type { JobDefinition } from '../../src/plugins/jobs.ts';
import { FakeClock } from './fake-clock.ts';
import { TEST_ENVIRONMENT } from './test-environment.ts';
import { createTestStorage } from './test-storage.ts';

interface TestServerOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<AppDependencies>;
}

type Caller = { token: string } | null;

/** The real app on a database of its own, with fakes for the clock, mail and push. */
export class TestServer {
  app!: App;
  url!: string;
  readonly clock = new FakeClock();
  readonly mailer = new FakeMailer();
  readonly pushGateway = new FakePushGateway();
  private storage?: Awaited<ReturnType<typeof createTestStorage>>;

  get database() {
    return this.app.database;
  }

  /** Pass another server's DATABASE_URL and DATA_DIRECTORY to start a second instance. */
  async start({ environment, dependencies }: TestServerOptions = {}) {
    if (!environment?.DATABASE_URL) this.storage = await createTestStorage();
    const config = loadConfig({ ...TEST_ENVIRONMENT, ...this.storage?.config, ...environment });
    const { clock, mailer, pushGateway } = this;
    const orthophotoSource = { fetchTile: async () => undefined };
    this.app = await buildApp({
      config,
      clock,
      mailer,
      pushGateway,
      orthophotoSource,
      ...dependencies,
    });
    this.url = await startApp(this.app);
    return this;
  }

  async stop() {
    await this.app?.close();
    await this.storage?.remove();
  }

  request(
    caller: Caller,
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
    headers: InjectOptions['headers'] = {},
  ) {
    const authorization = caller && { authorization: `Bearer ${caller.token}` };
    return this.app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
  }

  /** Resolves when every job and push that is due has finished. */
  async waitForJobs() {
    await vi.waitFor(
      async () => {
        const { rows } = await this.database.$client.query(
          `select task_identifier from graphile_worker.jobs
            where locked_at is not null or (run_at <= now() and attempts < max_attempts)`,
        );
        expect(rows).toEqual([]);
      },
      { timeout: 30_000, interval: 20 },
    );
    await this.app.pushSender.flush();
  }

  async runJob<Payload>(job: JobDefinition<Payload>, payload: Payload) {
    await job.enqueue(this.database, payload);
    await this.waitForJobs();
  }
}

/** Starts one server for the current file or `describe` block. */
export function useTestServer(getOptions?: () => TestServerOptions | Promise<TestServerOptions>) {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(await getOptions?.());
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
