import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { buildPoint, getDistanceMeters } from '../../lib/geometry.ts';
import type { Position } from '../../lib/schemas.ts';

/** In units of EPSG:3857, which are about 0.6 m in Poland. */
const MAX_POST_OFFSET = 100;
const CHAINAGE_TOLERANCE_METERS = 300;

export type Post = { ref: string; kilometers: number; lat: number; lng: number };

/** The part of a road between two of its posts. */
export interface RoadSection {
  start: Post;
  end: Post;
}

/** Where roads share a carriageway, the chainage is that of the first number. */
export const POSTS = sql`(
  select split_part(road_ref, ';', 1) as ref, distance_kilometers as kilometers, lat, lng, location
  from map_features
  where kind = 'kmPost' and road_ref is not null and distance_kilometers is not null
) as post`;

export const getSectionKilometers = ({ start, end }: RoadSection) =>
  end.kilometers - start.kilometers;

/** Chainage can repeat along one road, so posts with close values can be far apart. */
export function isContinuous(section: RoadSection) {
  const maxDistanceMeters = getSectionKilometers(section) * 1000 + CHAINAGE_TOLERANCE_METERS;
  return (
    section.start.ref === section.end.ref &&
    getDistanceMeters(section.start, section.end) <= maxDistanceMeters
  );
}

/**
 * Selects the section's `line` from start to end, and `road`, all ways of the road around it. Where
 * a roundabout or a divided carriageway interrupts the way, `line` is the chord between the posts.
 */
function buildSectionGeometry({ start, end }: RoadSection) {
  return sql`
    with chord as (
      select ST_Transform(ST_MakeLine(${buildPoint(start)}, ${buildPoint(end)}), 3857) as geom
    ),
    road as (
      select ST_LineMerge(ST_Collect(osm_roads.geom)) as geom from osm_roads, chord
      where osm_roads.geom && ST_Expand(chord.geom, ST_Length(chord.geom) + ${MAX_POST_OFFSET})
        and ${start.ref} = any(string_to_array(ref, ';')) and not is_link
    ),
    way as (
      select part.geom, ST_LineLocatePoint(part.geom, ST_StartPoint(chord.geom)) as start_fraction,
        ST_LineLocatePoint(part.geom, ST_EndPoint(chord.geom)) as end_fraction
      from chord, road, ST_Dump(road.geom) as part
      where ST_DWithin(part.geom, ST_StartPoint(chord.geom), ${MAX_POST_OFFSET})
        and ST_DWithin(part.geom, ST_EndPoint(chord.geom), ${MAX_POST_OFFSET})
      order by ST_Distance(part.geom, ST_StartPoint(chord.geom))
      limit 1
    )
    select coalesce(road.geom, chord.geom) as road, case
      when start_fraction < end_fraction
        then ST_LineSubstring(way.geom, start_fraction, end_fraction)
      when start_fraction > end_fraction
        then ST_Reverse(ST_LineSubstring(way.geom, end_fraction, start_fraction))
      else chord.geom end as line
    from chord cross join road left join way on true`;
}

/** Returns the point of the road at chainage `kilometers`, which must be within the section. */
export async function interpolatePosition(
  executor: Executor,
  section: RoadSection,
  kilometers: number,
): Promise<Position> {
  if (getSectionKilometers(section) === 0) return section.start;
  const fraction = (kilometers - section.start.kilometers) / getSectionKilometers(section);
  const { rows } = await executor.execute<Position>(sql`
    select ST_Y(point) as lat, ST_X(point) as lng
    from (${buildSectionGeometry(section)}) as section,
      ST_Transform(ST_ClosestPoint(road, ST_LineInterpolatePoint(line, ${fraction})), 4326) as point`);
  return rows[0] ?? section.start;
}

/** Returns the chainage of the section's closest point to `position`, and the distance to it. */
export async function locatePosition(executor: Executor, section: RoadSection, position: Position) {
  const { rows } = await executor.execute<Position & { fraction: number }>(sql`
    select ST_LineLocatePoint(line, target) as fraction, ST_Y(point) as lat, ST_X(point) as lng
    from (${buildSectionGeometry(section)}) as section,
      ST_Transform(${buildPoint(position)}, 3857) as target,
      ST_Transform(ST_ClosestPoint(road, ST_ClosestPoint(line, target)), 4326) as point`);
  const [point = { ...section.start, fraction: 0 }] = rows;
  return {
    kilometers: section.start.kilometers + point.fraction * getSectionKilometers(section),
    distanceMeters: getDistanceMeters(position, point),
  };
}
