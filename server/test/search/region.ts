import { sql } from 'drizzle-orm';
import { createBrigade } from '../../../dev/server/factories.ts';
import type { Database } from '../../src/database/client.ts';
import { mapFeatures, osmAddresses, osmLocalities } from '../../src/modules/geodata/tables.ts';
import { registerAddresses } from '../../src/modules/registers/tables.ts';
import { rebuildSearchIndex } from '../../src/modules/search/indexing/rebuild-index.ts';

export const STATION = { lat: 51, lng: 19 };
export const DISTANT_VILLAGE = { lat: 53, lng: 21 };

const BRZEZNICA = { city: 'Brzeźnica' };

/** Road 42 runs east, then north. Its corner is between the posts of km 95 and km 96. */
const ROAD_LINE = 'LINESTRING(19.09 51, 19.107 51, 19.107 51.01)';
export const ROAD_CORNER = { lat: 51, lng: 19.107 };

export async function createRegion(database: Database) {
  await database.insert(osmLocalities).values([
    { kind: 'village', name: 'Brzeźnica', ...STATION },
    { kind: 'village', name: 'Łąkie', lat: 51.03, lng: 19 },
    { kind: 'village', name: 'Łąkie', ...DISTANT_VILLAGE },
    { kind: 'village', name: 'Łąkiewice', lat: 51.06, lng: 19 },
    { kind: 'hamlet', name: 'Paderewskiego', lat: 50.99, lng: 19.01 },
  ]);
  await database.insert(osmAddresses).values([
    { ...BRZEZNICA, street: 'Północna', houseNumber: '14', lat: 51.002, lng: 19.001 },
    { ...BRZEZNICA, street: 'Północna', houseNumber: '20', lat: 51.002, lng: 19.003 },
    { ...BRZEZNICA, street: '1 Maja', houseNumber: '5a', lat: 50.998, lng: 19 },
    {
      ...BRZEZNICA,
      street: 'Generała Władysława Sikorskiego',
      houseNumber: '10',
      lat: 51.004,
      lng: 19,
    },
    {
      ...BRZEZNICA,
      street: 'Generała Władysława Sikorskiego',
      houseNumber: '12',
      lat: 51.004,
      lng: 19.001,
    },
    { ...BRZEZNICA, street: 'Ignacego Paderewskiego', houseNumber: '51', lat: 50.991, lng: 19.01 },
    { ...BRZEZNICA, street: 'Jana Pawła II', houseNumber: '15', lat: 50.995, lng: 19.01 },
    { ...BRZEZNICA, street: 'Aleja Armii Krajowej', houseNumber: '7', lat: 50.996, lng: 19.004 },
    { ...BRZEZNICA, street: 'Akacjowa', houseNumber: '7', lat: 50.999, lng: 19.001 },
    { ...BRZEZNICA, street: 'Powstańców Wielkopolskich', houseNumber: '3', lat: 50.997, lng: 19 },
    { ...BRZEZNICA, street: 'Aleja KEN', houseNumber: '2', lat: 50.994, lng: 19.004 },
    { street: 'Północna', houseNumber: '16', lat: 51.002, lng: 19.002 },
    { place: 'Łąkie', houseNumber: '12', lat: 51.031, lng: 19 },
    { place: 'Łąkie', houseNumber: '77', ...DISTANT_VILLAGE },
    { place: 'Łąkiewice', houseNumber: '77', lat: 51.06, lng: 19 },
    { city: 'Zagórze', street: 'Północna', houseNumber: '99', lat: 50.9, lng: 19 },
  ]);
  await database.insert(registerAddresses).values({
    id: 'sikorskiego-10',
    locality: 'Brzeźnica',
    street: 'gen. Sikorskiego',
    houseNumber: '10',
    gmina: 'Zagórze',
    county: 'pajęczański',
    lat: 51.0041,
    lng: 19,
  });
  await database.execute(sql`
    insert into osm_roads (class, name, ref, is_link, is_one_way, is_bridge, is_tunnel, layer, geom)
    select 'primary', name, ref, false, false, false, false, 0, ST_Transform(ST_GeomFromText(line, 4326), 3857)
    from (values (null, '42', ${ROAD_LINE}), ('Leśna', null, 'LINESTRING(18.99 51, 18.992 51)'))
      as road (name, ref, line)`);
  await database.insert(mapFeatures).values(
    [
      { distanceKilometers: 95, lat: 51, lng: 19.1 },
      { distanceKilometers: 96, lat: 51.0044, lng: 19.107 },
      { distanceKilometers: 95, ...DISTANT_VILLAGE },
    ].map((post, index) => ({
      id: `node/${index}`,
      kind: 'kmPost' as const,
      roadRef: '42',
      ...post,
    })),
  );
  const brigade = await createBrigade(database, { name: 'OSP Brzeźnica', ...STATION });
  await database.transaction(rebuildSearchIndex);
  return brigade;
}
