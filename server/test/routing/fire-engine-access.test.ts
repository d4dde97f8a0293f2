import { beforeAll, describe, expect, it } from 'vitest';
import { ExtractBuilder, toPosition } from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import type { Tags } from '../../src/modules/osm/elements.ts';
import type { VehicleKind } from '../../src/modules/routing/schemas.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';

const ORIGIN = { lat: 52, lng: 19 };
const STREET = { highway: 'residential' };
const SCENARIO_SPACING_METERS = 8000;

/** A direct way of 500 m with these tags, beside a public detour of 5,500 m. */
interface Scenario {
  way: Tags;
  barrier?: Tags;
}

const OPEN_TO_ENGINES: Record<string, Scenario> = {
  'a field track': { way: { highway: 'track' } },
  'a rough track': { way: { highway: 'track', tracktype: 'grade4', surface: 'dirt' } },
  'a forestry track': { way: { highway: 'track', access: 'forestry' } },
  'a track closed to motor vehicles': { way: { highway: 'track', motor_vehicle: 'no' } },
  'a fire road': { way: { highway: 'service', service: 'emergency_access' } },
  'a private drive': { way: { highway: 'service', service: 'driveway', access: 'private' } },
  'a street for residents': { way: { ...STREET, vehicle: 'destination' } },
  'a living street': { way: { highway: 'living_street' } },
  'a pedestrian street': { way: { highway: 'pedestrian' } },
  'a footway marked for emergency use': { way: { highway: 'footway', emergency: 'yes' } },
  'a county road with a truck ban': { way: { highway: 'tertiary', hgv: 'no' } },
  'a locked forest gate': { way: STREET, barrier: { barrier: 'lift_gate', access: 'no' } },
  'a removable bollard': { way: STREET, barrier: { barrier: 'bollard', bollard: 'removable' } },
  'a bridge for 20 t': { way: { ...STREET, maxweight: '20' } },
  'a one-way street in its direction': { way: { ...STREET, oneway: 'yes' } },
};

const CLOSED_TO_ENGINES: Record<string, Scenario> = {
  steps: { way: { highway: 'steps' } },
  'a footway': { way: { highway: 'footway' } },
  'a track closed to emergency vehicles': { way: { highway: 'track', emergency: 'no' } },
  'a main road closed to all traffic': { way: { highway: 'secondary', access: 'no' } },
  'a fixed bollard': { way: STREET, barrier: { barrier: 'bollard' } },
  'a one-way street against its direction': { way: { ...STREET, oneway: '-1' } },
  'a bridge for 3.5 t': { way: { ...STREET, maxweight: '3.5' } },
  'an underpass of 3 m': { way: { ...STREET, maxheight: '3' } },
};

const SCENARIOS = { ...OPEN_TO_ENGINES, ...CLOSED_TO_ENGINES };
const server = useTestServer();

function getScenarioPoints(name: string, path: string) {
  const offset = Object.keys(SCENARIOS).indexOf(name) * SCENARIO_SPACING_METERS;
  return parsePoints(path).map(([x, y]) => [x + offset, y] as const);
}

async function getChosenWay(name: string, vehicle: VehicleKind) {
  const [from, to] = getScenarioPoints(name, '-200,0 700,0').map((point) =>
    toPosition(ORIGIN, point),
  );
  const route = await server.app.router.getRoute({ from, to, vehicle });
  expect(route.destinationGapMeters).toBe(0);
  return route.distanceMeters < 1000 ? 'direct' : 'detour';
}

beforeAll(async () => {
  const extract = new ExtractBuilder(ORIGIN);
  for (const [name, { way, barrier }] of Object.entries(SCENARIOS)) {
    extract.addWay(getScenarioPoints(name, '-300,0 0,0 0,2500 500,2500 500,0 800,0'), STREET);
    const directWay = getScenarioPoints(name, '0,0 250,0 500,0');
    extract.addWay(directWay, way);
    extract.addNode(directWay[1], barrier);
  }
  await importExtract(server.app.config, extract);
});

describe('a fire engine', () => {
  it.each(Object.keys(OPEN_TO_ENGINES))('passes %s', async (name) => {
    expect(await getChosenWay(name, 'fireEngine')).toBe('direct');
  });

  it.each(Object.keys(CLOSED_TO_ENGINES))('avoids %s', async (name) => {
    expect(await getChosenWay(name, 'fireEngine')).toBe('detour');
  });
});

describe("a member's car", () => {
  it.each(['a bridge for 3.5 t', 'an underpass of 3 m'])('passes %s', async (name) => {
    expect(await getChosenWay(name, 'car')).toBe('direct');
  });

  it.each(['a forestry track', 'a fire road', 'a pedestrian street', 'a locked forest gate'])(
    'avoids %s',
    async (name) => {
      expect(await getChosenWay(name, 'car')).toBe('detour');
    },
  );
});
