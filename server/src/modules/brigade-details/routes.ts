import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, noContentSchema } from '../../lib/schemas.ts';
import { ADDRESS_LIMIT } from '../../plugins/rate-limit.ts';
import { getBrigadeCard } from './brigade-card.ts';
import { addPhoto, deletePhoto, updatePhoto } from './photos.ts';
import {
  brigadeCardSchema,
  brigadeChangesSchema,
  newPhotoSchema,
  photoFieldsSchema,
  photoParamsSchema,
  photoSchema,
} from './schemas.ts';
import { updateBrigade } from './update-brigade.ts';

export const brigadeDetailRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/brigades/:brigadeId',
    {
      config: { access: 'public', rateLimit: ADDRESS_LIMIT },
      schema: { params: brigadeParamsSchema, response: { 200: brigadeCardSchema } },
    },
    ({ params }) => getBrigadeCard(app.mapDatabase, params.brigadeId),
  );

  app.patch(
    '/brigades/:brigadeId',
    {
      // Every edit rebuilds the cached pins of all brigades.
      config: { access: ['admin'], rateLimit: { max: 30, timeWindow: '1 minute' } },
      schema: {
        params: brigadeParamsSchema,
        body: brigadeChangesSchema,
        response: { 200: brigadeCardSchema },
      },
    },
    async ({ params, body }) => {
      await updateBrigade(app, params.brigadeId, body);
      return getBrigadeCard(app.database, params.brigadeId);
    },
  );

  app.post(
    '/brigades/:brigadeId/photos',
    {
      config: { access: ['admin'] },
      schema: { params: brigadeParamsSchema, body: newPhotoSchema, response: { 201: photoSchema } },
    },
    async ({ membership, body }, reply) =>
      reply.status(201).send(await addPhoto(app.database, membership, body)),
  );

  app.put(
    '/brigades/:brigadeId/photos/:photoId',
    {
      config: { access: ['admin'] },
      schema: {
        params: photoParamsSchema,
        body: photoFieldsSchema,
        response: { 200: photoSchema },
      },
    },
    ({ params, body }) => updatePhoto(app.database, params, body, app.clock.now()),
  );

  app.delete(
    '/brigades/:brigadeId/photos/:photoId',
    {
      config: { access: ['admin'] },
      schema: { params: photoParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      await deletePhoto(app.database, params);
      return reply.status(204).send();
    },
  );
};
