import { ADMIN_LEVELS } from '../../../server/src/modules/geodata/classes.ts';
import type { ExtractBuilder } from '../extract-builder.ts';
import { ObstacleGrid } from '../obstacle-grid.ts';
import { Random } from '../random.ts';
import { createBlob, type Ellipse } from '../shapes.ts';
import { addFields, addForests, addRailway, addWater } from './landscape.ts';
import { GMINA } from './layout.ts';
import { addKilometerPosts, addRoads, createRoads } from './roads.ts';
import type { Site } from './site.ts';
import { addLandmarks, addVillages } from './villages.ts';

const COUNTY: Ellipse = { center: [0, 0], radii: [8800, 7600] };

function addBoundary({ extract, random }: Site, name: string, adminLevel: number, area: Ellipse) {
  const outlineId = extract.addArea(createBlob(area, random, [5, 8, 13, 23]));
  extract.addRelation([{ type: 'way', ref: outlineId, role: 'outer' }], {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: String(adminLevel),
    name,
  });
}

/** Each step leaves free what the earlier ones have occupied. */
export function addGmina(extract: ExtractBuilder) {
  const site = { extract, obstacles: new ObstacleGrid(), random: new Random(998) };
  const river = addWater(site);
  const roads = createRoads();
  addRoads(site, roads, river);
  addKilometerPosts(site);
  addRailway(site);
  addLandmarks(site);
  addVillages(site, roads);
  addFields(site, addForests(site));
  addBoundary(site, 'gmina Olszanów', ADMIN_LEVELS.gmina, GMINA);
  addBoundary(site, 'powiat olszanowski', ADMIN_LEVELS.county, COUNTY);
}
