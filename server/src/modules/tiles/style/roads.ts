import type { Rule, StyleLayer, Symbolizer } from '../rendering/map-style.ts';
import type { Palette } from './palettes.ts';
import { selectLines } from './queries.ts';
import { getRoadColors, listVisibleRoads, ROAD_RANK, type RoadClass } from './road-classes.ts';
import { getAssetPath, interpolate, strokeDashedLine, strokeLine } from './symbolizers.ts';

const LINK_WIDTH_RATIO = 0.6;
const MIN_TRACK_ZOOM = 13;
const MIN_PATH_ZOOM = 15;
const MIN_BRIDGE_ZOOM = 14;
const MIN_ARROW_ZOOM = 17;
const BUTT_CAP = { 'stroke-linecap': 'butt' };

function selectRoads(zoom: number, condition: string, order = `${ROAD_RANK}`) {
  const lines = selectLines(
    'osm_roads',
    listVisibleRoads(zoom).map(({ name }) => name),
    zoom,
  );
  return `select class, is_link, is_tunnel, geom from ${lines}
    where ${condition} order by not is_link, ${order}`;
}

/** One rule for each visible class, and a narrower one for its links. */
function buildRoadRules(zoom: number, draw: (road: RoadClass, width: number) => Symbolizer[]) {
  return listVisibleRoads(zoom).flatMap((road): Rule[] => {
    const width = interpolate(zoom, road.widths);
    const filter = `[class] = '${road.name}'`;
    return [
      { filter: `${filter} and [is_link]`, symbolizers: draw(road, width * LINK_WIDTH_RATIO) },
      { filter, symbolizers: draw(road, width) },
    ];
  });
}

function getCasedWidth(width: number, zoom: number) {
  return width + interpolate(zoom, { 8: 0.5, 14: 1, 18: 1.8 });
}

function buildUnpavedLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_TRACK_ZOOM) return [];
  const lines = selectLines(
    'osm_roads',
    zoom >= MIN_PATH_ZOOM ? ['track', 'path'] : ['track'],
    zoom,
  );
  const trackWidth = interpolate(zoom, { 13: 0.6, 15: 1.1, 19: 2.6 });
  const pathWidth = interpolate(zoom, { 15: 0.5, 19: 1.4 });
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
  const casings: StyleLayer = {
    source: { query: selectRoads(zoom, 'true') },
    rules: buildRoadRules(zoom, (road, width) => [
      strokeLine(getRoadColors(palette, road).casing, getCasedWidth(width, zoom)),
    ]),
  };
  const fills: StyleLayer = {
    source: { query: selectRoads(zoom, 'not is_tunnel') },
    rules: buildRoadRules(zoom, (road, width) => [
      strokeLine(getRoadColors(palette, road).fill, width),
    ]),
  };
  return [...buildUnpavedLayers(palette, zoom), casings, fills];
}

export function buildBridgeLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_BRIDGE_ZOOM) return [];
  return [
    {
      source: { query: selectRoads(zoom, 'is_bridge', `layer, ${ROAD_RANK}`) },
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
      source: { query: selectRoads(zoom, `is_one_way and not is_tunnel and class <> 'service'`) },
      rules: [{ symbolizers: [{ type: 'Markers', attributes }] }],
    },
  ];
}

/** Thin, translucent lines that show the roads under trees and leave the imagery visible. */
export function buildImageryRoadLayers(zoom: number): StyleLayer[] {
  if (listVisibleRoads(zoom).length === 0) return [];
  const rules = buildRoadRules(zoom, (road, width) => {
    const color = road.color === 'minor' ? '#ffffff70' : '#ffd980b0';
    return [strokeLine(color, Math.min(width, Math.sqrt(width) * 0.8), BUTT_CAP)];
  });
  return [{ source: { query: selectRoads(zoom, `not is_tunnel and class <> 'service'`) }, rules }];
}
