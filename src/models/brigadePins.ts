import Supercluster from 'supercluster';

import type { ApiSchema } from './api';
import type { Coordinates } from './geo';
import { MIN_ZOOM, type MapRegion } from './mapCamera';
import { filterByWordPrefixes } from './textSearch';

export type BrigadePin = ApiSchema<'BrigadeSummary'>;

export interface BrigadeCluster extends Coordinates {
  clusterId: number;
  brigadeCount: number;
}

export type ClusterIndex = Supercluster<{ pin: BrigadePin }, object>;

/** Leaves a phone's screen with about 50 markers. */
const CLUSTER_RADIUS = 56;
const MAX_CLUSTER_ZOOM = 11;

/** The server sends one array per field, which compresses better than rows. */
export function toBrigadePins(columns: ApiSchema<'BrigadePins'>): BrigadePin[] {
  return columns.ids.map((id, index) => ({
    id,
    name: columns.names[index] ?? '',
    kind: columns.kinds[index] ?? 'OSP',
    inRescueSystem: columns.inRescueSystem[index] ?? null,
    lat: columns.lats[index] ?? 0,
    lng: columns.lngs[index] ?? 0,
  }));
}

export function createClusterIndex(pins: BrigadePin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: 256,
    radius: CLUSTER_RADIUS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );
}

export function listClusters(
  index: ClusterIndex,
  { bbox, zoom }: MapRegion,
): (BrigadePin | BrigadeCluster)[] {
  return index.getClusters(bbox, zoom).map(({ properties, geometry }) => {
    if ('pin' in properties) return properties.pin;
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { clusterId: properties.cluster_id, brigadeCount: properties.point_count, lat, lng };
  });
}

/** The pins in whose name each word of `text` starts a word, ignoring case and diacritics. */
export function filterPinsByName(pins: BrigadePin[], text: string): BrigadePin[] {
  return filterByWordPrefixes(pins, text, ({ name }) => name);
}
