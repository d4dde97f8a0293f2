import { getUnitsPerPoint, METATILE_SIDE, TILE_POINTS } from '../coordinates.ts';
import { GENERALIZED_ZOOMS } from '../tables.ts';

/** Wide lines that pass just outside a metatile still reach into it. */
const DRAWING_MARGIN_POINTS = 20;

/** Mapnik's own !bbox! has the same centre, but includes the wide buffer that point labels need. */
export function getMetatileBox(zoom: number, marginPoints = DRAWING_MARGIN_POINTS) {
  const radiusPoints = (METATILE_SIDE * TILE_POINTS) / 2 + marginPoints;
  return `ST_Expand(ST_Centroid(!bbox!), ${(radiusPoints * getUnitsPerPoint(zoom)).toFixed(2)})`;
}

/** Mapnik first plans each query with an infinite box. The subquery defers its transformation. */
export const IS_LOCATION_IN_BOX = 'location && ST_Transform((select !bbox!), 4326)';

/** The distance by which a line can be simplified without a visible change. */
export function getTolerance(zoom: number) {
  return (getUnitsPerPoint(zoom) / 4).toFixed(3);
}

export function formatList(values: readonly string[]) {
  return values.map((value) => `'${value}'`).join(', ');
}

function getGeneralizedZoom(zoom: number) {
  return GENERALIZED_ZOOMS.find((generalizedZoom) => zoom <= generalizedZoom);
}

/** A relation with the columns that every line table has, at the detail that `zoom` needs. */
export function selectLines(
  table: 'osm_roads' | 'osm_waterways' | 'osm_railways',
  classes: readonly string[],
  zoom: number,
) {
  const condition = `geom && ${getMetatileBox(zoom)} and class in (${formatList(classes)})`;
  const generalizedZoom = getGeneralizedZoom(zoom);
  if (!generalizedZoom) return `(select * from ${table} where ${condition}) as lines`;
  return `(
    select class, name, ref, geom, false as is_link, false as is_bridge, false as is_tunnel
    from generalized_lines where zoom = ${generalizedZoom} and ${condition}
  ) as lines`;
}

/** A relation of the areas that cover at least `minSquarePoints` of the screen. */
export function selectAreas(zoom: number, minSquarePoints: number) {
  const minArea = Math.round(minSquarePoints * getUnitsPerPoint(zoom) ** 2);
  const condition = `geom && ${getMetatileBox(zoom)} and area >= ${minArea}`;
  const generalizedZoom = getGeneralizedZoom(zoom);
  if (!generalizedZoom) return `(select * from osm_areas where ${condition}) as areas`;
  return `(select * from generalized_areas where zoom = ${generalizedZoom} and ${condition}) as areas`;
}

/**
 * Joins the lines that share a name, and cuts them to the metatile. Each metatile then places its
 * own line labels, and none is cut at an edge. `linesQuery` returns `name`, `rank` and `geom`.
 */
export function selectLabelLines(linesQuery: string, zoom: number, minLengthPoints: number) {
  const unitsPerPoint = getUnitsPerPoint(zoom);
  return `
    select name, rank, ST_Simplify(part.geom, ${unitsPerPoint.toFixed(2)}) as geom
    from (
      select name, max(rank) as rank, ST_LineMerge(ST_Collect(geom)) as geom
      from (${linesQuery}) as named_lines group by name
    ) as merged_lines, ST_Dump(ST_ClipByBox2D(merged_lines.geom, ${getMetatileBox(zoom, 0)})) as part
    where ST_Length(part.geom) >= ${Math.round(minLengthPoints * unitsPerPoint)}
    order by rank desc, ST_Length(part.geom) desc, name`;
}
