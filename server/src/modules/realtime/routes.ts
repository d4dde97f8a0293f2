import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MemberConnection } from './member-connection.ts';
import { StreamRegistry } from './stream-registry.ts';

export const realtimeRoutes: FastifyPluginAsyncZod = async (app) => {
  const registry = new StreamRegistry(app);

  // The token is the first message, because a URL ends up in the logs of proxies.
  app.get(
    '/ws',
    {
      websocket: true,
      config: { access: 'ownCredential' },
      schema: { querystring: z.object({ alarm: z.uuid().toLowerCase().optional() }) },
    },
    (socket, request) => void new MemberConnection(app, registry, socket, request.query.alarm),
  );
};
