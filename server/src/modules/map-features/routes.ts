import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listMapFeatures } from './map-features.ts';
import { mapFeatureListSchema, mapFeatureQuerySchema } from './schemas.ts';

export const mapFeatureRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/map-features',
    {
      config: { access: 'public', rateLimit: { max: 6000, timeWindow: '1 minute' } },
      schema: { querystring: mapFeatureQuerySchema, response: { 200: mapFeatureListSchema } },
    },
    ({ query }) => listMapFeatures(app.mapDatabase, query.kind, query.bbox),
  );
};
