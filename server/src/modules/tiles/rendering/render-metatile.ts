import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import mapnik from '@mapnik/mapnik';
import { LRUCache } from 'lru-cache';
import { getExtent, listTiles, TILE_POINTS } from '../coordinates.ts';
import {
  formatStyleXml,
  getStyleName,
  type MapStyle,
  type OutlineName,
  type StyleLayer,
  WEB_MERCATOR,
} from './map-style.ts';
import type { RenderedImages, RenderRequest } from './messages.ts';
import { loadOutline } from './outlines.ts';

/** Point labels within this distance of a metatile continue into it. */
const BUFFER_POINTS = 96;
const WORLD_EXTENT = getExtent({ z: 0, x: 0, y: 0, side: 1 }).join(',');

const fontPackagePath = createRequire(import.meta.url).resolve('@expo-google-fonts/inter');
mapnik.register_fonts(path.dirname(fontPackagePath), { recurse: true });
mapnik.register_default_input_plugins();
// Failures reach the server as errors. Mapnik's own log could quote coordinates.
mapnik.Logger.setSeverity(mapnik.Logger.NONE);

const outlineDatasources = new LRUCache<OutlineName, mapnik.Datasource>({
  max: 2,
  memoMethod: (name) => new mapnik.Datasource({ type: 'geojson', inline: loadOutline(name) }),
});

/** Creating one reconnects to the database, with the settings of the PG* environment variables. */
const queryDatasources = new LRUCache<string, mapnik.Datasource>({
  max: 1000,
  memoMethod: (query) =>
    new mapnik.Datasource({
      type: 'postgis',
      table: `(${query}) as features`,
      geometry_field: 'geom',
      srid: 3857,
      extent: WORLD_EXTENT,
    }),
});

function getDatasource(source: StyleLayer['source']) {
  return 'outline' in source
    ? outlineDatasources.memo(source.outline)
    : queryDatasources.memo(source.query);
}

function createMap(style: MapStyle) {
  const map = new mapnik.Map(TILE_POINTS, TILE_POINTS);
  map.fromStringSync(formatStyleXml(style), { strict: true });
  style.layers.forEach(({ source }, index) => {
    const layer = new mapnik.Layer(`layer-${index}`, WEB_MERCATOR);
    layer.styles = [getStyleName(index)];
    layer.datasource = getDatasource(source);
    map.add_layer(layer);
  });
  return map;
}

const mapsByStyle = new LRUCache<string, mapnik.Map>({
  max: 100,
  memoMethod: (styleJson) => createMap(JSON.parse(styleJson)),
});

export async function renderMetatile(request: RenderRequest): Promise<RenderedImages> {
  const { style, metatile, scale, format } = request;
  const tilePixels = TILE_POINTS * scale;
  const metatilePixels = tilePixels * metatile.side;
  const map = mapsByStyle.memo(JSON.stringify(style));
  map.resize(metatilePixels, metatilePixels);
  map.bufferSize = BUFFER_POINTS * scale;
  map.extent = getExtent(metatile);
  const image = new mapnik.Image(metatilePixels, metatilePixels);
  await promisify(map.render.bind(map))(image, { scale });

  const encodedTiles = listTiles(metatile).map(async ({ x, y }) => {
    const left = (x - metatile.x) * tilePixels;
    const top = (y - metatile.y) * tilePixels;
    const view = image.view(left, top, tilePixels, tilePixels);
    const isTransparent = view.isSolidSync() && view.getPixel(0, 0) === 0;
    return isTransparent ? null : promisify(view.encode.bind(view))(format);
  });
  return Promise.all(encodedTiles);
}
