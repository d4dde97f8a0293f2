import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { indexStagingTables, STAGING_SCHEMA } from './staging.ts';

/** About 30 m in Poland, in units of EPSG:3857. */
const MAX_POST_DISTANCE = 50;
const staging = sql.identifier(STAGING_SCHEMA);

/**
 * Mappers draw self-intersecting outlines, on which PostGIS operations would fail later. A trigger
 * repairs them, so that PostgreSQL checks the polygons while the extract is still being read.
 */
export async function createRepairTriggers(database: Executor) {
  await database.execute(sql`
    create function ${staging}.repair_polygon() returns trigger language plpgsql as $$
    begin
      new.geom := ST_CollectionExtract(ST_MakeValid(new.geom), 3);
      return new;
    end $$`);
  for (const tableName of ['osm_areas', 'osm_boundaries']) {
    await database.execute(sql`
      create trigger repair_polygon before insert on ${staging}.${sql.identifier(tableName)}
      for each row when (not ST_IsValid(new.geom, 0)) execute function ${staging}.repair_polygon()`);
  }
}

async function assignRoadRefsToPosts(database: Executor) {
  await database.execute(sql`
    update ${staging}.map_features post
       set road_ref = (
         select road.ref from ${staging}.osm_roads road
          where road.ref is not null
            and ST_DWithin(road.geom, ST_Transform(post.location, 3857), ${MAX_POST_DISTANCE})
          order by ST_Distance(road.geom, ST_Transform(post.location, 3857)), road.network = 'county'
          limit 1)
     where kind = 'kmPost' and road_ref is null`);
}

/** Completes the loaded staging tables. */
export async function prepareTables(database: Executor) {
  await database.execute(sql`drop function ${staging}.repair_polygon() cascade`);
  await indexStagingTables(database);
  await assignRoadRefsToPosts(database);
}
