import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const tileRoutes: FastifyPluginAsyncZod = async () => {};
