import { getUnitsPerPoint, TILE_POINTS } from '../../../server/src/modules/tiles/coordinates.ts';
import { formatList, getMetatileBox } from '../../../server/src/modules/tiles/style/queries.ts';

const FIELD_ROTATION_RADIANS = 0.35;
const STRIPS_PER_BLOCK = 8;

/** The fake renders single tiles, which are half as wide as a metatile. */
export function getTileBox(zoom: number) {
  return getMetatileBox(zoom, 24 - TILE_POINTS / 2);
}

/** An SQL expression for a repeatable pseudo-random number from 0 to 1. */
export function hashToFraction(...expressions: string[]) {
  return `((hashtext(concat_ws(',', ${expressions.join(', ')})) & 65535) / 65536.0::float)`;
}

export function pickColor(colors: string[], fraction: string) {
  return `(array[${formatList(colors)}])[1 + floor(${fraction} * ${colors.length})]`;
}

/** The cell indexes `i` and `j` of a square grid that covers `box`. */
function selectGridCells(box: string, cellSize: number) {
  const listIndexes = (axis: string) => `generate_series(
    floor(ST_${axis}Min(box) / ${cellSize})::int - 1, floor(ST_${axis}Max(box) / ${cellSize})::int + 1)`;
  return `(select ${box} as box offset 0) as extent, ${listIndexes('X')} as i, ${listIndexes('Y')} as j`;
}

/** Blocks of narrow fields, each block with its own direction. */
export function selectFieldStrips(zoom: number, colors: string[]) {
  const blockSize = Math.round(Math.max(700, 20 * getUnitsPerPoint(zoom)));
  const getEdge = (index: string) =>
    `least(1, greatest(0, (${index} + 0.8 * (${hashToFraction('i', 'j', index)} - 1)) / ${STRIPS_PER_BLOCK - 1}))`;
  const cells = selectGridCells(
    `ST_Rotate(${getTileBox(zoom)}, ${-FIELD_ROTATION_RADIANS})`,
    blockSize,
  );
  return `
    select ${pickColor(colors, hashToFraction('strip', 'i', 'j'))} as color,
      ST_Rotate(ST_Scale(case when ${hashToFraction('i', 'j')} < 0.6
        then ST_MakeEnvelope(i + start, j, i + stop, j + 1, 3857)
        else ST_MakeEnvelope(i, j + start, i + 1, j + stop, 3857)
      end, ${blockSize}, ${blockSize}), ${FIELD_ROTATION_RADIANS}) as geom
    from ${cells}, generate_series(0, ${STRIPS_PER_BLOCK - 1}) as strip,
      lateral (select ${getEdge('strip')} as start, ${getEdge('strip + 1')} as stop) as edges`;
}

/** A tree in every grid cell of a forest, and in some cells of gardens and parks. */
export function selectTrees(zoom: number, spacingPoints: number, colors: string[]) {
  const cellSize = Math.round(spacingPoints * getUnitsPerPoint(zoom));
  const visibleBox = `ST_Intersection(ST_Envelope(geom), ${getTileBox(zoom)})`;
  const gardenDensity = zoom >= 15 ? 0.1 : 0;
  return `
    with wooded_areas as materialized (
      select geom, case when class in ('forest', 'scrub', 'orchard') then 1 else ${gardenDensity} end as density
      from osm_areas where geom && !bbox!
        and class in ('forest', 'scrub', 'orchard', 'residential', 'park', 'cemetery')
    )
    select tree as geom, 0.75 + 0.6 * ${hashToFraction('i', 'j', '1')} as size,
      ${pickColor(colors, hashToFraction('i', 'j', '2'))} as color
    from wooded_areas, lateral (
      select i, j from ${selectGridCells(visibleBox, cellSize)}
    ) as cells,
      ST_Point((i + ${hashToFraction('i', 'j', '3')}) * ${cellSize},
        (j + ${hashToFraction('i', 'j', '4')}) * ${cellSize}, 3857) as tree
    where ${hashToFraction('i', 'j', '5')} < density and ST_Intersects(geom, tree)
    order by j desc, i`;
}
