import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const pushRoutes: FastifyPluginAsyncZod = async () => {};
