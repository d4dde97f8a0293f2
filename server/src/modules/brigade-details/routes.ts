import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const brigadeDetailRoutes: FastifyPluginAsyncZod = async () => {};
