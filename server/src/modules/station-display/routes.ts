import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { accessKeyRoutes } from '../access-keys/routes.ts';
import { DisplayRegistry } from './display-registry.ts';
import { displayLinks } from './tables.ts';

export const stationDisplayRoutes: FastifyPluginAsyncZod = async (app) => {
  const registry = new DisplayRegistry(app);

  await app.register(accessKeyRoutes, {
    resourceName: 'display-links',
    table: displayLinks,
    // A browser never sends the fragment, so the key reaches no log.
    getUsagePath: (key) => `/app/display#${key}`,
  });

  app.get('/ws/display', { websocket: true, config: { access: 'ownCredential' } }, (socket) =>
    registry.add(socket),
  );
};
