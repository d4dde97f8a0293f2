import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const crewRoutes: FastifyPluginAsyncZod = async () => {};
