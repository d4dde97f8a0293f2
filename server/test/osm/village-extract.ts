import { ExtractBuilder } from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';

export const ORIGIN = { lat: 52, lng: 19 };

function addForestWithClearing(extract: ExtractBuilder) {
  const createMember = (role: string, path: string) =>
    ({ type: 'way', role, ref: extract.addWay(parsePoints(path)) }) as const;
  extract.addRelation(
    [
      createMember('outer', '0,1000 1000,1000 1000,2000'),
      createMember('outer', '0,1000 0,2000 1000,2000'),
      createMember('inner', '400,1400 600,1400 600,1600 400,1600 400,1400'),
    ],
    { type: 'multipolygon', landuse: 'forest' },
  );
}

/** One object of each kind that the importer has a rule for. */
export function createVillageExtract() {
  const extract = new ExtractBuilder(ORIGIN);
  extract.addWay(parsePoints('-1000,0 0,0 1000,0'), { highway: 'primary', ref: '42' });
  extract.addWay(parsePoints('0,0 0,500'), { highway: 'tertiary', unsigned_ref: '3503E' });
  extract.addWay(parsePoints('0,500 0,550'), {
    highway: 'track',
    bridge: 'yes',
    name: 'A\\B\t\0C',
  });
  extract.addNode([0, 200], { place: 'village', name: 'Turbia', population: '1 250' });
  extract.addNode([500, 8], { highway: 'milestone', distance: '95.0 km' });
  extract.addNode([600, 8], { highway: 'milestone' });
  extract.addNode([700, 80], { railway: 'milestone', distance: '12' });
  extract.addNode([8, 100], { emergency: 'fire_hydrant', 'fire_hydrant:diameter': 'DN80' });
  extract.addNode([80, 300], { emergency: 'suction_point' });
  extract.addArea(parsePoints('-30,90 -10,90 -10,110 -30,110'), {
    building: 'yes',
    amenity: 'fire_station',
    name: 'Ochotnicza Straż Pożarna w Turbi',
    'addr:place': 'Turbia',
    'addr:housenumber': '12',
  });
  extract.addArea(parsePoints('2000,0 2100,100 2100,0 2000,100'), { landuse: 'meadow' });
  addForestWithClearing(extract);
  extract.addRelation([{ type: 'way', ref: 999_999, role: 'outer' }], {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '7',
    name: 'gmina Zaleszany',
  });
  return extract;
}
