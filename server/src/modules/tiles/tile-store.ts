import path from 'node:path';
import type { StorageConfig } from '../../config.ts';
import type { Executor } from '../../database/client.ts';
import { createCachedValue } from '../../lib/cached-value.ts';
import { getDataVersion } from '../geodata/data-versions.ts';
import {
  getMetatile,
  getTilePath,
  listTiles,
  type Metatile,
  type TileCoordinates,
} from './coordinates.ts';
import { RenderPool } from './rendering/render-pool.ts';
import type { RenderedLayer } from './schemas.ts';
import { buildMapStyle, computeStyleVersion } from './style/index.ts';
import { TileCache } from './tile-cache.ts';
import { transparentTile } from './transparent-tile.ts';

const DEFAULT_CACHE_MEGABYTES = 2048;
const EMPTY_DATA_VERSION = 'empty';
const IMAGE_OPTIONS = { scale: 2, format: 'png8:m=h' };

/** Whether `version` is that of the tiles before the first import. */
export const isEmptyVersion = (version: string) => version.startsWith(EMPTY_DATA_VERSION);

interface PendingRender {
  imagesByPath: Promise<Map<string, Buffer>>;
  /** One for each request that shares the render. */
  cancellationChecks: (() => boolean)[];
}

/** Returns tiles from the cache, and renders the missing ones. */
export class TileStore {
  readonly renderPool;
  readonly cache;
  /** Changes with every import and with every change of the style. */
  readonly version;
  private readonly pendingRenders = new Map<string, PendingRender>();

  constructor(config: StorageConfig, database: Executor, onCacheError: (error: unknown) => void) {
    this.renderPool = new RenderPool(config.DATABASE_URL);
    this.cache = new TileCache({
      directory: path.join(config.DATA_DIRECTORY, 'tiles'),
      maxDiskBytes: (config.TILE_CACHE_MEGABYTES ?? DEFAULT_CACHE_MEGABYTES) * 1024 * 1024,
      onError: onCacheError,
    });
    this.version = createCachedValue(async () => {
      const dataVersion = (await getDataVersion(database, 'map')) ?? EMPTY_DATA_VERSION;
      return `${dataVersion}-${computeStyleVersion()}`;
    });
  }

  /** A queued render is dropped when `isCancelled` returns true for every request that shares it. */
  async getTile(layer: RenderedLayer, tile: TileCoordinates, isCancelled = () => false) {
    const keyPrefix = `${await this.version.get()}/${layer}`;
    const cachedImage = await this.cache.get(`${keyPrefix}/${getTilePath(tile)}`);
    if (cachedImage) return cachedImage;

    const metatile = getMetatile(tile);
    const renderKey = `${keyPrefix}/${getTilePath(metatile)}`;
    let render = this.pendingRenders.get(renderKey);
    if (render) {
      render.cancellationChecks.push(isCancelled);
    } else {
      const cancellationChecks = [isCancelled];
      const areAllCancelled = () => cancellationChecks.every((check) => check());
      const imagesByPath = this.renderIntoCache(
        layer,
        metatile,
        keyPrefix,
        areAllCancelled,
      ).finally(() => this.pendingRenders.delete(renderKey));
      render = { imagesByPath, cancellationChecks };
      this.pendingRenders.set(renderKey, render);
    }
    return (await render.imagesByPath).get(getTilePath(tile)) ?? transparentTile.get();
  }

  stop() {
    return this.renderPool.stop();
  }

  private async renderIntoCache(
    layer: RenderedLayer,
    metatile: Metatile,
    keyPrefix: string,
    isCancelled: () => boolean,
  ) {
    const style = buildMapStyle(layer, metatile.z);
    if (style.layers.length === 0) return new Map<string, Buffer>();
    const images = await this.renderPool.render({ style, metatile, ...IMAGE_OPTIONS }, isCancelled);
    const emptyImage = await transparentTile.get();
    const imagesByPath = new Map(
      listTiles(metatile).map((tile, index) => [getTilePath(tile), images[index] ?? emptyImage]),
    );
    await Promise.all(
      [...imagesByPath].map(([tilePath, image]) =>
        this.cache.set(`${keyPrefix}/${tilePath}`, image),
      ),
    );
    return imagesByPath;
  }
}
