import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  alarmParamsSchema,
  brigadeParamsSchema,
  noContentSchema,
  positionSchema,
  timestampSchema,
} from '../../lib/schemas.ts';
import { updateMembership } from '../memberships/repository.ts';
import { recordReceipt } from './deliveries.ts';
import { saveOwnResponse } from './save-response.ts';
import { alarmResponseSchema, newResponseSchema } from './schemas.ts';

const config: FastifyContextConfig = {
  access: ['member'],
  rateLimit: { max: 300, timeWindow: '1 minute' },
};

export const responderRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/alarms/:alarmId/response',
    {
      config,
      schema: {
        params: alarmParamsSchema,
        body: newResponseSchema,
        response: { 200: alarmResponseSchema },
      },
    },
    ({ session, params, body }) => saveOwnResponse(app, session, params.alarmId, body),
  );

  app.put(
    '/alarms/:alarmId/position',
    {
      config,
      schema: {
        params: alarmParamsSchema,
        body: positionSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ session, params, body }, reply) => {
      await app.positionWriter.write(session, params.alarmId, body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/alarms/:alarmId/receipt',
    { config, schema: { params: alarmParamsSchema, response: { 204: noContentSchema } } },
    async ({ membership: { brigadeId, userId }, params: { alarmId } }, reply) => {
      await recordReceipt(app.database, { brigadeId, alarmId, userId });
      return reply.status(204).send();
    },
  );

  app.put(
    '/brigades/:brigadeId/availability',
    {
      config,
      schema: {
        params: brigadeParamsSchema,
        body: z.object({ unavailableUntil: timestampSchema.nullable() }),
        response: { 200: z.object({ unavailableUntil: z.date().nullable() }) },
      },
    },
    async ({ membership, body }) => {
      await updateMembership(app.database, membership.id, body);
      return body;
    },
  );
};
