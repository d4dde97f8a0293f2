import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listSchema } from '../../lib/schemas.ts';
import {
  reverseGeocodeQuerySchema,
  reverseGeocodeResponseSchema,
  searchQuerySchema,
  searchResultSchema,
} from './schemas.ts';

export const searchRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/search',
    {
      config: { access: 'public' },
      schema: { querystring: searchQuerySchema, response: { 200: listSchema(searchResultSchema) } },
    },
    async () => ({ items: [] }),
  );

  app.get(
    '/reverse-geocode',
    {
      config: { access: 'signedIn' },
      schema: {
        querystring: reverseGeocodeQuerySchema,
        response: { 200: reverseGeocodeResponseSchema },
      },
    },
    async () => ({ result: null }),
  );
};
