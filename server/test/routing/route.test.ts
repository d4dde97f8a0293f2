import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  ExtractBuilder,
  toPosition,
  type Vector,
} from '../../../dev/sample-region/extract-builder.ts';
import { createCircle } from '../../../dev/sample-region/shapes.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import { createUser } from '../../../dev/server/factories.ts';
import type { Tags } from '../../src/modules/osm/elements.ts';
import { routeSchema } from '../../src/modules/routing/schemas.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';

const ORIGIN = { lat: 52, lng: 19 };
const server = useTestServer();
let user: { token: string };

function createTown() {
  const extract = new ExtractBuilder(ORIGIN);
  const addStreet = (name: string, path: string, tags?: Tags) =>
    extract.addWay(parsePoints(path), { highway: 'residential', name, ...tags });

  extract.addArea(
    createCircle([0, 0], () => [20, 20], 16),
    { highway: 'primary', junction: 'roundabout' },
  );
  addStreet('Zachodnia', '-1000,0 -20,0', { highway: 'primary', ref: '42' });
  addStreet('Południowa', '0,-20 0,-1000');
  addStreet('Północna', '0,20 0,1000', { highway: 'tertiary', unsigned_ref: '3503E' });
  const fromWayId = addStreet('Wschodnia', '20,0 1000,0');
  addStreet('Wschodnia', '1000,0 1400,0 2000,0');
  const toWayId = addStreet('Szkolna', '1000,0 1000,400 1000,800');
  addStreet('Polna', '1400,0 1400,400 1000,400');
  extract.addRelation(
    [
      { type: 'way', ref: fromWayId, role: 'from' },
      { type: 'node', ref: extract.addNode([1000, 0]), role: 'via' },
      { type: 'way', ref: toWayId, role: 'to' },
    ],
    { type: 'restriction', restriction: 'no_left_turn' },
  );
  addStreet('Most', '0,-1000 0,-1050', { maxweight: '3.5' });
  addStreet('Za Mostem', '0,-1050 0,-1150 100,-1150');
  addStreet('Wyspowa', '9000,0 9500,0');
  return extract;
}

function requestRoute(from: Vector, to: Vector, parameters = '') {
  const [origin, destination] = [from, to].map((point) => Object.values(toPosition(ORIGIN, point)));
  return server.request(user, 'GET', `/route?from=${origin}&to=${destination}${parameters}`);
}

async function getRoute(from: Vector, to: Vector, parameters = '') {
  const response = await requestRoute(from, to, parameters);
  expect(response.statusCode).toBe(200);
  return routeSchema.parse(response.json());
}

beforeAll(async () => {
  user = await createUser(server.database);
});

describe('before the first import', () => {
  it('refuses routes as unavailable', async () => {
    const response = await requestRoute([0, 0], [100, 0]);
    expect([response.statusCode, response.json().code]).toEqual([503, 'ROUTING_UNAVAILABLE']);
  });

  it('reports routing as degraded', async () => {
    expect((await server.request(null, 'GET', '/health')).json().degraded).toContain('routing');
  });
});

describe('GET /route', () => {
  beforeAll(async () => {
    await importExtract(server.app.config, createTown());
  });

  it('requires a session', async () => {
    expect((await server.request(null, 'GET', '/route?from=52,19&to=52,19.01')).statusCode).toBe(
      401,
    );
  });

  it.each(['52', '52,19,1', '91,19', 'NaN,19', ','])('refuses from=%s', async (from) => {
    expect((await server.request(user, 'GET', `/route?from=${from}&to=52,19`)).statusCode).toBe(
      400,
    );
  });

  it('measures the distance along the road', async () => {
    expect((await getRoute([1100, 0], [1400, 300])).distanceMeters).toBeCloseTo(600, -1);
  });

  it('describes a turn with its direction and street', async () => {
    expect((await getRoute([1100, 0], [1400, 300])).steps).toMatchObject([
      { type: 'depart', streetName: 'Wschodnia' },
      { type: 'turn', modifier: 'left', streetName: 'Polna' },
      { type: 'arrive' },
    ]);
  });

  it('indexes each step into the geometry', async () => {
    const { geometry, steps } = await getRoute([1100, 0], [1400, 300]);
    expect(geometry[steps[1].geometryIndex].lng).toBeCloseTo(toPosition(ORIGIN, [1400, 0]).lng, 5);
    expect(steps.at(-1)?.geometryIndex).toBe(geometry.length - 1);
  });

  it('describes a roundabout by its exit and the road behind it', async () => {
    const { steps } = await getRoute([-500, 0], [0, 500]);
    expect(steps[1]).toMatchObject({
      type: 'roundabout',
      roundaboutExit: 3,
      modifier: 'left',
      streetName: 'Północna',
      roadRef: '3503E',
    });
  });

  it('obeys a turn restriction', async () => {
    const { steps } = await getRoute([500, 0], [1000, 700]);
    expect(steps.map((step) => step.streetName)).toContain('Polna');
  });

  it('starts in the direction of travel', async () => {
    const { geometry } = await getRoute([1200, 0], [1100, 0], '&heading=90');
    expect(geometry[1].lng).toBeGreaterThan(geometry[0].lng);
  });

  it('makes a U-turn instead of a long detour', async () => {
    const { steps, distanceMeters } = await getRoute([1250, 0], [1100, 0], '&heading=90');
    expect(steps[1]).toMatchObject({ type: 'turn', modifier: 'uturn' });
    expect(distanceMeters).toBeCloseTo(450, -1);
  });

  it('states how far the road ends short of the destination', async () => {
    expect((await getRoute([1100, 0], [2400, 0])).destinationGapMeters).toBeCloseTo(400, -1);
  });

  it('ends before a weak bridge that is the only access', async () => {
    const route = await getRoute([0, -500], [50, -1150]);
    expect(route.destinationGapMeters).toBeGreaterThan(100);
    expect(route.destinationGapMeters).toBeLessThan(200);
  });

  it('starts on another road when the nearest one is cut off', async () => {
    const route = await getRoute([50, -1150], [0, -500]);
    expect(route.originGapMeters).toBeGreaterThan(100);
    expect(route.destinationGapMeters).toBe(0);
  });

  it('refuses a destination outside the imported area', async () => {
    const response = await requestRoute([500, 0], [50_000, 0]);
    expect([response.statusCode, response.json().code]).toEqual([422, 'OUTSIDE_ROUTING_AREA']);
  });

  it('refuses a destination that no road leads to', async () => {
    const response = await requestRoute([500, 0], [9200, 0]);
    expect([response.statusCode, response.json().code]).toEqual([422, 'NO_ROUTE']);
  });

  it('gives the same duration without the geometry', async () => {
    const from = toPosition(ORIGIN, [-500, 0]);
    const request = { from, to: toPosition(ORIGIN, [0, 500]), vehicle: 'car' } as const;
    const route = await server.app.router.getRoute(request);
    expect(await server.app.router.getDurationSeconds(request)).toBe(route.durationSeconds);
  });

  it('starts a new routing process after the last one has ended', async () => {
    (await server.app.router.loadGraph())?.stop();
    expect((await requestRoute([1100, 0], [1400, 300])).statusCode).toBe(200);
  });

  it('switches to the graph of a new import', async () => {
    const extract = createTown();
    extract.addWay(parsePoints('2000,0 9000,0'), { highway: 'unclassified' });
    await importExtract(server.app.config, extract);
    await vi.waitFor(() => getRoute([500, 0], [9200, 0]), { timeout: 20_000 });
  });
});
