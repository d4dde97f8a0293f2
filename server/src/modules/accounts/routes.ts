import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getProfile } from './profile.ts';
import { meSchema } from './schemas.ts';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 200: meSchema } } },
    (request) => getProfile(app.database, request.session.userId),
  );
};
