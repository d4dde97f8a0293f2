import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import { getErrorCode } from '../../lib/errors.ts';
import { getDiskBytes, pruneTileDirectory } from './prune-tiles.ts';

const MAX_MEMORY_BYTES = 48 * 1024 * 1024;
/** Pruning leaves this fraction of the size cap free, and runs again when it has been used. */
const HEADROOM_RATIO = 0.1;

interface TileCacheOptions {
  directory: string;
  maxDiskBytes: number;
  onError: (error: unknown) => void;
}

/**
 * Tiles on disk, with the recently used ones in memory. Keys are `version/layer/z/x/y`. A disk
 * error goes to `onError` and never to the caller, so tiles are served from a full disk too.
 */
export class TileCache {
  /** False while the latest write has failed. */
  isWritable = true;
  private readonly memory = new LRUCache<string, Buffer>({
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: (image) => getDiskBytes(image.length),
  });
  /** Infinite until the first pruning has measured what earlier runs left. */
  private bytesSincePruning = Infinity;
  private pruning?: Promise<void>;

  constructor(private readonly options: TileCacheOptions) {}

  async get(key: string) {
    const image = this.memory.get(key) ?? (await this.readFromDisk(key));
    if (image) this.memory.set(key, image);
    return image;
  }

  async set(key: string, image: Buffer) {
    this.memory.set(key, image);
    try {
      await this.writeToDisk(key, image);
      this.isWritable = true;
    } catch (error) {
      if (this.isWritable) this.options.onError(error);
      this.isWritable = false;
    }
    this.bytesSincePruning += getDiskBytes(image.length);
    if (this.bytesSincePruning >= this.options.maxDiskBytes * HEADROOM_RATIO) this.startPruning();
  }

  async waitForPruning() {
    await this.pruning;
  }

  private getFilePath(key: string) {
    return path.join(this.options.directory, `${key}.png`);
  }

  private async readFromDisk(key: string) {
    try {
      return await readFile(this.getFilePath(key));
    } catch (error) {
      if (getErrorCode(error) !== 'ENOENT' && this.isWritable) this.options.onError(error);
      return undefined;
    }
  }

  /** Writes atomically, through a rename, because other instances may share the directory. */
  private async writeToDisk(key: string, image: Buffer) {
    const filePath = this.getFilePath(key);
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  private startPruning() {
    if (this.pruning) return;
    const { directory, maxDiskBytes, onError } = this.options;
    this.bytesSincePruning = 0;
    this.pruning = pruneTileDirectory(directory, maxDiskBytes * (1 - HEADROOM_RATIO))
      .catch(onError)
      .finally(() => (this.pruning = undefined));
  }
}
