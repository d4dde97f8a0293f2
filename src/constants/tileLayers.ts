import type { MapTileLayer } from '@/services/device/mapView';
import type { MapLayer } from '@/services/local/settingsStore';

import { resolveApiUrl } from './config';
import type { ColorScheme } from './theme';

export type MapLayerSelection = Partial<Record<MapLayer, boolean>>;

/** The lowest zoom at which each layer has content. */
export const LAYER_MIN_ZOOMS: Record<MapLayer, number> = {
  hydrants: 14,
  houseNumbers: 16.5,
  roadNumbers: 6.5,
  kmPosts: 12,
  orthophoto: 0,
};

/** The color of land on the base map, shown until its tiles arrive. */
export const LAND_COLORS: Record<ColorScheme, string> = { light: '#F6F4EF', dark: '#1B2028' };

function defineLayer(name: string): MapTileLayer {
  const urlTemplate = resolveApiUrl(`/tiles/${name}/{z}/{x}/{y}`);
  // The operator of the orthophoto forbids keeping copies of it.
  if (name === 'orthophoto')
    return { name, urlTemplate, tileSizePixels: 256, isOpaque: true, isStored: false };
  return {
    name,
    urlTemplate,
    tileSizePixels: 512,
    isOpaque: name.startsWith('base-'),
    isStored: true,
  };
}

export function listTileLayers(
  layers: MapLayerSelection,
  scheme: ColorScheme,
  zoom: number,
): MapTileLayer[] {
  const isShown = (layer: MapLayer) => layers[layer] && zoom >= LAYER_MIN_ZOOMS[layer];
  const hasDarkBackground = scheme === 'dark' || layers.orthophoto;

  // The base map stays under the orthophoto, which is transparent outside its coverage.
  const names = [`base-${scheme}`];
  if (isShown('orthophoto')) names.push('orthophoto', 'labels');
  if (isShown('roadNumbers')) names.push('road-numbers');
  if (isShown('houseNumbers')) {
    names.push(hasDarkBackground ? 'house-numbers-dark' : 'house-numbers');
  }
  return names.map(defineLayer);
}
