import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { vehicleFieldsSchema, vehicleParamsSchema, vehicleSchema } from './schemas.ts';
import { createVehicle, deleteVehicle, listVehicles, updateVehicle } from './vehicles.ts';

export const vehicleRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/brigades/:brigadeId/vehicles',
    {
      config: { access: ['member'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(vehicleSchema) } },
    },
    async ({ membership }) => ({ items: await listVehicles(app.database, membership.brigadeId) }),
  );

  app.post(
    '/brigades/:brigadeId/vehicles',
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema,
        body: vehicleFieldsSchema,
        response: { 201: vehicleSchema },
      },
    },
    async ({ membership, body }, reply) =>
      reply.status(201).send(await createVehicle(app.database, membership, body)),
  );

  app.put(
    '/brigades/:brigadeId/vehicles/:vehicleId',
    {
      config: { access: ['commander'] },
      schema: {
        params: vehicleParamsSchema,
        body: vehicleFieldsSchema,
        response: { 200: vehicleSchema },
      },
    },
    ({ membership, params, body }) =>
      updateVehicle(app.database, membership, params.vehicleId, body),
  );

  app.delete(
    '/brigades/:brigadeId/vehicles/:vehicleId',
    {
      config: { access: ['commander'] },
      schema: { params: vehicleParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ membership, params }, reply) => {
      await deleteVehicle(app.database, membership.brigadeId, params.vehicleId, app.clock.now());
      return reply.status(204).send();
    },
  );
};
