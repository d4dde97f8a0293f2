import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { ADMIN_LEVELS } from '../../geodata/classes.ts';
import { getUnitsPerPoint } from '../coordinates.ts';
import { listVisibleRoads } from '../style/road-classes.ts';
import { GENERALIZED_ZOOMS } from '../tables.ts';
import { insertCoastAreas } from './coast-areas.ts';

const TABLE_NAMES = ['generalized_lines', 'generalized_areas', 'boundary_lines', 'coast_areas'];
const TOLERANCE_POINTS = 0.4;
const MIN_AREA_SQUARE_POINTS = 1;
/** Shorter rivers would only add noise. */
const MIN_RIVER_LENGTH_POINTS = 150;
const LOW_ZOOM_AREA_CLASSES = [
  'water',
  'wetland',
  'forest',
  'residential',
  'commercial',
  'industrial',
];

const IMPORTED_LINES = sql`(
  select class, null as name, ref, geom from osm_roads where not is_link
  union all select class, name, null, geom from osm_waterways where class = 'river'
  union all select class, null, null, geom from osm_railways where class = 'main'
)`;

/** Derives the level of `zoom` from that of `sourceZoom`, or without one from the imported tables. */
async function insertLevel(transaction: Executor, zoom: number, sourceZoom: number | undefined) {
  const unitsPerPoint = getUnitsPerPoint(zoom);
  const tolerance = unitsPerPoint * TOLERANCE_POINTS;
  const lineClasses = [...listVisibleRoads(zoom).map(({ name }) => name), 'river', 'main'];
  const lines = sourceZoom
    ? sql`(select * from generalized_lines where zoom = ${sourceZoom})`
    : IMPORTED_LINES;
  const areas = sourceZoom
    ? sql`(select * from generalized_areas where zoom = ${sourceZoom})`
    : sql`osm_areas`;

  await transaction.execute(sql`
    insert into generalized_lines (zoom, class, name, ref, geom)
    select ${zoom}, class, name, ref, ST_Simplify(part.geom, ${tolerance}, true)
    from (
      select class, name, ref, ST_LineMerge(ST_Collect(geom)) as geom
      from ${lines} as lines where class in ${lineClasses}
      group by class, name, ref
      having class <> 'river' or ${!sourceZoom}
        or (name is not null and sum(ST_Length(geom)) > ${unitsPerPoint * MIN_RIVER_LENGTH_POINTS})
    ) as merged_lines, ST_Dump(merged_lines.geom) as part`);
  await transaction.execute(sql`
    insert into generalized_areas (zoom, class, name, area, geom)
    select ${zoom}, class, name, area, simplified
    from ${areas} as areas, ST_Simplify(geom, ${tolerance}) as simplified
    where class in ${LOW_ZOOM_AREA_CLASSES} and area >= ${MIN_AREA_SQUARE_POINTS * unitsPerPoint ** 2}
      and not ST_IsEmpty(simplified)`);
}

/** Derives the tiles' own tables from the imported ones. Readers see the old rows until commit. */
export async function generalizeMapData(transaction: Executor) {
  for (const tableName of TABLE_NAMES) {
    await transaction.execute(sql`delete from ${sql.identifier(tableName)}`);
  }
  const descendingZooms = GENERALIZED_ZOOMS.toReversed();
  for (const [index, zoom] of descendingZooms.entries()) {
    await insertLevel(transaction, zoom, descendingZooms[index - 1]);
  }
  await transaction.execute(sql`
    insert into boundary_lines (admin_level, geom)
    select admin_level, ST_Subdivide(ST_Boundary(geom)) from osm_boundaries
    where admin_level <= ${ADMIN_LEVELS.gmina}`);
  await insertCoastAreas(transaction);
  await transaction.execute(sql.raw(`analyze ${TABLE_NAMES.join(', ')}`));
}
