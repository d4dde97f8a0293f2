import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { ADDRESS_LIMIT } from '../../plugins/rate-limit.ts';
import {
  createFeed,
  findFeedUrl,
  requireSignedFeed,
  revokeFeed,
  SIGNATURE_PATTERN,
} from './calendar-feeds.ts';
import { renderCalendar } from './icalendar.ts';
import { listMonthItems } from './queries.ts';
import { boardItemSchema, calendarFeedSchema } from './schemas.ts';

export const calendarRoutes: FastifyPluginAsyncZod = async (app) => {
  const feedSchema = { params: brigadeParamsSchema, response: { 200: calendarFeedSchema } };

  app.get(
    '/brigades/:brigadeId/calendar',
    {
      config: { access: ['member'] },
      schema: {
        params: brigadeParamsSchema,
        querystring: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
        response: { 200: listSchema(boardItemSchema) },
      },
    },
    async ({ membership, query }) => ({
      items: await listMonthItems(app.database, membership, query.month),
    }),
  );

  app.get(
    '/brigades/:brigadeId/calendar-feed',
    { config: { access: ['member'] }, schema: feedSchema },
    async ({ membership }) => ({ url: await findFeedUrl(app, membership.id) }),
  );

  app.put(
    '/brigades/:brigadeId/calendar-feed',
    { config: { access: ['member'] }, schema: feedSchema },
    async ({ membership }) => {
      await createFeed(app, membership.id);
      return { url: await findFeedUrl(app, membership.id) };
    },
  );

  app.delete(
    '/brigades/:brigadeId/calendar-feed',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ membership }, reply) => {
      await revokeFeed(app, membership.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/calendars/:feedId/:signature/zastep.ics',
    {
      config: { access: 'ownCredential', rateLimit: ADDRESS_LIMIT },
      schema: {
        params: z.object({ feedId: z.uuid(), signature: z.string().regex(SIGNATURE_PATTERN) }),
      },
    },
    async ({ params }, reply) => {
      const feed = await requireSignedFeed(app, params.feedId, params.signature);
      return reply.type('text/calendar; charset=utf-8').send(await renderCalendar(app, feed));
    },
  );
};
