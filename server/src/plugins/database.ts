import fastifyPlugin from 'fastify-plugin';
import { createDatabase, type Database, getPoolTimeouts } from '../database/client.ts';

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    /** For public map queries. Its pool is separate, so that they cannot queue ahead of alarms. */
    mapDatabase: Database;
  }
}

export const databasePlugin = fastifyPlugin(async (app) => {
  const { DATABASE_URL } = app.config;
  app.decorate('database', createDatabase(DATABASE_URL, { ...getPoolTimeouts(), max: 10 }));
  app.decorate('mapDatabase', createDatabase(DATABASE_URL, { ...getPoolTimeouts(10_000), max: 4 }));
  app.addHook('onClose', async () => {
    await Promise.all([app.database.$client.end(), app.mapDatabase.$client.end()]);
  });
});
