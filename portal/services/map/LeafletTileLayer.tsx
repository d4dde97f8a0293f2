import { tileLayer, type Map as LeafletMap, type TileErrorEvent } from 'leaflet';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_ZOOM } from '@/models/mapCamera';
import { getTilePath } from '@/models/tileGrid';
import type { MapTileLayer } from '@/services/device/mapView';

import { findStoredTile } from './browserTileStore';

interface LeafletTileLayerProps {
  map: LeafletMap;
  layer: MapTileLayer;
  zIndex: number;
}

async function showStoredTile(layerName: string, { tile, coords }: TileErrorEvent): Promise<void> {
  if (tile.src.startsWith('blob:')) return;
  const response = await findStoredTile(getTilePath(layerName, coords));
  if (!response) return;
  const objectUrl = URL.createObjectURL(await response.blob());
  tile.addEventListener('load', () => URL.revokeObjectURL(objectUrl), { once: true });
  tile.src = objectUrl;
}

export function LeafletTileLayer({ map, layer, zIndex }: LeafletTileLayerProps) {
  const { name, urlTemplate } = layer;
  const isOnline = useIsOnline();

  // `isOnline` is a dependency so that the tiles that failed offline load again.
  useEffect(() => {
    const leafletLayer = tileLayer(urlTemplate, {
      maxZoom: MAX_ZOOM,
      zIndex,
      updateWhenIdle: false,
    })
      .on('tileerror', (event) => void showStoredTile(name, event))
      .addTo(map);
    return () => void leafletLayer.remove();
  }, [map, name, urlTemplate, zIndex, isOnline]);

  return null;
}
