import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { parseBearerToken } from '../../lib/tokens.ts';
import { geocodeAlarm } from '../alarms/geocode-alarm.ts';
import { enforceSharedRateLimit } from '../auth/shared-rate-limit.ts';
import { requireIntakeKey } from './intake-keys.ts';
import { parseIntakeBody } from './parse-body.ts';
import { receiveAlarm } from './receive-alarm.ts';
import { externalIdSchema, intakeMessageSchema, intakeResultSchema } from './schemas.ts';

const REQUESTS_PER_KEY = { name: 'intake-key', maxRequestCount: 60, windowMinutes: 1 };

/** A plugin of its own, because it replaces the body parsers. */
export const intakeAlarmRoutes: FastifyPluginAsyncZod = async (app) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) =>
      parseIntakeBody(body, request.headers['content-type']),
  );

  app.post(
    '/intake/alarms',
    {
      config: { access: 'ownCredential' },
      schema: {
        description: 'The bearer token is an intake key. The body may also be plain text.',
        querystring: z.object({ externalId: externalIdSchema }),
        body: intakeMessageSchema.nullish(),
        response: { 200: intakeResultSchema, 201: intakeResultSchema },
      },
    },
    async ({ headers, query, body }, reply) => {
      const key = await requireIntakeKey(app.database, parseBearerToken(headers.authorization));
      await enforceSharedRateLimit(app, REQUESTS_PER_KEY, key.id);
      const message = { ...body, externalId: body?.externalId ?? query.externalId };
      const { alarm, outcome } = await receiveAlarm(app, key, message);
      await geocodeAlarm(app, alarm, [alarm.address, alarm.description]);
      return reply.status(outcome === 'created' ? 201 : 200).send({ id: alarm.id, outcome });
    },
  );
};
