import type { Rule, StyleLayer, Symbolizer } from '../rendering/map-style.ts';
import type { Palette } from './palettes.ts';
import { getTolerance, selectLines } from './queries.ts';
import { getRoadColors, listVisibleRoads, ROAD_RANK, type RoadClass } from './road-classes.ts';
import { getAssetPath, interpolateStops, strokeDashedLine, strokeLine } from './symbolizers.ts';

const LINK_WIDTH_RATIO = 0.6;
const MIN_TRACK_ZOOM = 13;
const MIN_PATH_ZOOM = 15;
const MIN_BRIDGE_ZOOM = 14;
const MIN_ARROW_ZOOM = 17;
/** Round caps and joins take time, and are not visible on thin lines. */
const MIN_ROUND_CAP_ZOOM = 13;
const BUTT_CAP = { 'stroke-linecap': 'butt' };

export function selectVisibleRoads(zoom: number) {
  return selectLines(
    'osm_roads',
    listVisibleRoads(zoom).map(({ name }) => name),
    zoom,
  );
}

/** One feature for each class, which Mapnik draws much faster than thousands of short lines. */
function selectRoadsByClass(zoom: number, condition: string) {
  return `select class, is_link, ST_Collect(ST_Simplify(geom, ${getTolerance(zoom)}, true)) as geom
    from ${selectVisibleRoads(zoom)} where ${condition}
    group by class, is_link order by not is_link, ${ROAD_RANK}`;
}

/** One rule for each visible class, and a narrower one for its links. */
function buildRoadRules(zoom: number, draw: (road: RoadClass, width: number) => Symbolizer[]) {
  return listVisibleRoads(zoom).flatMap((road): Rule[] => {
    const width = interpolateStops(zoom, road.widths);
    const filter = `[class] = '${road.name}'`;
    return [
      { filter: `${filter} and [is_link]`, symbolizers: draw(road, width * LINK_WIDTH_RATIO) },
      { filter, symbolizers: draw(road, width) },
    ];
  });
}

function getCasedWidth(width: number, zoom: number) {
  return width + interpolateStops(zoom, { 8: 0.5, 13: 1.1, 18: 1.8 });
}

function buildUnpavedLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_TRACK_ZOOM) return [];
  const lines = selectLines(
    'osm_roads',
    zoom >= MIN_PATH_ZOOM ? ['track', 'path'] : ['track'],
    zoom,
  );
  const trackWidth = interpolateStops(zoom, { 13: 0.6, 15: 1.1, 19: 2.6 });
  const pathWidth = interpolateStops(zoom, { 15: 0.5, 19: 1.4 });
  const bridge = strokeLine(palette.minorRoad, trackWidth * 3, BUTT_CAP);
  const bridgeCasing = strokeLine(palette.bridgeCasing, trackWidth * 3 + 1, BUTT_CAP);
  const track = strokeDashedLine(palette.track, trackWidth, [trackWidth * 4, trackWidth * 2]);
  const path = strokeDashedLine(palette.path, pathWidth, [pathWidth * 2, pathWidth * 2]);
  return [
    {
      source: { query: `select class, is_bridge, geom from ${lines} where not is_tunnel` },
      rules: [
        { filter: `[class] = 'path'`, symbolizers: [path] },
        { filter: '[is_bridge]', symbolizers: [bridgeCasing, bridge, track] },
        { symbolizers: [track] },
      ],
    },
  ];
}

/** Roads at ground level, with tunnels faded. Below MIN_BRIDGE_ZOOM this includes bridges. */
export function buildRoadLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (listVisibleRoads(zoom).length === 0) return [];
  const lineEnds = zoom < MIN_ROUND_CAP_ZOOM ? { ...BUTT_CAP, 'stroke-linejoin': 'bevel' } : {};
  const casings: StyleLayer = {
    source: { query: selectRoadsByClass(zoom, 'true') },
    rules: buildRoadRules(zoom, (road, width) => [
      strokeLine(getRoadColors(palette, road).casing, getCasedWidth(width, zoom), lineEnds),
    ]),
  };
  const fills: StyleLayer = {
    source: { query: selectRoadsByClass(zoom, 'not is_tunnel') },
    rules: buildRoadRules(zoom, (road, width) => [
      strokeLine(getRoadColors(palette, road).fill, width, lineEnds),
    ]),
  };
  return [...buildUnpavedLayers(palette, zoom), casings, fills];
}

export function buildBridgeLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_BRIDGE_ZOOM) return [];
  return [
    {
      source: {
        query: `select class, is_link, geom from ${selectVisibleRoads(zoom)}
          where is_bridge order by layer, ${ROAD_RANK}`,
      },
      rules: buildRoadRules(zoom, (road, width) => [
        strokeLine(palette.bridgeCasing, getCasedWidth(width, zoom) + 0.4, BUTT_CAP),
        strokeLine(getRoadColors(palette, road).fill, width),
      ]),
    },
  ];
}

export function buildOneWayLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_ARROW_ZOOM) return [];
  const attributes = {
    file: getAssetPath('one-way-arrow.svg'),
    fill: palette.oneWayArrow,
    placement: 'line',
    spacing: 140,
    'avoid-edges': true,
  };
  return [
    {
      source: {
        query: `select geom from ${selectVisibleRoads(zoom)}
          where is_one_way and not is_tunnel and class <> 'service'`,
      },
      rules: [{ symbolizers: [{ type: 'Markers', attributes }] }],
    },
  ];
}

/** Thin, translucent lines that show the roads under trees and leave the imagery visible. */
export function buildImageryRoadLayers(zoom: number): StyleLayer[] {
  if (listVisibleRoads(zoom).length === 0) return [];
  const rules = buildRoadRules(zoom, (road, width) => {
    const color = ['minor', 'tertiary'].includes(road.color) ? '#ffffff70' : '#ffd980b0';
    return [strokeLine(color, Math.min(width, Math.sqrt(width) * 0.8), BUTT_CAP)];
  });
  return [
    { source: { query: selectRoadsByClass(zoom, `not is_tunnel and class <> 'service'`) }, rules },
  ];
}
