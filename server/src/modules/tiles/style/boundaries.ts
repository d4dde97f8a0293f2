import { ADMIN_LEVELS } from '../../geodata/classes.ts';
import type { StyleLayer } from '../rendering/map-style.ts';
import type { Palette } from './palettes.ts';
import { getTolerance } from './queries.ts';
import { interpolateStops, strokeLine, type ZoomStops } from './symbolizers.ts';

/** Above this zoom the built-in borders are visibly inexact, and imported ones replace them. */
const MAX_OUTLINE_ZOOM = 9;
const COUNTRY_WIDTHS = { 4: 0.7, 7: 1.2, 14: 2.4 };

const BOUNDARIES: { level: number; minZoom: number; widths: ZoomStops }[] = [
  { level: ADMIN_LEVELS.gmina, minZoom: 12, widths: { 12: 0.6, 16: 1 } },
  { level: ADMIN_LEVELS.county, minZoom: 10, widths: { 10: 0.7, 16: 1.4 } },
  { level: ADMIN_LEVELS.voivodeship, minZoom: 6, widths: { 6: 0.7, 10: 1.3, 16: 2 } },
  { level: ADMIN_LEVELS.country, minZoom: MAX_OUTLINE_ZOOM + 1, widths: COUNTRY_WIDTHS },
];

export function buildBoundaryLayers(palette: Palette, zoom: number): StyleLayer[] {
  const layers: StyleLayer[] = [];
  const boundaries = BOUNDARIES.filter(({ minZoom }) => zoom >= minZoom);
  if (boundaries.length > 0) {
    layers.push({
      source: {
        query: `select admin_level, ST_Simplify(geom, ${getTolerance(zoom)}, true) as geom from boundary_lines
          where geom && !bbox! and admin_level in (${boundaries.map(({ level }) => level).join()})
          order by admin_level desc`,
      },
      rules: boundaries.map(({ level, widths }) => {
        const color = level === ADMIN_LEVELS.country ? palette.countryBorder : palette.regionBorder;
        const symbolizers = [strokeLine(color, interpolateStops(zoom, widths))];
        return { filter: `[admin_level] = ${level}`, symbolizers };
      }),
    });
  }
  if (zoom <= MAX_OUTLINE_ZOOM) {
    const symbolizers = [strokeLine(palette.countryBorder, interpolateStops(zoom, COUNTRY_WIDTHS))];
    layers.push({ source: { outline: 'borders' }, rules: [{ symbolizers }] });
  }
  return layers;
}
