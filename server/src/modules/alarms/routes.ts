import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const alarmRoutes: FastifyPluginAsyncZod = async () => {};
