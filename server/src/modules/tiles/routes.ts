import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { orthophotoStatusSchema } from './schemas.ts';

export const tileRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/tiles/orthophoto/status',
    { config: { access: 'public' }, schema: { response: { 200: orthophotoStatusSchema } } },
    () => ({ isAvailable: true }),
  );
};
