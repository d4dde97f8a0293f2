import { type SQL, sql } from 'drizzle-orm';
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
export const createdAtColumn = () => timestampColumn().notNull().defaultNow();

/** Drizzle's own `geometry` column omits the SRID from the generated DDL. */
export const geometryColumn = customType<{
  data: string;
  config: { type: string; srid: number };
  configRequired: true;
}>({ dataType: ({ type, srid }) => `geometry(${type},${srid})` });

/** A point derived from the table's `lat` and `lng` columns, for spatial indexes. */
export const locationColumn = () =>
  geometryColumn({ type: 'Point', srid: 4326 }).generatedAlwaysAs(
    (): SQL => sql`ST_SetSRID(ST_MakePoint(lng, lat), 4326)`,
  );
