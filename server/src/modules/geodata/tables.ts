import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, geometryColumn, locationColumn } from '../../database/columns.ts';
import {
  AREA_CLASSES,
  LOCALITY_KINDS,
  MAP_FEATURE_KINDS,
  RAILWAY_CLASSES,
  ROAD_CLASSES,
  ROAD_NETWORKS,
  WATERWAY_CLASSES,
} from './classes.ts';

// The OSM import replaces these tables as a whole, so no foreign key or view may refer to them.

const lineColumn = () => geometryColumn({ type: 'LineString', srid: 3857 }).notNull();
/** A Polygon or a MultiPolygon. */
const polygonColumn = () => geometryColumn({ type: 'Geometry', srid: 3857 }).notNull();
const pointColumns = () => ({
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  location: locationColumn(),
});

export const osmRoads = pgTable(
  'osm_roads',
  {
    class: text({ enum: ROAD_CLASSES }).notNull(),
    name: text(),
    /** Numbers of county and higher roads, the highest network first, joined by ";". */
    ref: text(),
    /** The network of the first number in `ref`. */
    network: text({ enum: ROAD_NETWORKS }),
    isLink: boolean().notNull(),
    /** Traffic follows the direction of `geom`. */
    isOneWay: boolean().notNull(),
    isBridge: boolean().notNull(),
    isTunnel: boolean().notNull(),
    layer: smallint().notNull(),
    geom: lineColumn(),
  },
  (table) => [index().using('gist', table.geom)],
);

export const osmBuildings = pgTable('osm_buildings', { geom: polygonColumn() }, (table) => [
  index().using('gist', table.geom),
]);

/** Land cover and water. */
export const osmAreas = pgTable(
  'osm_areas',
  {
    class: text({ enum: AREA_CLASSES }).notNull(),
    name: text(),
    /** In square units of EPSG:3857. */
    area: real().notNull(),
    geom: polygonColumn(),
  },
  (table) => [index().using('gist', table.geom)],
);

export const osmWaterways = pgTable(
  'osm_waterways',
  {
    class: text({ enum: WATERWAY_CLASSES }).notNull(),
    name: text(),
    isTunnel: boolean().notNull(),
    geom: lineColumn(),
  },
  (table) => [index().using('gist', table.geom)],
);

/** The land is on the left of each line. */
export const osmCoastlines = pgTable('osm_coastlines', { geom: lineColumn() }, (table) => [
  index().using('gist', table.geom),
]);

export const osmRailways = pgTable(
  'osm_railways',
  {
    class: text({ enum: RAILWAY_CLASSES }).notNull(),
    isBridge: boolean().notNull(),
    isTunnel: boolean().notNull(),
    geom: lineColumn(),
  },
  (table) => [index().using('gist', table.geom)],
);

/** Administrative units whose whole outline is in the extract. */
export const osmBoundaries = pgTable(
  'osm_boundaries',
  {
    adminLevel: smallint().notNull(),
    name: text().notNull(),
    /** The TERYT code of the unit. */
    terc: text(),
    geom: polygonColumn(),
  },
  (table) => [index().using('gist', table.geom)],
);

export const osmLocalities = pgTable(
  'osm_localities',
  {
    kind: text({ enum: LOCALITY_KINDS }).notNull(),
    name: text().notNull(),
    population: integer(),
    ...pointColumns(),
  },
  (table) => [index().using('gist', table.location)],
);

export const osmAddresses = pgTable(
  'osm_addresses',
  {
    houseNumber: text().notNull(),
    street: text(),
    /** `addr:place`: the village of an address without a street. */
    place: text(),
    city: text(),
    postcode: text(),
    ...pointColumns(),
  },
  (table) => [index().using('gist', table.location)],
);

/** Every `amenity=fire_station` object. Brigades are derived from these. */
export const osmStations = pgTable('osm_stations', {
  /** Such as `way/123`. */
  osmId: text().notNull(),
  tags: jsonb().$type<Record<string, string>>().notNull(),
  ...pointColumns(),
});

export const mapFeatures = pgTable(
  'map_features',
  {
    /** The OSM object, such as `node/123`. */
    id: text().notNull(),
    kind: text({ enum: MAP_FEATURE_KINDS }).notNull(),
    /** `fire_hydrant:type`, such as `pillar` or `underground`. */
    hydrantType: text(),
    /** `fire_hydrant:position`, such as `green` or `sidewalk`. */
    hydrantPosition: text(),
    diameterMillimeters: integer(),
    /** A post's own number, else that of the road beside it. Same format as `osm_roads.ref`. */
    roadRef: text(),
    distanceKilometers: doublePrecision(),
    ...pointColumns(),
  },
  (table) => [
    index().using('gist', table.location),
    // drizzle-kit cannot parse a literal semicolon in an index expression.
    index('map_features_chainage_index').on(
      sql`split_part(${table.roadRef}, chr(59), 1)`,
      table.distanceKilometers,
    ),
  ],
);

/** One row for each kind of data that instances cache. An import assigns a new version. */
export const dataVersions = pgTable('data_versions', {
  name: text({ enum: ['map', 'routingGraph'] }).primaryKey(),
  version: uuid().notNull(),
  updatedAt: createdAtColumn(),
});
