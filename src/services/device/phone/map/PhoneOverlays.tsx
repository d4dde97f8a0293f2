import { PixelRatio, Platform } from 'react-native';
import { Polyline, UrlTile } from 'react-native-maps';

import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_ZOOM } from '@/models/mapCamera';
import type { MapViewProps } from '@/services/device/mapView';

import { toLatLng } from './nativeCamera';
import { getLayerDirectoryPath } from './phoneTileStore';

const TILE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

/** Android measures dashes in pixels, iOS in points. */
function getDashPattern(width: number): number[] {
  const unit = width * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return [unit / 2, unit * 2];
}

/**
 * MapKit ignores `zIndex` and stacks overlays in mount order. The key of an overlay therefore
 * names every tile layer below it, so that it mounts again when one of those changes.
 */
export function PhoneOverlays({
  tileLayers,
  polylines,
}: Pick<MapViewProps, 'tileLayers' | 'polylines'>) {
  const isOnline = useIsOnline();
  const layerNames = tileLayers.map(({ name }) => name);

  return (
    <>
      {tileLayers.map((layer, index) => (
        <UrlTile
          key={layerNames.slice(0, index + 1).join()}
          urlTemplate={layer.urlTemplate}
          tileSize={layer.tileSizePixels}
          maximumNativeZ={MAX_ZOOM}
          zIndex={index}
          shouldReplaceMapContent={index === 0}
          offlineMode={!isOnline}
          {...(layer.isStored && {
            tileCachePath: getLayerDirectoryPath(layer.name),
            tileCacheMaxAge: TILE_MAX_AGE_SECONDS,
          })}
        />
      ))}
      {polylines.map((polyline, index) => (
        <Polyline
          key={[...layerNames, polyline.id].join()}
          coordinates={polyline.points.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineCap="round"
          lineJoin="round"
          lineDashPattern={polyline.isDashed ? getDashPattern(polyline.width) : undefined}
          zIndex={tileLayers.length + index}
        />
      ))}
    </>
  );
}
