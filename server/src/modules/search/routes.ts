import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listSchema } from '../../lib/schemas.ts';
import { reverseGeocode } from './reverse-geocode.ts';
import {
  reverseGeocodeQuerySchema,
  reverseGeocodeResponseSchema,
  searchQuerySchema,
  searchResultSchema,
} from './schemas.ts';
import { search } from './search.ts';

/** High, because each keystroke is a request and a mobile carrier shares one IP address. */
const SEARCH_RATE_LIMIT = { max: 6000, timeWindow: '1 minute' };

export const searchRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/search',
    {
      config: { access: 'public', rateLimit: SEARCH_RATE_LIMIT },
      schema: { querystring: searchQuerySchema, response: { 200: listSchema(searchResultSchema) } },
    },
    async (request) => ({ items: await search(app.mapDatabase, request.query) }),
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
    async (request) => ({ result: (await reverseGeocode(app.mapDatabase, request.query)) ?? null }),
  );
};
