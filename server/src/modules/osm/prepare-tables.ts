import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { indexStagingTables, STAGING_SCHEMA } from './staging.ts';

/** About 30 m in Poland, in units of EPSG:3857. */
const MAX_POST_DISTANCE = 50;
const staging = sql.identifier(STAGING_SCHEMA);

/** Mappers draw self-intersecting outlines, on which PostGIS operations would fail later. */
async function repairPolygons(database: Executor, tableName: string) {
  await database.execute(sql`
    update ${staging}.${sql.identifier(tableName)}
       set geom = ST_CollectionExtract(ST_MakeValid(geom), 3)
     where not ST_IsValid(geom)`);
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
  await Promise.all(['osm_areas', 'osm_boundaries'].map((name) => repairPolygons(database, name)));
  await indexStagingTables(database);
  await assignRoadRefsToPosts(database);
}
