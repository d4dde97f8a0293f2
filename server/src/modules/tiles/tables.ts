import { sql } from 'drizzle-orm';
import { boolean, index, type PgColumn, pgTable, real, smallint, text } from 'drizzle-orm/pg-core';
import { geometryColumn } from '../../database/columns.ts';

/** Each level of detail serves the zooms up to its own. Higher zooms read the imported tables. */
export const GENERALIZED_ZOOMS = [7, 9, 11] as const;

const geomColumn = () => geometryColumn({ type: 'Geometry', srid: 3857 }).notNull();

function indexEachZoom(tableName: string, table: { zoom: PgColumn; geom: PgColumn }) {
  return GENERALIZED_ZOOMS.map((zoom) =>
    index(`${tableName}_zoom_${zoom}_index`)
      .using('gist', table.geom)
      .where(sql.raw(`zoom = ${zoom}`)),
  );
}

/** Merged and simplified roads, with rivers and main railways as the classes `river` and `main`. */
export const generalizedLines = pgTable(
  'generalized_lines',
  {
    zoom: smallint().notNull(),
    class: text().notNull(),
    name: text(),
    ref: text(),
    geom: geomColumn(),
  },
  (table) => indexEachZoom('generalized_lines', table),
);

export const generalizedAreas = pgTable(
  'generalized_areas',
  {
    zoom: smallint().notNull(),
    class: text().notNull(),
    name: text(),
    area: real().notNull(),
    geom: geomColumn(),
  },
  (table) => indexEachZoom('generalized_areas', table),
);

/** The outlines of administrative units, in short pieces. */
export const boundaryLines = pgTable(
  'boundary_lines',
  { adminLevel: smallint().notNull(), geom: geomColumn() },
  (table) => [index().using('gist', table.geom)],
);

/** The land and the sea on both sides of the imported coastline. */
export const coastAreas = pgTable(
  'coast_areas',
  { isWater: boolean().notNull(), geom: geomColumn() },
  (table) => [index().using('gist', table.geom)],
);
