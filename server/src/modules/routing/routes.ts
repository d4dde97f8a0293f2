import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { routeQuerySchema, routeSchema } from './schemas.ts';

export const routingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/route',
    {
      config: { access: 'signedIn', rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: { querystring: routeQuerySchema, response: { 200: routeSchema } },
    },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return app.router.getRoute(request.query);
    },
  );
};
