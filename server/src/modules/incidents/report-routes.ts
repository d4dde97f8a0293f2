import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { alarmParamsSchema, brigadeParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { getIncident } from './incident.ts';
import { getReportForm } from './report-form.ts';
import { createManualTrip, deleteManualTrip, saveReport } from './reports.ts';
import { incidentSchema, reportFieldsSchema, reportFormSchema } from './schemas.ts';

export const reportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/alarms/:alarmId/report-form',
    {
      config: { access: ['commander'] },
      schema: { params: alarmParamsSchema, response: { 200: reportFormSchema } },
    },
    async ({ membership, params }) =>
      getReportForm(app, membership.brigadeId, await getIncident(app.database, params.alarmId)),
  );

  app.put(
    '/alarms/:alarmId/report',
    {
      config: { access: ['commander'] },
      schema: {
        params: alarmParamsSchema,
        body: reportFieldsSchema,
        response: { 200: incidentSchema },
      },
    },
    async ({ membership, params, body }) => {
      await saveReport(app, membership, params.alarmId, body);
      return getIncident(app.database, params.alarmId);
    },
  );

  app.get(
    '/brigades/:brigadeId/report-form',
    {
      config: { access: ['commander'] },
      schema: { params: brigadeParamsSchema, response: { 200: reportFormSchema } },
    },
    ({ membership }) => getReportForm(app, membership.brigadeId),
  );

  app.post(
    '/brigades/:brigadeId/incidents',
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema,
        body: reportFieldsSchema,
        response: { 201: incidentSchema },
      },
    },
    async ({ membership, body }, reply) => {
      const alarmId = await createManualTrip(app, membership, body);
      return reply.status(201).send(await getIncident(app.database, alarmId));
    },
  );

  app.delete(
    '/alarms/:alarmId/incident',
    {
      config: { access: ['commander'] },
      schema: { params: alarmParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      await deleteManualTrip(app, params.alarmId);
      return reply.status(204).send();
    },
  );
};
