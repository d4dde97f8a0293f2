import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { alarmParamsSchema, brigadeParamsSchema } from '../../lib/schemas.ts';
import { getAlarmDetail } from './alarm-detail.ts';
import { assignCrew } from './assignment.ts';
import { closeAlarm } from './close-alarm.ts';
import { createAlarm } from './create-alarm.ts';
import { editAlarmAsCommander } from './edit-alarm.ts';
import { resendOnDemand } from './resend.ts';
import { saveResponseForMember } from './save-response.ts';
import {
  alarmChangesSchema,
  alarmDetailSchema,
  alarmResponseSchema,
  assignmentSchema,
  newAlarmSchema,
  newResponseSchema,
} from './schemas.ts';

const config: FastifyContextConfig = {
  access: ['commander'],
  rateLimit: { max: 300, timeWindow: '1 minute' },
};
const commandSchema = { params: alarmParamsSchema, response: { 200: alarmDetailSchema } };

export const commanderRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/brigades/:brigadeId/alarms',
    {
      config,
      schema: {
        params: brigadeParamsSchema,
        headers: z.looseObject({ 'idempotency-key': z.string().min(1).max(200).optional() }),
        body: newAlarmSchema,
        response: { 200: alarmDetailSchema, 201: alarmDetailSchema },
      },
    },
    async ({ membership, body, headers }, reply) => {
      const { alarmId, isNew } = await createAlarm(
        app,
        membership,
        body,
        headers['idempotency-key'],
      );
      return reply.status(isNew ? 201 : 200).send(await getAlarmDetail(app, alarmId));
    },
  );

  app.patch(
    '/alarms/:alarmId',
    { config, schema: { ...commandSchema, body: alarmChangesSchema } },
    async ({ params: { alarmId }, body, session }) => {
      await editAlarmAsCommander(app, alarmId, body, session.userId);
      return getAlarmDetail(app, alarmId);
    },
  );

  app.put(
    '/alarms/:alarmId/assignment',
    { config, schema: { ...commandSchema, body: assignmentSchema } },
    async ({ params: { alarmId }, body, session }) => {
      await assignCrew(app, alarmId, body, session.userId);
      return getAlarmDetail(app, alarmId);
    },
  );

  app.put(
    '/alarms/:alarmId/responses/:userId',
    {
      config,
      schema: {
        params: alarmParamsSchema.extend({ userId: z.uuid() }),
        body: newResponseSchema.pick({ choice: true }),
        response: { 200: alarmResponseSchema },
      },
    },
    ({ params: { alarmId, userId }, body: { choice }, session }) =>
      saveResponseForMember(app, alarmId, { userId, choice, recordedBy: session.userId }),
  );

  app.post(
    '/alarms/:alarmId/resend',
    { config, schema: commandSchema },
    async ({ params: { alarmId }, session }) => {
      await resendOnDemand(app, alarmId, session.userId);
      return getAlarmDetail(app, alarmId);
    },
  );

  app.post(
    '/alarms/:alarmId/close',
    { config, schema: commandSchema },
    async ({ params: { alarmId }, session }) => {
      await closeAlarm(app, alarmId, session.userId);
      return getAlarmDetail(app, alarmId);
    },
  );
};
