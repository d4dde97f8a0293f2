import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { getSecurityHeaderOptions } from './security-headers.ts';

const PAGE_FILE_NAME = 'index.html';
const RELOAD_DELAY_SECONDS = 5;
const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the portal's build. The API works without one. */
export const portalRoutes: FastifyPluginAsync = async (app) => {
  const root = app.config.PORTAL_DIRECTORY;
  await app.register(fastifyHelmet, getSecurityHeaderOptions(app.config.PUBLIC_URL));
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });

  function sendPage(_request: FastifyRequest, reply: FastifyReply) {
    reply.header('cache-control', 'no-cache');
    if (existsSync(path.join(root, PAGE_FILE_NAME))) {
      return reply.sendFile(PAGE_FILE_NAME, { cacheControl: false });
    }
    return reply
      .status(503)
      .header('refresh', RELOAD_DELAY_SECONDS)
      .send('The portal is not built yet. This page reloads until it is.');
  }

  for (const url of ['/', '/app', '/app/*']) app.get(url, ROUTE_OPTIONS, sendPage);

  // The name of each asset contains a hash of its content.
  app.get<{ Params: { fileName: string } }>(
    '/assets/:fileName(^\\w[\\w.-]*$)',
    ROUTE_OPTIONS,
    ({ params }, reply) =>
      reply.sendFile(`assets/${params.fileName}`, { maxAge: '1y', immutable: true }),
  );
};
