import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Executor } from '../../database/client.ts';
import type { BoundingBox } from '../../lib/bounding-box.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { getMetatile, getTileAt, type Metatile } from './coordinates.ts';
import { MAX_PRERENDERED_ZOOM } from './prune-tiles.ts';
import { TileStore } from './tile-store.ts';

const MIN_ZOOM = 5;
const LAYERS = ['base-light', 'base-dark', 'road-numbers', 'labels'] as const;
const CONCURRENCY = 4;

async function getDataBounds(database: Executor) {
  const { rows } = await database.execute<BoundingBox>(sql`
    select ST_XMin(box) as "minLng", ST_YMin(box) as "minLat",
      ST_XMax(box) as "maxLng", ST_YMax(box) as "maxLat"
    from (
      select ST_Transform(ST_SetSRID(ST_Extent(geom), 3857), 4326) as box from generalized_lines
    ) as extent where box is not null`);
  return rows[0];
}

function listMetatiles({ minLng, minLat, maxLng, maxLat }: BoundingBox) {
  const metatiles: Metatile[] = [];
  for (let z = MIN_ZOOM; z <= MAX_PRERENDERED_ZOOM; z++) {
    const first = getMetatile(getTileAt(maxLat, minLng, z));
    const last = getTileAt(minLat, maxLng, z);
    for (let x = first.x; x <= last.x; x += first.side) {
      for (let y = first.y; y <= last.y; y += first.side) metatiles.push({ ...first, x, y });
    }
  }
  return metatiles;
}

/** Fills the disk cache with the low zooms of the imported area, which are the slowest to render. */
export async function prerenderTiles({
  config,
  database,
  progress,
}: Pick<ImportContext, 'config' | 'database' | 'progress'>) {
  const bounds = await getDataBounds(database);
  if (!bounds) return;
  const metatiles = listMetatiles(bounds);
  const tiles = new TileStore(config, database, (error) =>
    console.warn(`The tile cache cannot use the disk: ${error}`),
  );
  progress.startStage('In service; caching low zooms', metatiles.length);
  try {
    await pLimit(CONCURRENCY).map(metatiles, async (metatile) => {
      for (const layer of LAYERS) await tiles.getTile(layer, metatile);
      progress.advance(1);
    });
  } catch (error) {
    // The import is already committed, and the server renders any missing tile on demand.
    console.warn(`Pre-rendering stopped: ${error}`);
  } finally {
    await tiles.stop();
  }
}
