import { sql } from 'drizzle-orm';
import fastifyPlugin from 'fastify-plugin';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Returns false or throws when the component is degraded. */
type HealthCheck = () => boolean | Promise<boolean>;

declare module 'fastify' {
  interface FastifyInstance {
    healthChecks: Map<string, HealthCheck>;
  }
}

const healthSchema = z
  .object({ status: z.enum(['ok', 'degraded', 'down']), degraded: z.array(z.string()) })
  .meta({ id: 'Health' });

async function listDegradedComponents(healthChecks: Map<string, HealthCheck>) {
  const results = await Promise.allSettled(
    [...healthChecks.values()].map(async (check) => check()),
  );
  return [...healthChecks.keys()].filter((_, index) => {
    const result = results[index];
    return result?.status !== 'fulfilled' || !result.value;
  });
}

export const healthPlugin = fastifyPlugin(async (app) => {
  app.decorate('healthChecks', new Map<string, HealthCheck>());
  app.healthChecks.set('database', async () => Boolean(await app.database.execute(sql`select 1`)));
  app.healthChecks.set('events', () => app.events.isConnected);

  app
    .withTypeProvider<ZodTypeProvider>()
    .get(
      '/health',
      {
        config: { access: 'public' },
        schema: { response: { 200: healthSchema, 503: healthSchema } },
      },
      async (_request, reply) => {
        const degraded = await listDegradedComponents(app.healthChecks);
        reply.header('cache-control', 'no-store');
        if (degraded.includes('database'))
          return reply.status(503).send({ status: 'down', degraded });
        return reply.send({ status: degraded.length > 0 ? 'degraded' : 'ok', degraded });
      },
    );
});
