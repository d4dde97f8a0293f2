import { getUnitsPerPoint } from '../../../server/src/modules/tiles/coordinates.ts';
import type {
  MapStyle,
  StyleLayer,
  Symbolizer,
} from '../../../server/src/modules/tiles/rendering/map-style.ts';
import { fillPolygon, strokeLine } from '../../../server/src/modules/tiles/style/symbolizers.ts';
import {
  getTileBox,
  hashToFraction,
  pickColor,
  selectFieldStrips,
  selectTrees,
} from './aerial-queries.ts';

/** Units of EPSG:3857 in one metre, at the latitude of Poland. */
const UNITS_PER_METER = 1.6;
const FIELD_COLORS = ['#6f7f4c', '#7d8a55', '#5d7344', '#9a966a', '#aaa078', '#8a7f62', '#687a4e'];
const TREE_COLORS = ['#2f4a2c', '#3a5733', '#45623a', '#2a4229', '#516c3f'];
const ROOF_COLORS = ['#a65a42', '#8f4a39', '#6d6f72', '#9a9b98', '#55504f', '#b9714f', '#c2c1bb'];
const SHADOW_COLOR = '#121c14';
const WATER_COLOR = '#2f4a4f';

function buildLayer(query: string, ...symbolizers: Symbolizer[]): StyleLayer {
  return { source: { query }, rules: [{ symbolizers }] };
}

function drawCircle(fill: string, diameter: number, opacity: number, offset: number): Symbolizer {
  const width = `[size] * ${diameter.toFixed(2)}`;
  const transform = `translate(${offset.toFixed(2)}, ${offset.toFixed(2)})`;
  const placement = { 'allow-overlap': true, 'ignore-placement': true };
  const attributes = { fill, width, height: width, opacity, transform, 'stroke-width': 0 };
  return { type: 'Markers', attributes: { ...attributes, ...placement } };
}

function buildGroundLayers(zoom: number, meter: number) {
  const areas = `select geom, case
      when class in ('forest', 'scrub') then '#263c26'
      when class = 'water' then '${WATER_COLOR}'
      when class = 'sand' then '#c4b893'
      when class in ('industrial', 'commercial', 'parking') then '#8d8c84'
      else '#627648' end as color
    from osm_areas where geom && !bbox! and class <> 'farmland' order by area desc`;
  const waterways = `select geom, (case class when 'river' then 10 else 2.5 end * ${meter})::float as width
    from osm_waterways where geom && !bbox! and not is_tunnel`;
  const yards = `select ST_Buffer(geom, 8) as geom from osm_buildings where geom && !bbox! and ${zoom >= 14}`;
  return [
    buildLayer(
      selectFieldStrips(zoom, FIELD_COLORS),
      fillPolygon('[color]'),
      strokeLine('#4f613d', meter, { 'stroke-opacity': 0.5 }),
    ),
    buildLayer(areas, fillPolygon('[color]')),
    buildLayer(waterways, strokeLine(WATER_COLOR, 1, { 'stroke-width': '[width]' })),
    buildLayer(yards, fillPolygon('#a09c88', { 'fill-opacity': 0.4 })),
  ];
}

function buildRoadLayers(meter: number) {
  const roads = `select geom, case class when 'track' then '#a89f80' else '#84868a' end as color,
      (case when class in ('track', 'service') then 3 when ref is null then 5 else 7 end * ${meter})::float as width
    from osm_roads where geom && !bbox! and class <> 'path' and not is_tunnel order by width`;
  const numberedRoads = 'select geom from osm_roads where geom && !bbox! and ref is not null';
  const railways = 'select geom from osm_railways where geom && !bbox!';
  return [
    buildLayer(railways, strokeLine('#6b6157', 4 * meter)),
    buildLayer(roads, strokeLine('#9d9a82', 1, { 'stroke-width': '[width] * 1.35' })),
    buildLayer(roads, strokeLine('[color]', 1, { 'stroke-width': '[width]' })),
    buildLayer(numberedRoads, strokeLine('#d9dadb', 0.2 * meter)),
  ];
}

/** The sun stands in the north-west of the picture, and lights one slope of each roof. */
function buildBuildingLayers(zoom: number, meter: number) {
  if (zoom < 13) return [];
  const roofColor = pickColor(ROOF_COLORS, hashToFraction('ST_XMin(geom)', 'ST_YMin(geom)'));
  const roofs = `select geom, ${roofColor} as color from osm_buildings where geom && !bbox!`;
  const shadows = `select ST_ConvexHull(ST_Collect(geom, ST_Translate(geom, 4, -4))) as geom
    from osm_buildings where geom && !bbox! and ST_NPoints(geom) < 10`;
  const shadedSlopes = `select ST_Intersection(ST_MakeValid(geom), ST_Translate(box, shift_x, shift_y)) as geom
    from osm_buildings, ST_OrientedEnvelope(geom) as box, ST_ExteriorRing(box) as ring,
      lateral (
        select (ST_X(ST_EndPoint(side.geom)) - ST_X(ST_StartPoint(side.geom))) / 2 as shift_x,
          (ST_Y(ST_EndPoint(side.geom)) - ST_Y(ST_StartPoint(side.geom))) / 2 as shift_y
        from ST_DumpSegments(ring) as side
        order by round(ST_Length(side.geom)), ST_Y(ST_EndPoint(side.geom)) - ST_Y(ST_StartPoint(side.geom))
        limit 1
      ) as shift
    where geom && ${getTileBox(zoom)} and ${zoom >= 16}`;
  return [
    buildLayer(shadows, fillPolygon(SHADOW_COLOR, { 'fill-opacity': 0.55 })),
    buildLayer(roofs, fillPolygon('[color]'), strokeLine('#00000040', 0.3 * meter)),
    buildLayer(shadedSlopes, fillPolygon('#000000', { 'fill-opacity': 0.22 })),
  ];
}

/** Draws the imported map data so that it resembles an aerial photograph. */
export function buildAerialStyle(zoom: number, grainFilePath: string): MapStyle {
  const meter = UNITS_PER_METER / getUnitsPerPoint(zoom);
  const crown = Math.max(5, 7 * meter);
  const grain: Symbolizer = {
    type: 'PolygonPattern',
    attributes: { file: grainFilePath, alignment: 'global' },
  };
  return {
    backgroundColor: FIELD_COLORS[0],
    layers: [
      ...buildGroundLayers(zoom, meter),
      buildLayer(
        selectTrees(zoom, crown / 1.25, TREE_COLORS),
        drawCircle(SHADOW_COLOR, crown, 0.5, crown / 5),
        drawCircle('[color]', crown, 1, 0),
        drawCircle('#8fa866', crown / 2, 0.16, -crown / 8),
      ),
      ...buildRoadLayers(meter),
      ...buildBuildingLayers(zoom, meter),
      buildLayer('select !bbox! as geom', grain),
    ],
  };
}
