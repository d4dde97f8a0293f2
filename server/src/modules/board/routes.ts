import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const boardRoutes: FastifyPluginAsyncZod = async () => {};
