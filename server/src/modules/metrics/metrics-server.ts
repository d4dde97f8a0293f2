import fastify from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { createMetricsRegistry } from './metrics.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** Absent without METRICS_PORT. */
    metricsServer?: FastifyInstance;
  }
}

/** A listener of its own, so that no rule of a reverse proxy is needed to keep metrics private. */
export const metricsServerPlugin = fastifyPlugin(async (app) => {
  if (app.config.METRICS_PORT === undefined) return;
  const registry = createMetricsRegistry(app);
  const metricsServer = fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.decorate('metricsServer', metricsServer);
  app.addHook('onClose', () => metricsServer.close());
});
