import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const incidentRoutes: FastifyPluginAsyncZod = async () => {};
