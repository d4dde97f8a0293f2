import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { mapDataImportedEvent } from '../geodata/data-versions.ts';
import { getImageType } from './orthophoto/image-type.ts';
import { OrthophotoProxy } from './orthophoto/orthophoto-proxy.ts';
import { orthophotoStatusSchema, tileParamsSchema } from './schemas.ts';
import { isEmptyVersion, TileStore } from './tile-store.ts';

const TILE_CACHE_CONTROL = 'public, max-age=86400';
const ORTHOPHOTO_CACHE_CONTROL = 'public, max-age=3600';

/** iOS stores any response body as the tile, so a failure has no body. */
function sendTileError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (!error.statusCode) request.log.error({ err: error }, 'Rendering a tile failed');
  return reply
    .status(error.statusCode ?? 503)
    .header('cache-control', 'no-store')
    .send();
}

export const tileRoutes: FastifyPluginAsyncZod = async (app) => {
  const tiles = new TileStore(app.config, app.mapDatabase, (error) =>
    app.log.warn({ err: error }, 'The tile cache cannot use the disk'),
  );
  const orthophoto = new OrthophotoProxy(app.orthophotoSource, app.clock, (error) =>
    app.log.warn({ err: error }, 'The orthophoto service is unavailable'),
  );
  app.events.subscribe(mapDataImportedEvent, tiles.version.clear);
  app.events.subscribe(listenerReconnectedEvent, tiles.version.clear);
  app.healthChecks.set('tiles', () => tiles.renderPool.isHealthy);
  app.healthChecks.set('tileCache', () => tiles.cache.isWritable);
  app.healthChecks.set('orthophoto', () => orthophoto.checkAvailability());
  app.addHook('onClose', () => tiles.stop());

  app.get(
    '/tiles/:layer/:z/:x/:y',
    {
      config: { access: 'public' },
      schema: {
        description: 'A PNG image of 512 pixels, or for `orthophoto` a JPEG image of 256 pixels.',
        params: tileParamsSchema,
      },
      errorHandler: sendTileError,
    },
    async (request, reply) => {
      const { layer, ...tile } = request.params;
      if (layer === 'orthophoto') {
        const image = await orthophoto.getTile(tile);
        return reply
          .headers({
            'content-type': getImageType(image),
            'cache-control': ORTHOPHOTO_CACHE_CONTROL,
          })
          .send(image);
      }
      const version = await tiles.version.get();
      const etag = `W/"${version}"`;
      // Otherwise a browser would show the empty map for a day after the first import.
      const cacheControl = isEmptyVersion(version) ? 'no-cache' : TILE_CACHE_CONTROL;
      reply.headers({ etag, 'cache-control': cacheControl });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      const image = await tiles.getTile(layer, tile, () => request.socket.destroyed);
      return reply.type('image/png').send(image);
    },
  );

  app.get(
    '/tiles/orthophoto/status',
    { config: { access: 'public' }, schema: { response: { 200: orthophotoStatusSchema } } },
    async (_request, reply) =>
      reply
        .header('cache-control', 'no-store')
        .send({ isAvailable: orthophoto.checkAvailability() }),
  );
};
