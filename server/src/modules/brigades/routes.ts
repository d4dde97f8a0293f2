import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { boundingBoxSchema, isInBoundingBox } from '../../lib/bounding-box.ts';
import { createCachedValue } from '../../lib/cached-value.ts';
import { listSchema, noContentSchema } from '../../lib/schemas.ts';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { brigadesChangedEvent } from './events.ts';
import { buildPinsDownload, selectBrigadeSummaries } from './pins.ts';
import { brigadePinsSchema, brigadeSummarySchema } from './schemas.ts';
import { brigades } from './tables.ts';

const MAX_BRIGADE_COUNT = 20_000;

export const brigadeRoutes: FastifyPluginAsyncZod = async (app) => {
  const pins = createCachedValue(() => buildPinsDownload(app.mapDatabase));
  app.events.subscribe(brigadesChangedEvent, pins.clear);
  app.events.subscribe(listenerReconnectedEvent, pins.clear);

  app.get(
    '/brigades',
    {
      config: { access: 'public', rateLimit: { max: 600, timeWindow: '1 minute' } },
      schema: {
        querystring: z.object({ bbox: boundingBoxSchema }),
        response: { 200: listSchema(brigadeSummarySchema) },
      },
    },
    async (request) => ({
      items: await selectBrigadeSummaries(app.mapDatabase)
        .where(isInBoundingBox(brigades.location, request.query.bbox))
        .limit(MAX_BRIGADE_COUNT),
    }),
  );

  // Without the type provider, because the handler sends the already serialised body.
  app.withTypeProvider().get(
    '/brigade-pins',
    {
      config: { access: 'public' },
      schema: { response: { 200: brigadePinsSchema, 304: noContentSchema } },
    },
    async (request, reply) => {
      const { body, gzipBody, etag } = await pins.get();
      reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      reply.type('application/json');
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(body);
      return reply.header('content-encoding', 'gzip').send(gzipBody);
    },
  );
};
