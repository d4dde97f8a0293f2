/** Values of `highway`. Links take the class of their road; footways and the like are `path`. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'pedestrian',
  'service',
  'track',
  'path',
] as const;

/** The Polish road network that a number belongs to: A4, S7, 42, 780 and 3503E. */
export const ROAD_NETWORKS = [
  'motorway',
  'expressway',
  'national',
  'voivodeship',
  'county',
] as const;

export const AREA_CLASSES = [
  'water',
  'wetland',
  'forest',
  'scrub',
  'grass',
  'farmland',
  'orchard',
  'sand',
  'park',
  'pitch',
  'cemetery',
  'residential',
  'commercial',
  'industrial',
  'parking',
] as const;

export const WATERWAY_CLASSES = ['river', 'canal', 'stream', 'ditch'] as const;
export const RAILWAY_CLASSES = ['main', 'siding', 'tram'] as const;
export const LOCALITY_KINDS = [
  'city',
  'town',
  'village',
  'suburb',
  'neighbourhood',
  'hamlet',
] as const;
export const MAP_FEATURE_KINDS = ['hydrant', 'suctionPoint', 'kmPost'] as const;

/** Values of `admin_level` in Poland. */
export const ADMIN_LEVELS = {
  country: 2,
  voivodeship: 4,
  county: 6,
  gmina: 7,
  locality: 8,
} as const;
