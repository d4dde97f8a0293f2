import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const vehicleRoutes: FastifyPluginAsyncZod = async () => {};
