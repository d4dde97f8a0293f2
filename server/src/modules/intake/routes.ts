import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { intakeAlarmRoutes } from './alarm-routes.ts';
import { createIntakeKey, listIntakeKeys, revokeIntakeKey } from './intake-keys.ts';
import { createdIntakeKeySchema, intakeKeySchema, newIntakeKeySchema } from './schemas.ts';

export const intakeRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(intakeAlarmRoutes);

  app.get(
    '/brigades/:brigadeId/intake-keys',
    {
      config: { access: ['commander'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(intakeKeySchema) } },
    },
    async ({ membership }) => ({ items: await listIntakeKeys(app.database, membership.brigadeId) }),
  );

  app.post(
    '/brigades/:brigadeId/intake-keys',
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema,
        body: newIntakeKeySchema,
        response: { 201: createdIntakeKeySchema },
      },
    },
    async ({ membership, body }, reply) =>
      reply.status(201).send(await createIntakeKey(app, membership, body.name)),
  );

  app.delete(
    '/brigades/:brigadeId/intake-keys/:keyId',
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema.extend({ keyId: z.uuid() }),
        response: { 204: noContentSchema },
      },
    },
    async ({ membership, params }, reply) => {
      await revokeIntakeKey(app.database, membership.brigadeId, params.keyId);
      return reply.status(204).send();
    },
  );
};
