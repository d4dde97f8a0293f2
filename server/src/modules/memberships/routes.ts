import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { joinRoutes } from './join-routes.ts';
import { endMembership, setRoles } from './members.ts';
import { membershipParamsSchema, rolesSchema } from './schemas.ts';

export const membershipRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(joinRoutes);

  app.put(
    '/brigades/:brigadeId/members/:membershipId/roles',
    {
      config: { access: ['admin'] },
      schema: { params: membershipParamsSchema, body: rolesSchema, response: { 200: rolesSchema } },
    },
    async ({ params, body }) => ({ roles: await setRoles(app.database, params, body.roles) }),
  );

  app.delete(
    '/brigades/:brigadeId/members/:membershipId',
    {
      config: { access: ['admin'] },
      schema: { params: membershipParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params, session }, reply) => {
      await endMembership(app.database, params, session.userId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/brigades/:brigadeId/leave',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ membership: { id, brigadeId, userId } }, reply) => {
      await endMembership(app.database, { brigadeId, membershipId: id }, userId);
      return reply.status(204).send();
    },
  );
};
