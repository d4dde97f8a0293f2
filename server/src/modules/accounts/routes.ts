import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { deleteAccount } from './delete-account.ts';
import { exportUserData } from './export-data.ts';
import { getProfile, updateProfile } from './profile.ts';
import { dataExportSchema, meSchema, profileChangesSchema } from './schemas.ts';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 200: meSchema } } },
    (request) => getProfile(app.database, request.session.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { body: profileChangesSchema, response: { 200: meSchema } },
    },
    async ({ session, body }) => {
      await updateProfile(app.database, session.userId, body);
      return getProfile(app.database, session.userId);
    },
  );

  app.get(
    '/me/export',
    {
      config: { access: 'signedIn', rateLimit: { max: 10, timeWindow: '1 hour' } },
      schema: { response: { 200: dataExportSchema } },
    },
    ({ session }) => exportUserData(app, session.userId),
  );

  app.delete(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 204: noContentSchema } } },
    async ({ session }, reply) => {
      await deleteAccount(app.database, session.userId, app.clock.now());
      return reply.status(204).send();
    },
  );
};
