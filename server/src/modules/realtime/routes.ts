import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import './schemas.ts';

export const realtimeRoutes: FastifyPluginAsyncZod = async () => {};
