import { MAX_ZOOM, MIN_ZOOM, type MapTarget } from '@/models/mapCamera';
import type { MapParamList } from '@/navigation/MapStack';

import { DETAIL_ZOOM } from './mapLayout';

const MAX_MERCATOR_LAT = 85;

/** Returns null unless the route's params, which may come from a typed link, are a position. */
export function parseLinkedTarget(params: MapParamList['Map']): MapTarget | null {
  const lat = Number.parseFloat(params?.lat ?? '');
  const lng = Number.parseFloat(params?.lng ?? '');
  const linkedZoom = Number.parseFloat(params?.zoom ?? '');
  const zoom = linkedZoom >= MIN_ZOOM && linkedZoom <= MAX_ZOOM ? linkedZoom : DETAIL_ZOOM;
  const isValid = Math.abs(lat) <= MAX_MERCATOR_LAT && Math.abs(lng) <= 180;
  return isValid ? { lat, lng, zoom } : null;
}
