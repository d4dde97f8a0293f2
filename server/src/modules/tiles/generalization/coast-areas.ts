import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';

/** In units of EPSG:3857. It exceeds the error of the built-in outlines. */
const CORRIDOR_RADIUS = 8000;
const PROBE_OFFSET = 0.01;

/**
 * Splits a corridor along the imported coastline into land and sea. An extract's coastline is not
 * closed, so the corridor stops short of its open ends, where the built-in outlines stay in use.
 * OSM draws a coastline with the sea on its right: a face is sea when it contains a probe point
 * just to the right of a coastline.
 */
export async function insertCoastAreas(transaction: Executor) {
  await transaction.execute(sql`
    with coast as (select ST_LineMerge(ST_Collect(geom)) as geom from osm_coastlines),
    corridor as (
      select ST_Difference(
        -- By segment, because GEOS leaves a hole in the buffer of a small closed ring.
        (select ST_Union(ST_Buffer(segment.geom, ${CORRIDOR_RADIUS}::float, 3))
          from ST_DumpSegments(ST_Simplify(coast.geom, 500, true)) as segment),
        ST_Buffer(ST_Boundary(geom), ${CORRIDOR_RADIUS * 1.1}::float)
      ) as geom from coast
    ),
    faces as (
      select face.path, face.geom
      from coast, corridor, ST_Dump(ST_Split(corridor.geom, coast.geom)) as face
    ),
    probes as (
      select ST_Translate(ST_Centroid(segment.geom),
        ${PROBE_OFFSET} * cos(azimuth), -(${PROBE_OFFSET} * sin(azimuth))) as geom
      from osm_coastlines, ST_DumpSegments(osm_coastlines.geom) as segment,
        ST_Azimuth(ST_StartPoint(segment.geom), ST_EndPoint(segment.geom)) as azimuth
      where segment.path[1] % 50 = 1
    ),
    classified_faces as materialized (
      select exists (select from probes where ST_Contains(faces.geom, probes.geom)) as is_water, geom
      from faces
    )
    insert into coast_areas (is_water, geom) select is_water, ST_Subdivide(geom) from classified_faces`);
}
