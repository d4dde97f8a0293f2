import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { brigadeParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { calendarRoutes } from './calendar-routes.ts';
import { answerBoardItem, createBoardItem, deleteBoardItem, updateBoardItem } from './commands.ts';
import { getEngagement } from './engagement.ts';
import { getBoardItemDetails, listBoardPage } from './queries.ts';
import { sendBoardReminder, sendBoardReminderJob } from './reminders.ts';
import {
  boardAnswerSchema,
  boardItemDetailsSchema,
  boardItemFieldsSchema,
  boardItemParamsSchema,
  boardPageSchema,
  engagementSchema,
} from './schemas.ts';

const MAX_OFFSET = 1_000_000;

export const boardRoutes: FastifyPluginAsyncZod = async (app) => {
  app.jobs.handle(sendBoardReminderJob, ({ itemId }) => sendBoardReminder(app, itemId));
  await app.register(calendarRoutes);
  const itemSchema = { params: boardItemParamsSchema, response: { 200: boardItemDetailsSchema } };

  app.get(
    '/brigades/:brigadeId/board-items',
    {
      config: { access: ['member'] },
      schema: {
        params: brigadeParamsSchema,
        querystring: z.object({
          offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
        }),
        response: { 200: boardPageSchema },
      },
    },
    ({ membership, query }) => listBoardPage(app, membership, query.offset),
  );

  app.post(
    '/brigades/:brigadeId/board-items',
    {
      config: { access: ['commander'], rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: {
        params: brigadeParamsSchema,
        body: boardItemFieldsSchema,
        response: { 201: boardItemDetailsSchema },
      },
    },
    async ({ membership, body }, reply) => {
      const itemId = await createBoardItem(app, membership, body);
      return reply.status(201).send(await getBoardItemDetails(app.database, membership, itemId));
    },
  );

  app.get(
    '/brigades/:brigadeId/board-items/:itemId',
    { config: { access: ['member'] }, schema: itemSchema },
    ({ membership, params }) => getBoardItemDetails(app.database, membership, params.itemId),
  );

  app.put(
    '/brigades/:brigadeId/board-items/:itemId',
    { config: { access: ['commander'] }, schema: { ...itemSchema, body: boardItemFieldsSchema } },
    async ({ membership, params, body }) => {
      await updateBoardItem(app, membership.brigadeId, params.itemId, body);
      return getBoardItemDetails(app.database, membership, params.itemId);
    },
  );

  app.delete(
    '/brigades/:brigadeId/board-items/:itemId',
    {
      config: { access: ['commander'] },
      schema: { params: boardItemParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ membership, params }, reply) => {
      await deleteBoardItem(app, membership.brigadeId, params.itemId);
      return reply.status(204).send();
    },
  );

  app.put(
    '/brigades/:brigadeId/board-items/:itemId/answer',
    {
      config: { access: ['member'] },
      schema: { ...itemSchema, body: z.object({ answer: boardAnswerSchema }) },
    },
    async ({ membership, params, body }) => {
      await answerBoardItem(app, membership, params.itemId, body.answer);
      return getBoardItemDetails(app.database, membership, params.itemId);
    },
  );

  app.get(
    '/brigades/:brigadeId/members/:membershipId/engagement',
    {
      config: { access: ['member'] },
      schema: {
        params: membershipParamsSchema,
        response: { 200: engagementSchema },
      },
    },
    ({ membership, params }) => getEngagement(app, membership.brigadeId, params.membershipId),
  );
};
