import { fileURLToPath } from 'node:url';
import type { Symbolizer } from '../rendering/map-style.ts';

type Attributes = Symbolizer['attributes'];

export const FONTS = {
  medium: 'Inter Medium',
  semiBold: 'Inter SemiBold',
  italic: 'Inter Medium Italic',
};

/** Values by zoom. */
export type ZoomStops = Record<number, number>;

/** Interpolates exponentially between the stops, and holds the first and the last value. */
export function interpolateStops(zoom: number, stops: ZoomStops) {
  const entries = Object.entries(stops).map(([key, value]) => ({ zoom: Number(key), value }));
  const lower = entries.findLast((stop) => stop.zoom <= zoom);
  const upper = entries.find((stop) => stop.zoom > zoom);
  if (!lower || !upper) return (lower ?? upper)?.value ?? 0;
  const fraction = (zoom - lower.zoom) / (upper.zoom - lower.zoom);
  return Number((lower.value * (upper.value / lower.value) ** fraction).toFixed(2));
}

export function getAssetPath(fileName: string) {
  return fileURLToPath(new URL(`../../../../assets/map/${fileName}`, import.meta.url));
}

export function fillPolygon(color: string, attributes?: Attributes): Symbolizer {
  return { type: 'Polygon', attributes: { fill: color, gamma: 0.6, clip: true, ...attributes } };
}

export function strokeLine(color: string, width: number, attributes?: Attributes): Symbolizer {
  return {
    type: 'Line',
    attributes: {
      stroke: color,
      'stroke-width': width,
      'stroke-linejoin': 'round',
      'stroke-linecap': 'round',
      ...attributes,
    },
  };
}

export function strokeDashedLine(color: string, width: number, dashLengths: number[]) {
  return strokeLine(color, width, {
    'stroke-dasharray': dashLengths.join(','),
    'stroke-linecap': 'butt',
  });
}

export function printName(color: string, haloColor: string, attributes: Attributes): Symbolizer {
  return {
    type: 'Text',
    textColumn: 'name',
    attributes: {
      'face-name': FONTS.medium,
      fill: color,
      'halo-fill': haloColor,
      'halo-radius': 1.4,
      ...attributes,
    },
  };
}
