import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { ApiError } from '../../../lib/errors.ts';
import type { Clock } from '../../../lib/time.ts';
import { getTileAt, getTilePath, POLAND_BOUNDS, type TileCoordinates } from '../coordinates.ts';
import { transparentTile } from '../transparent-tile.ts';
import { getImageType } from './image-type.ts';
import type { OrthophotoSource } from './orthophoto-source.ts';

const MIN_ZOOM = 4;
/** The service's terms forbid harvesting, so tiles are kept briefly and in memory only. */
const CACHE_DURATION_MS = 15 * 60_000;
const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const MAX_CONCURRENT_REQUESTS = 16;
const MAX_QUEUE_LENGTH = 256;
/** The service fails intermittently, so only a run of failures counts as an outage. */
const OUTAGE_FAILURE_COUNT = 4;
const OUTAGE_RETRY_INTERVAL_MS = 5000;
/** Warsaw, which has imagery whenever the service works. */
const PROBE_TILE = getTileAt(52.23, 21.01, 10);

function isInCoverage({ z, x, y }: TileCoordinates) {
  const topLeft = getTileAt(POLAND_BOUNDS.maxLat, POLAND_BOUNDS.minLng, z);
  const bottomRight = getTileAt(POLAND_BOUNDS.minLat, POLAND_BOUNDS.maxLng, z);
  return (
    z >= MIN_ZOOM && x >= topLeft.x && x <= bottomRight.x && y >= topLeft.y && y <= bottomRight.y
  );
}

export class OrthophotoProxy {
  private readonly limit = pLimit(MAX_CONCURRENT_REQUESTS);
  private readonly cache = new LRUCache<string, Buffer, TileCoordinates>({
    ttl: CACHE_DURATION_MS,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.length,
    fetchMethod: (_key, _staleImage, { context: tile }) => this.fetchWithRetry(tile),
  });
  private failureCount = 0;
  private nextRetryTime = 0;

  constructor(
    private readonly source: OrthophotoSource,
    private readonly clock: Clock,
    private readonly onOutage: (error: unknown) => void,
  ) {}

  get isAvailable() {
    return this.failureCount < OUTAGE_FAILURE_COUNT;
  }

  getTile(tile: TileCoordinates) {
    if (!isInCoverage(tile)) return transparentTile.get();
    return this.cache.forceFetch(getTilePath(tile), { context: tile });
  }

  /** During an outage, requests one tile in the background to detect the recovery. */
  checkAvailability() {
    if (!this.isAvailable) this.fetchFromSource(PROBE_TILE).catch(() => undefined);
    return this.isAvailable;
  }

  private async fetchWithRetry(tile: TileCoordinates) {
    if (this.limit.pendingCount >= MAX_QUEUE_LENGTH) {
      throw new ApiError(503, 'ORTHOPHOTO_QUEUE_FULL', 'Too many orthophoto tiles are pending.');
    }
    return this.limit(() => this.fetchFromSource(tile).catch(() => this.fetchFromSource(tile)));
  }

  /** During an outage one request in each retry interval reaches the source; the rest fail fast. */
  private async fetchFromSource(tile: TileCoordinates) {
    const unavailableError = new ApiError(
      502,
      'ORTHOPHOTO_UNAVAILABLE',
      'The orthophoto service has failed.',
    );
    const currentTime = this.clock.now().getTime();
    if (!this.isAvailable && currentTime < this.nextRetryTime) throw unavailableError;
    this.nextRetryTime = currentTime + OUTAGE_RETRY_INTERVAL_MS;
    try {
      const image = await this.source.fetchTile(tile);
      if (image && !getImageType(image)) throw new Error('The body is not a complete image.');
      this.failureCount = 0;
      return image ?? (await transparentTile.get());
    } catch (error) {
      this.failureCount += 1;
      if (this.failureCount === OUTAGE_FAILURE_COUNT) this.onOutage(error);
      throw unavailableError;
    }
  }
}
