import type { MapRegion } from '@/models/mapCamera';
import type { MapParamList } from '@/navigation/MapStack';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Returns `#map=<zoom>/<lat>/<lng>`, the notation of openstreetmap.org. */
export function formatMapFragment({ zoom, lat, lng }: MapRegion): string {
  const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return `#map=${[Number(zoom.toFixed(2)), ...coordinates].join('/')}`;
}

/** Returns undefined for any other fragment. The map screen validates the values. */
export function parseMapFragment(fragment: string): MapParamList['Map'] {
  const [, zoom, lat, lng] = /^#map=([^/]+)\/([^/]+)\/([^/]+)$/.exec(fragment) ?? [];
  return lat && lng ? { zoom, lat, lng } : undefined;
}
