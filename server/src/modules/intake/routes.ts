import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { accessKeyRoutes } from '../access-keys/routes.ts';
import { intakeAlarmRoutes } from './alarm-routes.ts';
import { intakeKeys } from './tables.ts';

export const intakeRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(intakeAlarmRoutes);
  await app.register(accessKeyRoutes, {
    resourceName: 'intake-keys',
    table: intakeKeys,
    getUsagePath: () => '/intake/alarms',
  });
};
