import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import {
  ExtractBuilder,
  toPosition,
  type Vector,
} from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import { publishMapData } from '../../src/modules/geodata/data-versions.ts';
import { silentProgress } from '../../src/modules/imports/progress.ts';
import { registerAddresses } from '../../src/modules/registers/tables.ts';
import { getTileAt, getTilePath } from '../../src/modules/tiles/coordinates.ts';
import { prerenderTiles } from '../../src/modules/tiles/prerender-tiles.ts';
import { darkPalette, lightPalette } from '../../src/modules/tiles/style/palettes.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  getColorAt,
  isSimilarColor,
  isTransparent,
  listPixelColors,
  requestTile,
} from './tile-images.ts';

/** About 2 km inland from the built-in coastline. */
const ORIGIN = { lat: 54.81, lng: 18.05 };
const FOREST: Vector = [0, -12_000];
const ISLAND: Vector = [0, 40_000];
const HOUSE: Vector = [1000, -3000];
const getPosition = (point: Vector) => toPosition(ORIGIN, point);
const server = useTestServer();

function listCorners([x, y]: Vector, radius: number): Vector[] {
  return [
    [x - radius, y - radius],
    [x + radius, y - radius],
    [x + radius, y + radius],
    [x - radius, y + radius],
  ];
}

beforeAll(async () => {
  const extract = new ExtractBuilder(ORIGIN);
  extract.addWay(parsePoints('20000,-1000 0,-1000 -20000,-1000'), { natural: 'coastline' });
  extract.addArea(listCorners(ISLAND, 500), { natural: 'coastline' });
  extract.addArea(listCorners(FOREST, 3000), { landuse: 'forest' });
  extract.addArea(listCorners(HOUSE, 10), {
    building: 'yes',
    'addr:housenumber': '12',
    'addr:place': 'Wola',
  });
  extract.addWay(parsePoints('-9000,-5000 9000,-5000'), { highway: 'primary', ref: '42' });
  extract.addWay(parsePoints('-9000,-30000 9000,-30000'), { highway: 'secondary', ref: '780' });
  extract.addWay(parsePoints('-9000,-50000 9000,-50000'), {
    highway: 'tertiary',
    unsigned_ref: '3503E',
  });
  await importExtract(server.app.config, extract);
});

describe('base map', () => {
  test('a tile is a PNG image of 512 pixels', async () => {
    const response = await requestTile(server, 'base-light', ORIGIN, 14);

    expect(response.headers['content-type']).toBe('image/png');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 512, height: 512 });
  });

  test.each([
    ['the Baltic Sea', { lat: 55.6, lng: 18.5 }, 5, lightPalette.water],
    ['Poland outside the extract', { lat: 52, lng: 23 }, 5, lightPalette.land],
    ['a generalised forest', getPosition(FOREST), 11, lightPalette.forest],
    ['a forest', getPosition(FOREST), 14, lightPalette.forest],
    ['a national road', getPosition([500, -5000]), 14, lightPalette.primaryRoad],
    ['a building', getPosition(HOUSE), 19, lightPalette.building],
    ['sea to the right of the imported coastline', getPosition([0, -800]), 14, lightPalette.water],
    ['an island', getPosition(ISLAND), 14, lightPalette.land],
    ['sea around an island', getPosition([0, 44_000]), 14, lightPalette.water],
    ['land to the left of the imported coastline', getPosition([0, -1200]), 14, lightPalette.land],
  ])('shows %s', async (_description, position, zoom, expectedColor) => {
    const color = await getColorAt(server, 'base-light', position, zoom);

    expect(color).toSatisfy((actual: string) => isSimilarColor(actual, expectedColor));
  });

  test('the dark layer uses the dark palette', async () => {
    const color = await getColorAt(server, 'base-dark', getPosition(FOREST), 14);

    expect(color).toSatisfy((actual: string) => isSimilarColor(actual, darkPalette.forest));
  });

  test.each(Array.from({ length: 20 }, (_, zoom) => zoom))('renders at zoom %i', async (zoom) => {
    expect((await requestTile(server, 'base-light', getPosition(HOUSE), zoom)).statusCode).toBe(
      200,
    );
  });
});

