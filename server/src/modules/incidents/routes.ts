import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { alarmParamsSchema, brigadeParamsSchema, listSchema } from '../../lib/schemas.ts';
import { listHistoryPage } from './history.ts';
import { getIncident } from './incident.ts';
import { paperworkRoutes } from './paperwork/routes.ts';
import { reportRoutes } from './report-routes.ts';
import {
  historyPageSchema,
  historyQuerySchema,
  incidentSchema,
  monthlyCountSchema,
  periodSchema,
  statisticsSchema,
} from './schemas.ts';
import { getIncidentCounts, getStatistics } from './statistics.ts';

export const incidentRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(reportRoutes);
  await app.register(paperworkRoutes);
  const periodRequest = { params: brigadeParamsSchema, querystring: periodSchema };

  app.get(
    '/brigades/:brigadeId/incidents',
    {
      config: { access: ['member'] },
      schema: {
        params: brigadeParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    ({ membership, query }) => listHistoryPage(app.database, membership.brigadeId, query),
  );

  app.get(
    '/alarms/:alarmId/incident',
    {
      config: { access: ['member'] },
      schema: { params: alarmParamsSchema, response: { 200: incidentSchema } },
    },
    ({ params }) => getIncident(app.database, params.alarmId),
  );

  app.get(
    '/brigades/:brigadeId/statistics',
    {
      config: { access: ['member'] },
      schema: { ...periodRequest, response: { 200: statisticsSchema } },
    },
    ({ membership, query }) => getStatistics(app.database, membership.brigadeId, query),
  );

  app.get(
    '/brigades/:brigadeId/statistics/months',
    {
      config: { access: ['member'] },
      schema: { ...periodRequest, response: { 200: listSchema(monthlyCountSchema) } },
    },
    async ({ membership, query }) => {
      const { months } = await getIncidentCounts(app.database, membership.brigadeId, query);
      return { items: months };
    },
  );
};
