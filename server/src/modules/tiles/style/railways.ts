import type { StyleLayer } from '../rendering/map-style.ts';
import type { Palette } from './palettes.ts';
import { selectLines } from './queries.ts';
import { interpolateStops, strokeDashedLine, strokeLine } from './symbolizers.ts';

const MIN_ZOOM = 9;
/** From this zoom, sidings and trams appear and main lines are dashed. */
const MIN_DETAIL_ZOOM = 14;

export function buildRailwayLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_ZOOM) return [];
  const isDetailed = zoom >= MIN_DETAIL_ZOOM;
  const lines = selectLines(
    'osm_railways',
    isDetailed ? ['main', 'siding', 'tram'] : ['main'],
    zoom,
  );
  const width = interpolateStops(zoom, { 9: 0.5, 13: 1, 14: 2, 19: 5 });
  const mainLine = [strokeLine(palette.railway, width)];
  if (isDetailed) {
    mainLine.push(strokeDashedLine(palette.land, width * 0.55, [width * 3, width * 3]));
  }
  const minorLine = strokeLine(palette.railway, interpolateStops(zoom, { 14: 0.4, 19: 1.4 }));
  return [
    {
      source: { query: `select class, geom from ${lines} where not is_tunnel order by class desc` },
      rules: [{ filter: `[class] = 'main'`, symbolizers: mainLine }, { symbolizers: [minorLine] }],
    },
  ];
}
