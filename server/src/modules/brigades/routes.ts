import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const brigadeRoutes: FastifyPluginAsyncZod = async () => {};
