import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { getWarsawDate } from '../../lib/time.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { createMedicalCheck, deleteMedicalCheck, updateMedicalCheck } from './medical-checks.ts';
import { requireMember } from './members.ts';
import {
  createdRecordSchema,
  medicalCheckFieldsSchema,
  medicalCheckParamsSchema,
} from './record-schemas.ts';

export const medicalCheckRoutes: FastifyPluginAsyncZod = async (app) => {
  const getToday = () => getWarsawDate(app.clock.now());

  app.post(
    '/brigades/:brigadeId/crew/:membershipId/medical-checks',
    {
      config: { access: ['commander'] },
      schema: {
        params: membershipParamsSchema,
        body: medicalCheckFieldsSchema,
        response: { 201: createdRecordSchema },
      },
    },
    async ({ params, body }, reply) => {
      const member = await requireMember(app.database, params);
      const check = await createMedicalCheck(app.database, member, body, getToday());
      return reply.status(201).send(check);
    },
  );

  app.put(
    '/brigades/:brigadeId/crew/:membershipId/medical-checks/:checkId',
    {
      config: { access: ['commander'] },
      schema: {
        params: medicalCheckParamsSchema,
        body: medicalCheckFieldsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, body }, reply) => {
      const member = await requireMember(app.database, params);
      await updateMedicalCheck(app.database, member, { ...body, id: params.checkId }, getToday());
      return reply.status(204).send();
    },
  );

  app.delete(
    '/brigades/:brigadeId/crew/:membershipId/medical-checks/:checkId',
    {
      config: { access: ['commander'] },
      schema: { params: medicalCheckParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      const member = await requireMember(app.database, params);
      await deleteMedicalCheck(app.database, member, params.checkId);
      return reply.status(204).send();
    },
  );
};
