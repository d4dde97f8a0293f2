import type { ApiSchema } from '@/models/api';
import { getTileBoundingBox, type Tile } from '@/models/tileGrid';

import { publicHttpClient } from './httpClient';

export type MapFeature = ApiSchema<'MapFeature'>;
export type MapFeatureKind = MapFeature['kind'];

/** Features are requested by the cells of a fixed grid, so no request is centred on the user. */
export const FEATURE_CELL_ZOOMS: Record<MapFeatureKind, number> = { hydrant: 13, kmPost: 10 };

/** The key of the pins in the `TileStore`: one cell that covers the world. */
export const BRIGADE_PINS_PATH = 'brigades/0/0/0';
const PINS_TIMEOUT_MS = 60_000;

export async function fetchMapFeatures(kind: MapFeatureKind, cell: Tile): Promise<MapFeature[]> {
  const params = { kind, bbox: getTileBoundingBox(cell).join() };
  const { data } = await publicHttpClient.get<{ items: MapFeature[] }>('/map-features', { params });
  return data.items;
}

export async function fetchBrigadePins() {
  const { data } = await publicHttpClient.get<ApiSchema<'BrigadePins'>>('/brigade-pins', {
    timeout: PINS_TIMEOUT_MS,
  });
  return data;
}

export async function fetchIsOrthophotoAvailable(): Promise<boolean> {
  const { data } = await publicHttpClient.get<{ isAvailable: boolean }>('/tiles/orthophoto/status');
  return data.isAvailable;
}
