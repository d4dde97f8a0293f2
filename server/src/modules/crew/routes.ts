import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, listSchema } from '../../lib/schemas.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { getMemberDetails, getUnitSummary, listCrew } from './crew.ts';
import { getExpiryMatrix } from './expiry-matrix.ts';
import { medicalCheckRoutes } from './medical-check-routes.ts';
import { qualificationRoutes } from './qualification-routes.ts';
import { expiryMatrixSchema } from './record-schemas.ts';
import { sendExpiryReminders, sendExpiryRemindersJob } from './reminders.ts';
import { crewMemberSchema, memberDetailsSchema, unitSummarySchema } from './schemas.ts';

/** 08:00 UTC is 09:00 or 10:00 in Warsaw. */
const REMINDER_SCHEDULE = '0 8 * * *';

export const crewRoutes: FastifyPluginAsyncZod = async (app) => {
  app.jobs.schedule(sendExpiryRemindersJob, REMINDER_SCHEDULE, () => sendExpiryReminders(app));
  await app.register(qualificationRoutes);
  await app.register(medicalCheckRoutes);

  app.get(
    '/brigades/:brigadeId/summary',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 200: unitSummarySchema } },
    },
    ({ membership }) => getUnitSummary(app, membership),
  );

  app.get(
    '/brigades/:brigadeId/crew',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(crewMemberSchema) } },
    },
    async ({ membership }) => ({ items: await listCrew(app, membership) }),
  );

  app.get(
    '/brigades/:brigadeId/expiry-matrix',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 200: expiryMatrixSchema } },
    },
    ({ membership }) => getExpiryMatrix(app, membership),
  );

  app.get(
    '/brigades/:brigadeId/crew/:membershipId',
    {
      config: { access: ['member'] },
      schema: { params: membershipParamsSchema, response: { 200: memberDetailsSchema } },
    },
    ({ membership, params }) => getMemberDetails(app, membership, params.membershipId),
  );
};
