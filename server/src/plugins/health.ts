import { mkdir, statfs } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import fastifyPlugin from 'fastify-plugin';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createDatabase, getPoolTimeouts } from '../database/client.ts';

const CHECK_TIMEOUT_MS = 3000;
const MIN_FREE_BYTES = 256 * 1024 * 1024;

/** Returns false, throws or times out when the component is degraded. */
type HealthCheck = () => boolean | Promise<boolean>;

async function isHealthy(check: HealthCheck) {
  try {
    return await Promise.race([check(), setTimeout(CHECK_TIMEOUT_MS, false, { ref: false })]);
  } catch {
    return false;
  }
}

class HealthChecks extends Map<string, HealthCheck> {
  private pendingRun?: Promise<string[]>;

  /** Concurrent callers share one run, so that requests to /health cannot fill a pool. */
  listDegraded() {
    this.pendingRun ??= this.runChecks().finally(() => (this.pendingRun = undefined));
    return this.pendingRun;
  }

  private async runChecks() {
    const results = await Promise.all([...this.values()].map(isHealthy));
    return [...this.keys()].filter((_, index) => !results[index]);
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    healthChecks: HealthChecks;
  }
}

const healthSchema = z
  .object({ status: z.enum(['ok', 'degraded', 'down']), degraded: z.array(z.string()) })
  .meta({ id: 'Health' });

async function hasFreeSpace(directory: string) {
  await mkdir(directory, { recursive: true });
  const { bavail: freeBlockCount, bsize: blockBytes } = await statfs(directory);
  return freeBlockCount * blockBytes >= MIN_FREE_BYTES;
}

export const healthPlugin = fastifyPlugin(async (app) => {
  const { DATABASE_URL, DATA_DIRECTORY } = app.config;
  // A connection of its own: a busy pool must not make a load balancer remove the instance.
  const pool = createDatabase(DATABASE_URL, { ...getPoolTimeouts(), max: 1 }).$client;
  app.addHook('onClose', () => pool.end());

  app.decorate('healthChecks', new HealthChecks());
  app.healthChecks.set('database', async () => Boolean(await pool.query('select 1')));
  app.healthChecks.set('events', () => app.events.isConnected);
  app.healthChecks.set('jobs', () => app.jobs.isRunning);
  app.healthChecks.set('storage', () => hasFreeSpace(DATA_DIRECTORY));

  app.withTypeProvider<ZodTypeProvider>().get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: healthSchema, 503: healthSchema } },
    },
    async (_request, reply) => {
      const degraded = await app.healthChecks.listDegraded();
      reply.header('cache-control', 'no-store');
      if (degraded.includes('database')) {
        return reply.status(503).send({ status: 'down', degraded });
      }
      return reply.send({ status: degraded.length > 0 ? 'degraded' : 'ok', degraded });
    },
  );
});