describe('overlays', () => {
  async function listShieldColors(north: number, zoom: number) {
    const positions = [-4000, -2000, 0, 2000, 4000].map((east) => getPosition([east, north]));
    const tiles = await Promise.all(
      positions.map((position) => requestTile(server, 'road-numbers', position, zoom)),
    );
    const colors = await Promise.all(tiles.map((tile) => listPixelColors(tile.rawPayload)));
    return [...new Set(colors.flat())];
  }

  test.each([
    ['national', -5000, '#d7232e'],
    ['voivodeship', -30_000, '#ffd21f'],
    ['county', -50_000, '#ffffff'],
  ])('a %s road has its shield', async (_network, north, expectedColor) => {
    const colors = await listShieldColors(north, 12);

    expect(colors.filter((color) => isSimilarColor(color, expectedColor))).not.toEqual([]);
  });

  test.each(['house-numbers', 'house-numbers-dark'])('%s draws a number', async (layer) => {
    const response = await requestTile(server, layer, getPosition(HOUSE), 18);

    expect(await isTransparent(response.rawPayload)).toBe(false);
  });

  test('the labels layer draws roads and no ground', async () => {
    expect(await getColorAt(server, 'labels', getPosition([500, -5000]), 14)).not.toBe(
      'transparent',
    );
    expect(await getColorAt(server, 'labels', getPosition(FOREST), 14)).toBe('transparent');
  });

  test.each([
    ['without data', FOREST, 18],
    ['below the minimum zoom', HOUSE, 16],
  ])('a tile %s is a transparent image', async (_description, point, zoom) => {
    const response = await requestTile(server, 'house-numbers', getPosition(point), zoom);

    expect(response.statusCode).toBe(200);
    expect(await isTransparent(response.rawPayload)).toBe(true);
  });

  test('an import of register addresses replaces a cached tile', async () => {
    const position = getPosition([3000, -3000]);
    await requestTile(server, 'house-numbers', position, 18);

    await server.database
      .insert(registerAddresses)
      .values({ id: '1', locality: 'Wola', houseNumber: '7', ...position });
    await publishMapData(server.database);

    await vi.waitFor(async () => {
      const response = await requestTile(server, 'house-numbers', position, 18);
      expect(await isTransparent(response.rawPayload)).toBe(false);
    }, 20_000);
  });
});

test('pre-rendering writes the low zooms of the imported area to the cache', async () => {
  const { config, database } = server.app;

  await prerenderTiles({ config, database, progress: silentProgress });

  const filePaths = await readdir(config.DATA_DIRECTORY, { recursive: true });
  const tilePath = getTilePath(getTileAt(getPosition(HOUSE).lat, getPosition(HOUSE).lng, 10));
  expect(filePaths).toContainEqual(expect.stringContaining(`base-dark/${tilePath}.png`));
});

describe('requests', () => {
  test('a tile may be cached for a day', async () => {
    const { headers } = await server.request(null, 'GET', '/tiles/base-light/5/17/10');

    expect(headers['cache-control']).toBe('public, max-age=86400');
  });

  test('an unchanged tile is answered with 304', async () => {
    const { headers } = await server.request(null, 'GET', '/tiles/base-light/5/17/10');

    const response = await server.request(null, 'GET', '/tiles/base-light/5/17/10', undefined, {
      'if-none-match': headers.etag,
    });

    expect(response.statusCode).toBe(304);
  });

  test.each([
    'satellite/5/17/10',
    'base-light/20/0/0',
    'base-light/5/32/0',
    'base-light/5/-1/0',
    'base-light/5/a/0',
  ])('%s is refused without a body', async (tilePath) => {
    const response = await server.request(null, 'GET', `/tiles/${tilePath}`);

    expect(response).toMatchObject({ statusCode: 400, body: '' });
  });
});
