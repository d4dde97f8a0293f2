import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { StorageConfig } from '../../../server/src/config.ts';
import {
  getTilePath,
  type TileCoordinates,
} from '../../../server/src/modules/tiles/coordinates.ts';
import type { OrthophotoSource } from '../../../server/src/modules/tiles/orthophoto/orthophoto-source.ts';
import { RenderPool } from '../../../server/src/modules/tiles/rendering/render-pool.ts';
import { buildAerialStyle } from './aerial-style.ts';

/** Lower zooms have no imagery, and the base map shows through. */
const MIN_DRAWN_ZOOM = 11;
const GRAIN_SPOT_COUNT = 3000;

/** Light and dark spots, which break up the flat colours. */
function buildGrainSvg() {
  const spots = Array.from({ length: GRAIN_SPOT_COUNT }, (_, index) => {
    const [x, y, size = 0] = createHash('sha256').update(String(index)).digest();
    const fill = index % 2 ? '#fff' : '#000';
    return `<circle cx="${x}" cy="${y}" r="${0.7 + (size / 140) ** 3}" fill="${fill}" fill-opacity="0.035"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">${spots.join('')}</svg>`;
}

/** Serves `z/x/y.jpg` from `tileDirectory` where that file exists, and draws every other tile. */
export class FakeOrthophotoSource implements OrthophotoSource {
  private readonly renderPool: RenderPool;
  private readonly grainFilePath: string;

  constructor(
    config: StorageConfig,
    private readonly tileDirectory?: string,
  ) {
    this.renderPool = new RenderPool(config.DATABASE_URL);
    this.grainFilePath = path.join(config.DATA_DIRECTORY, 'orthophoto-grain.svg');
    mkdirSync(config.DATA_DIRECTORY, { recursive: true });
    writeFileSync(this.grainFilePath, buildGrainSvg());
  }

  async fetchTile(tile: TileCoordinates) {
    const filePath =
      this.tileDirectory && path.join(this.tileDirectory, `${getTilePath(tile)}.jpg`);
    if (filePath && existsSync(filePath)) return readFile(filePath);
    if (tile.z < MIN_DRAWN_ZOOM) return undefined;
    const [image] = await this.renderPool.render({
      style: buildAerialStyle(tile.z, this.grainFilePath),
      metatile: { ...tile, side: 1 },
      scale: 1,
      format: 'jpeg80',
    });
    return image ?? undefined;
  }

  stop() {
    return this.renderPool.stop();
  }
}
