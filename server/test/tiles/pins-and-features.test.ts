import { gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createBrigade } from '../../../dev/server/factories.ts';
import { brigadesChangedEvent } from '../../src/modules/brigades/events.ts';
import { mapFeatures } from '../../src/modules/geodata/tables.ts';
import {
  listNearestHydrants,
  MAX_FEATURE_COUNT,
} from '../../src/modules/map-features/map-features.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const get = (url: string, headers?: Record<string, string>) =>
  server.request(null, 'GET', url, undefined, headers);

describe('brigades', () => {
  const summary = {
    name: 'OSP Turbia',
    kind: 'OSP',
    inRescueSystem: true,
    lat: 50.62,
    lng: 21.97,
  } as const;
  let brigadeId: string;

  beforeAll(async () => {
    brigadeId = (await createBrigade(server.database, summary)).id;
    await createBrigade(server.database, {
      name: 'JRG Hel',
      kind: 'PSP',
      inRescueSystem: null,
      lat: 54.6123456,
      lng: 18.8,
    });
  });

  test('the list has the brigades in the box', async () => {
    expect((await get('/brigades?bbox=21,50,22,51')).json()).toEqual({
      items: [{ id: brigadeId, ...summary }],
    });
  });

  test.each(['', '21,50,22', '22,50,21,51', '21,50,22,91', '21,,22,51', 'a,b,c,d'])(
    'bbox "%s" is refused',
    async (bbox) => {
      expect((await get(`/brigades?bbox=${bbox}`)).statusCode).toBe(400);
    },
  );

  test('the pins have every brigade', async () => {
    expect((await get('/brigade-pins')).json()).toEqual({
      ids: [expect.any(String), brigadeId],
      names: ['JRG Hel', 'OSP Turbia'],
      kinds: ['PSP', 'OSP'],
      inRescueSystem: [null, true],
      lats: [54.61235, 50.62],
      lngs: [18.8, 21.97],
    });
  });

  test('the pins are compressed for a client that accepts gzip', async () => {
    const response = await get('/brigade-pins', { 'accept-encoding': 'gzip, br' });

    expect(gunzipSync(response.rawPayload)).toEqual((await get('/brigade-pins')).rawPayload);
  });

  test('unchanged pins are answered with 304', async () => {
    const { headers } = await get('/brigade-pins');

    expect((await get('/brigade-pins', { 'if-none-match': String(headers.etag) })).statusCode).toBe(
      304,
    );
  });

  test('the pins are rebuilt after brigades have changed', async () => {
    await get('/brigade-pins');

    await createBrigade(server.database, { name: 'OSP Nowa' });
    await brigadesChangedEvent.publish(server.database, {});

    await vi.waitFor(
      async () => expect((await get('/brigade-pins')).json().names).toContain('OSP Nowa'),
      10_000,
    );
  });
});

describe('map features', () => {
  const BOX = '18.9,51.1,19,51.2';

  beforeAll(async () => {
    await server.database.insert(mapFeatures).values([
      {
        id: 'node/1',
        kind: 'hydrant',
        hydrantType: 'pillar',
        diameterMillimeters: 80,
        lat: 51.152,
        lng: 18.95,
      },
      { id: 'node/2', kind: 'suctionPoint', lat: 51.151, lng: 18.95 },
      {
        id: 'node/3',
        kind: 'kmPost',
        roadRef: 'S7;42',
        distanceKilometers: 95,
        lat: 51.15,
        lng: 18.95,
      },
      { id: 'node/4', kind: 'hydrant', lat: 51.3, lng: 18.95 },
    ]);
  });

  test('hydrants in the box include suction points', async () => {
    const { items } = (await get(`/map-features?kind=hydrant&bbox=${BOX}`)).json();

    expect(items).toHaveLength(2);
    expect(items).toContainEqual(
      expect.objectContaining({ hydrantType: 'pillar', diameterMm: 80 }),
    );
    expect(items).toContainEqual(
      expect.objectContaining({ kind: 'hydrant', hydrantType: 'suctionPoint' }),
    );
  });

  test('a post has its kilometre and its road', async () => {
    const { items } = (await get(`/map-features?kind=kmPost&bbox=${BOX}`)).json();

    expect(items).toMatchObject([{ kind: 'kmPost', label: '95', roadRef: 'S7' }]);
  });

  test('a box wider than one degree is refused', async () => {
    expect((await get('/map-features?kind=hydrant&bbox=18,51,19.1,51.1')).statusCode).toBe(400);
  });

  test('a list beyond the row limit is marked as truncated', async () => {
    await server.database.execute(sql`
      insert into map_features (id, kind, lat, lng)
      select 'way/' || number, 'hydrant', 53.5, 15.5 from generate_series(0, ${MAX_FEATURE_COUNT}::int) as number`);

    const { items, isTruncated } = (
      await get('/map-features?kind=hydrant&bbox=15,53,16,54')
    ).json();

    expect(items).toHaveLength(MAX_FEATURE_COUNT);
    expect(isTruncated).toBe(true);
  });

  test('the nearest hydrants are sorted and lie within the distance', async () => {
    const position = { lat: 51.15, lng: 18.95 };

    const hydrants = await listNearestHydrants(server.database, position, {
      limit: 5,
      maxDistanceMeters: 1000,
    });

    expect(hydrants).toMatchObject([
      { id: 'node/2', distanceMeters: 111 },
      { id: 'node/1', distanceMeters: 223 },
    ]);
  });
});
