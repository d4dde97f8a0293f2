import { createHash } from 'node:crypto';
import { MAX_ZOOM } from '../coordinates.ts';
import type { MapStyle } from '../rendering/map-style.ts';
import { RENDERED_LAYERS, type RenderedLayer } from '../schemas.ts';
import { buildBoundaryLayers } from './boundaries.ts';
import { buildRoadLabelLayers, buildWaterLabelLayers } from './line-labels.ts';
import { buildLocalityLabelLayers } from './locality-labels.ts';
import {
  buildHouseNumberLayer,
  buildRoadNumberLayer,
  MIN_HOUSE_NUMBER_ZOOM,
  MIN_ROAD_NUMBER_ZOOM,
} from './overlays.ts';
import {
  darkPalette,
  imageryLabelPalette,
  invisibleLabelPalette,
  type LabelPalette,
  lightPalette,
  type Palette,
} from './palettes.ts';
import { buildRailwayLayers } from './railways.ts';
import {
  buildBridgeLayers,
  buildImageryRoadLayers,
  buildOneWayLayers,
  buildRoadLayers,
} from './roads.ts';
import { buildBuildingLayers, buildLandLayers, buildWaterLayers } from './terrain.ts';

/** Where labels collide, the earlier layer wins. */
function buildLabelLayers(palette: LabelPalette, zoom: number) {
  return [
    ...buildLocalityLabelLayers(palette, zoom),
    ...buildRoadLabelLayers(palette, zoom),
    ...buildWaterLabelLayers(palette, zoom),
  ];
}

function buildBaseStyle(palette: Palette, zoom: number): MapStyle {
  return {
    backgroundColor: palette.water,
    layers: [
      ...buildLandLayers(palette, zoom),
      ...buildWaterLayers(palette, zoom),
      ...buildBoundaryLayers(palette, zoom),
      ...buildBuildingLayers(palette, zoom),
      ...buildRoadLayers(palette, zoom),
      ...buildRailwayLayers(palette, zoom),
      ...buildBridgeLayers(palette, zoom),
      ...buildLabelLayers(palette.labels, zoom),
      ...buildOneWayLayers(palette, zoom),
    ],
  };
}

function buildHouseNumberStyle(palette: LabelPalette, zoom: number): MapStyle {
  if (zoom < MIN_HOUSE_NUMBER_ZOOM) return { layers: [] };
  return {
    layers: [
      ...buildLabelLayers(invisibleLabelPalette, zoom),
      buildHouseNumberLayer(palette, zoom),
    ],
  };
}

function buildRoadNumberStyle(zoom: number): MapStyle {
  if (zoom < MIN_ROAD_NUMBER_ZOOM) return { layers: [] };
  return { layers: [...buildLabelLayers(invisibleLabelPalette, zoom), buildRoadNumberLayer(zoom)] };
}

const STYLE_BUILDERS: Record<RenderedLayer, (zoom: number) => MapStyle> = {
  'base-light': (zoom) => buildBaseStyle(lightPalette, zoom),
  'base-dark': (zoom) => buildBaseStyle(darkPalette, zoom),
  'house-numbers': (zoom) => buildHouseNumberStyle(lightPalette.labels, zoom),
  'house-numbers-dark': (zoom) => buildHouseNumberStyle(darkPalette.labels, zoom),
  'road-numbers': buildRoadNumberStyle,
  labels: (zoom) => ({
    layers: [...buildImageryRoadLayers(zoom), ...buildLabelLayers(imageryLabelPalette, zoom)],
  }),
};

/** A style without layers draws nothing. */
export function buildMapStyle(layer: RenderedLayer, zoom: number) {
  return STYLE_BUILDERS[layer](zoom);
}

/** A hash of every style. It omits file paths, which differ between installations. */
export function computeStyleVersion() {
  const styles = RENDERED_LAYERS.map((layer) =>
    Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => buildMapStyle(layer, zoom)),
  );
  const json = JSON.stringify(styles, (key, value) => (key === 'file' ? undefined : value));
  return createHash('sha256').update(json).digest('hex').slice(0, 8);
}
