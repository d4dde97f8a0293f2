import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const mapFeatureRoutes: FastifyPluginAsyncZod = async () => {};
