import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireRow } from '../../database/client.ts';
import { alarmParamsSchema, listSchema } from '../../lib/schemas.ts';
import { nearbyHydrantSchema } from '../map-features/schemas.ts';
import { getAlarmDetail, listActiveAlarms } from './alarm-detail.ts';
import { registerAlarmListeners } from './listeners.ts';
import { commanderRoutes } from './commander-routes.ts';
import { listIncidentHydrants } from './hydrants.ts';
import { responderRoutes } from './responder-routes.ts';
import { alarmDetailSchema } from './schemas.ts';
import { alarms } from './tables.ts';

export const alarmRoutes: FastifyPluginAsyncZod = async (app) => {
  registerAlarmListeners(app);
  await app.register(commanderRoutes);
  await app.register(responderRoutes);

  app.get(
    '/alarms/active',
    {
      config: { access: 'signedIn' },
      schema: { response: { 200: listSchema(alarmDetailSchema) } },
    },
    async (request) => ({ items: await listActiveAlarms(app, request.session.userId) }),
  );

  app.get(
    '/alarms/:alarmId',
    {
      config: { access: ['member'] },
      schema: { params: alarmParamsSchema, response: { 200: alarmDetailSchema } },
    },
    (request) => getAlarmDetail(app, request.params.alarmId),
  );

  // Separate from the alarm, so that a busy map database cannot delay it.
  app.get(
    '/alarms/:alarmId/hydrants',
    {
      config: { access: ['member'] },
      schema: { params: alarmParamsSchema, response: { 200: listSchema(nearbyHydrantSchema) } },
    },
    async (request) => {
      const rows = await app.database
        .select()
        .from(alarms)
        .where(eq(alarms.id, request.params.alarmId));
      const { lat, lng } = requireRow(rows, 'Alarm');
      if (lat === null || lng === null) return { items: [] };
      return { items: await listIncidentHydrants(app.mapDatabase, { lat, lng }) };
    },
  );
};
