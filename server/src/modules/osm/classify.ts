import {
  ADMIN_LEVELS,
  type AREA_CLASSES,
  type LOCALITY_KINDS,
  type ROAD_CLASSES,
  type WATERWAY_CLASSES,
} from '../geodata/classes.ts';
import type { Tags } from './elements.ts';
import { isTagSet } from './tag-values.ts';

/** Inverts lists of OSM values by class into a lookup of the class by value. */
function createClassLookup<Class extends string>(valuesByClass: Record<Class, string[]>) {
  const classes = Object.keys(valuesByClass) as Class[];
  return new Map<string | undefined, Class>(
    classes.flatMap((name) => valuesByClass[name].map((value) => [value, name] as const)),
  );
}

const ROADS = createClassLookup<(typeof ROAD_CLASSES)[number]>({
  motorway: ['motorway', 'motorway_link'],
  trunk: ['trunk', 'trunk_link'],
  primary: ['primary', 'primary_link'],
  secondary: ['secondary', 'secondary_link'],
  tertiary: ['tertiary', 'tertiary_link'],
  unclassified: ['unclassified', 'road'],
  residential: ['residential', 'living_street'],
  pedestrian: ['pedestrian'],
  service: ['service', 'busway'],
  track: ['track'],
  path: ['path', 'footway', 'cycleway', 'bridleway', 'steps'],
});

/** Values of `natural`, `landuse`, `leisure`, `amenity` and `waterway`. */
const AREAS = createClassLookup<(typeof AREA_CLASSES)[number]>({
  water: ['water', 'reservoir', 'basin', 'riverbank'],
  wetland: ['wetland'],
  forest: ['forest', 'wood'],
  scrub: ['scrub', 'heath'],
  grass: ['grass', 'grassland', 'meadow', 'village_green'],
  farmland: ['farmland'],
  orchard: ['orchard', 'vineyard', 'allotments', 'plant_nursery'],
  sand: ['sand', 'beach'],
  park: ['park', 'garden', 'recreation_ground'],
  pitch: ['pitch', 'playground', 'stadium'],
  cemetery: ['cemetery', 'grave_yard'],
  residential: ['residential', 'farmyard'],
  commercial: ['commercial', 'retail'],
  industrial: ['industrial', 'railway', 'quarry', 'landfill', 'garages'],
  parking: ['parking'],
});

const WATERWAYS = createClassLookup<(typeof WATERWAY_CLASSES)[number]>({
  river: ['river'],
  canal: ['canal'],
  stream: ['stream'],
  ditch: ['ditch', 'drain'],
});

const RAILWAYS = createClassLookup({
  main: ['rail', 'narrow_gauge'],
  tram: ['tram', 'light_rail'],
});

const LOCALITIES = createClassLookup<(typeof LOCALITY_KINDS)[number]>({
  city: ['city'],
  town: ['town'],
  village: ['village'],
  suburb: ['suburb', 'borough', 'quarter'],
  neighbourhood: ['neighbourhood'],
  hamlet: ['hamlet', 'isolated_dwelling'],
});

export const getWaterwayClass = (tags: Tags) => WATERWAYS.get(tags.waterway);
export const getLocalityKind = (tags: Tags) => LOCALITIES.get(tags.place);
export const isCoastline = (tags: Tags) => tags.natural === 'coastline';
export const isBuilding = (tags: Tags) => isTagSet(tags.building);

export function getRoadClass(tags: Tags) {
  return tags.area === 'yes' ? undefined : ROADS.get(tags.highway);
}

export function isOneWay(tags: Tags) {
  if (tags.oneway) return ['yes', 'true', '1', '-1'].includes(tags.oneway);
  return tags.junction === 'roundabout' || tags.highway === 'motorway';
}

export function getRailwayClass(tags: Tags) {
  const railwayClass = RAILWAYS.get(tags.railway);
  return railwayClass === 'main' && tags.service ? 'siding' : railwayClass;
}

export function getAreaClass(tags: Tags) {
  if (tags.location === 'underground' || tags.parking === 'underground') return undefined;
  return (
    AREAS.get(tags.natural) ??
    AREAS.get(tags.landuse) ??
    AREAS.get(tags.leisure) ??
    AREAS.get(tags.amenity) ??
    AREAS.get(tags.waterway)
  );
}

export function getAdminLevel(tags: Tags) {
  if (tags.boundary !== 'administrative') return undefined;
  return Object.values(ADMIN_LEVELS).find((level) => String(level) === tags.admin_level);
}

export function getMapFeatureKind(tags: Tags) {
  if (tags.emergency === 'suction_point') return 'suctionPoint';
  if (tags.emergency === 'fire_hydrant') {
    return tags['fire_hydrant:type'] === 'pond' ? 'suctionPoint' : 'hydrant';
  }
  return tags.highway === 'milestone' ? 'kmPost' : undefined;
}

/** Whether an outline with these tags is also stored as a point. */
export function isPointOfInterest(tags: Tags) {
  return (
    tags['addr:housenumber'] !== undefined ||
    tags.amenity === 'fire_station' ||
    tags.emergency === 'suction_point'
  );
}

export function isImportedLine(tags: Tags) {
  const lineClass = getRoadClass(tags) ?? getWaterwayClass(tags) ?? getRailwayClass(tags);
  return lineClass !== undefined || isCoastline(tags);
}

export function isImportedArea(tags: Tags) {
  return (
    isBuilding(tags) ||
    isPointOfInterest(tags) ||
    getAreaClass(tags) !== undefined ||
    getAdminLevel(tags) !== undefined
  );
}
