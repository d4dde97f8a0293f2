import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContentSchema } from '../../lib/schemas.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox.ts';
import { notificationPageSchema, notificationQuerySchema, unreadCountSchema } from './schemas.ts';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/notifications',
    {
      config: { access: 'signedIn' },
      schema: { querystring: notificationQuerySchema, response: { 200: notificationPageSchema } },
    },
    ({ session, query }) => listNotifications(app.database, session.userId, query),
  );

  app.get(
    '/notifications/unread-count',
    { config: { access: 'signedIn' }, schema: { response: { 200: unreadCountSchema } } },
    async ({ session }) => ({
      unreadCount: await countUnreadNotifications(app.database, session.userId),
    }),
  );

  app.post(
    '/notifications/read-all',
    { config: { access: 'signedIn' }, schema: { response: { 204: noContentSchema } } },
    async ({ session }, reply) => {
      await markAllNotificationsRead(app.database, session.userId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/notifications/:notificationId/read',
    {
      config: { access: 'signedIn' },
      schema: {
        params: z.object({ notificationId: z.uuid() }),
        response: { 204: noContentSchema },
      },
    },
    async ({ session, params }, reply) => {
      await markNotificationRead(app.database, session.userId, params.notificationId);
      return reply.status(204).send();
    },
  );
};
