import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContentSchema } from '../../lib/schemas.ts';
import { sendNotificationPushJob } from '../notifications/notify.ts';
import { registerDevice } from './devices.ts';
import { enqueueNotificationPushes } from './notification-pushes.ts';
import { deviceSchema } from './schemas.ts';
import { sendTestPush } from './test-push.ts';

const testPushSchema = z.object({ delaySeconds: z.int().min(0).max(30).optional() }).nullish();

export const pushRoutes: FastifyPluginAsyncZod = async (app) => {
  app.jobs.handle(sendNotificationPushJob, ({ notificationIds }) =>
    enqueueNotificationPushes(app, notificationIds),
  );

  app.put(
    '/devices',
    {
      config: { access: 'signedIn', rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: { body: deviceSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await registerDevice(app, request.session, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/devices/test-push',
    {
      config: { access: 'signedIn', rateLimit: { max: 10, timeWindow: '1 minute' } },
      schema: { body: testPushSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await sendTestPush(app, request.session, request.body?.delaySeconds ?? 0);
      return reply.status(204).send();
    },
  );
};
