import { tileLayer, type Map as LeafletMap, type TileErrorEvent } from 'leaflet';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_ZOOM } from '@/models/mapCamera';
import { getTilePath } from '@/models/tileGrid';
import type { MapTileLayer } from '@/services/device/mapView';

import { findStoredTile } from './browserTileStore';

const RETRY_DELAYS_MS = [1000, 2000, 5000, 15_000, 60_000];

const retryCounts = new WeakMap<HTMLImageElement, number>();

interface LeafletTileLayerProps {
  map: LeafletMap;
  layer: MapTileLayer;
  zIndex: number;
}

async function showStoredTile(tile: HTMLImageElement, response: Response): Promise<void> {
  const objectUrl = URL.createObjectURL(await response.blob());
  tile.addEventListener('load', () => URL.revokeObjectURL(objectUrl), { once: true });
  tile.src = objectUrl;
}

/** Leaflet requests a tile once, so a busy or restarting server would leave a gap in the map. */
function scheduleRetry(tile: HTMLImageElement): void {
  const retryCount = retryCounts.get(tile) ?? 0;
  const delayMs = RETRY_DELAYS_MS[retryCount];
  if (delayMs === undefined) return;
  retryCounts.set(tile, retryCount + 1);
  const url = tile.src;
  setTimeout(() => {
    if (tile.isConnected) tile.src = url;
  }, delayMs);
}

async function recoverTile(layerName: string, { tile, coords }: TileErrorEvent): Promise<void> {
  if (tile.src.startsWith('blob:')) return;
  const storedTile = await findStoredTile(getTilePath(layerName, coords));
  if (storedTile) await showStoredTile(tile, storedTile);
  else scheduleRetry(tile);
}

export function LeafletTileLayer({ map, layer, zIndex }: LeafletTileLayerProps) {
  const { name, urlTemplate, isOpaque } = layer;
  const isOnline = useIsOnline();

  // `isOnline` is a dependency so that the tiles that failed offline load again.
  useEffect(() => {
    const leafletLayer = tileLayer(urlTemplate, {
      maxZoom: MAX_ZOOM,
      zIndex,
      className: isOpaque ? 'map-opaque-layer' : '',
      updateWhenIdle: false,
    })
      .on('tileerror', (event) => void recoverTile(name, event))
      .addTo(map);
    return () => void leafletLayer.remove();
  }, [map, name, urlTemplate, isOpaque, zIndex, isOnline]);

  return null;
}
