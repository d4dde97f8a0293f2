import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { assignMarks, createMark, deleteMark, listMarks, updateMark } from './marks.ts';
import {
  functionMarkSchema,
  markAssignmentSchema,
  markFieldsSchema,
  markParamsSchema,
} from './schemas.ts';

export const markRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/brigades/:brigadeId/marks',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(functionMarkSchema) } },
    },
    async ({ params }) => ({ items: await listMarks(app.database, params.brigadeId) }),
  );

  app.post(
    '/brigades/:brigadeId/marks',
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema,
        body: markFieldsSchema,
        response: { 201: functionMarkSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(201).send(await createMark(app.database, params.brigadeId, body)),
  );

  app.put(
    '/brigades/:brigadeId/marks/:markId',
    {
      config: { access: ['commander'] },
      schema: {
        params: markParamsSchema,
        body: markFieldsSchema,
        response: { 200: functionMarkSchema },
      },
    },
    ({ params, body }) => updateMark(app.database, params, body),
  );

  app.delete(
    '/brigades/:brigadeId/marks/:markId',
    {
      config: { access: ['commander'] },
      schema: { params: markParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      await deleteMark(app.database, params);
      return reply.status(204).send();
    },
  );

  app.put(
    '/brigades/:brigadeId/crew/:membershipId/marks',
    {
      config: { access: ['commander'] },
      schema: {
        params: membershipParamsSchema,
        body: markAssignmentSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, body }, reply) => {
      await assignMarks(app.database, params, body.markIds);
      return reply.status(204).send();
    },
  );
};
