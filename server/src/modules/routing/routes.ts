import type { FastifyPluginAsync } from 'fastify';
import type { z } from 'zod';
import { routeQuerySchema, routeSchema } from './schemas.ts';

export const routingRoutes: FastifyPluginAsync = async (app) => {
  app.get<{ Querystring: z.output<typeof routeQuerySchema> }>(
    '/route',
    {
      config: { access: 'signedIn', rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: { querystring: routeQuerySchema, response: { 200: routeSchema } },
    },
    async (request, reply) => {
      const routeJson = await app.router.getRouteJson(request.query);
      return reply.type('application/json').send(routeJson);
    },
  );
};
