import { differenceInCalendarDays } from 'date-fns';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { NotFoundError } from '../../../lib/errors.ts';
import { alarmParamsSchema, brigadeParamsSchema } from '../../../lib/schemas.ts';
import { getWarsawDate } from '../../../lib/time.ts';
import { getBrigadeName } from '../../brigade-details/brigade-name.ts';
import { getIncident } from '../incident.ts';
import { payRateFieldsSchema, payRatesSchema, periodSchema } from '../schemas.ts';
import { renderDocument } from './document-process.ts';
import { findPayRates, savePayRates } from './pay-rates.ts';
import { getPayStatement } from './pay-statement.ts';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DOCUMENT_RATE_LIMIT = { max: 60, timeWindow: '1 minute' };
const MAX_STATEMENT_DAYS = 366;

const statementPeriodSchema = periodSchema.refine(
  ({ from, to }) => differenceInCalendarDays(to, from) < MAX_STATEMENT_DAYS,
  { path: ['to'], message: `must be within ${MAX_STATEMENT_DAYS} days of from` },
);

function sendFile(reply: FastifyReply, type: string, fileName: string, content: Buffer) {
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

export const paperworkRoutes: FastifyPluginAsyncZod = async (app) => {
  const ratesSchema = { params: brigadeParamsSchema, response: { 200: payRatesSchema } };

  app.get(
    '/brigades/:brigadeId/pay-rates',
    { config: { access: ['commander', 'admin'] }, schema: ratesSchema },
    async ({ membership }) => {
      const rates = await findPayRates(app.database, membership.brigadeId);
      return rates ?? { hourlyRateGrosze: null, trainingHourlyRateGrosze: null };
    },
  );

  app.put(
    '/brigades/:brigadeId/pay-rates',
    {
      config: { access: ['commander', 'admin'] },
      schema: { ...ratesSchema, body: payRateFieldsSchema },
    },
    async ({ membership, body }) => {
      await savePayRates(app.database, membership.brigadeId, body);
      return body;
    },
  );

  app.get(
    '/brigades/:brigadeId/pay-statement',
    {
      config: { access: ['commander', 'admin'], rateLimit: DOCUMENT_RATE_LIMIT },
      schema: { params: brigadeParamsSchema, querystring: statementPeriodSchema },
    },
    async ({ membership: { brigadeId }, query }, reply) => {
      const statement = await getPayStatement(app.database, brigadeId, query);
      const brigadeName = await getBrigadeName(app.database, brigadeId);
      const workbook = await renderDocument({ kind: 'payStatement', brigadeName, statement });
      return sendFile(reply, XLSX_TYPE, `ekwiwalent_${query.from}_${query.to}.xlsx`, workbook);
    },
  );

  app.get(
    '/alarms/:alarmId/confirmation-form',
    {
      config: { access: ['member'], rateLimit: DOCUMENT_RATE_LIMIT },
      schema: { params: alarmParamsSchema },
    },
    async ({ params }, reply) => {
      const incident = await getIncident(app.database, params.alarmId);
      const { report } = incident;
      if (!report) throw new NotFoundError('Report');
      const brigadeName = await getBrigadeName(app.database, incident.brigadeId);
      const form = await renderDocument({
        kind: 'confirmationForm',
        brigadeName,
        incident,
        report,
      });
      const fileName = `potwierdzenie_${getWarsawDate(incident.createdAt)}.pdf`;
      return sendFile(reply, 'application/pdf', fileName, form);
    },
  );
};
