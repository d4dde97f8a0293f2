import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const markRoutes: FastifyPluginAsyncZod = async () => {};
