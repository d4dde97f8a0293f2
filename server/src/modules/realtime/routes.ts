import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const realtimeRoutes: FastifyPluginAsyncZod = async () => {};
