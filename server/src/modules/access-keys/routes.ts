import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { createAccessKey, listAccessKeys, revokeAccessKey } from './access-keys.ts';
import type { AccessKeyTable } from './define-table.ts';
import { accessKeySchema, createdAccessKeySchema, newAccessKeySchema } from './schemas.ts';

interface AccessKeyRouteOptions {
  resourceName: string;
  table: AccessKeyTable;
  /** The server path at which a device uses `key`. */
  getUsagePath: (key: string) => string;
}

/** The routes with which a commander manages one kind of key for the brigade's devices. */
export const accessKeyRoutes: FastifyPluginAsyncZod<AccessKeyRouteOptions> = async (
  app,
  { resourceName, table, getUsagePath },
) => {
  const listPath = `/brigades/:brigadeId/${resourceName}`;

  app.get(
    listPath,
    {
      config: { access: ['commander'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(accessKeySchema) } },
    },
    async ({ membership }) => ({
      items: await listAccessKeys(app.database, table, membership.brigadeId),
    }),
  );

  app.post(
    listPath,
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema,
        body: newAccessKeySchema,
        response: { 201: createdAccessKeySchema },
      },
    },
    async ({ membership, body }, reply) => {
      const accessKey = await createAccessKey(app, table, membership, body.name);
      const url = app.config.PUBLIC_URL + getUsagePath(accessKey.key);
      return reply.status(201).send({ ...accessKey, url });
    },
  );

  app.delete(
    `${listPath}/:keyId`,
    {
      config: { access: ['commander'] },
      schema: {
        params: brigadeParamsSchema.extend({ keyId: z.uuid() }),
        response: { 204: noContentSchema },
      },
    },
    async ({ membership: { brigadeId }, params: { keyId } }, reply) => {
      await revokeAccessKey(app, table, { brigadeId, keyId });
      return reply.status(204).send();
    },
  );
};
