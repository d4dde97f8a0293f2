import type { Camera, LatLng, Region } from 'react-native-maps';

import { EARTH_CIRCUMFERENCE_METERS, toRadians, type Coordinates } from '@/models/geo';
import { getRotatedSize, getWorldSize, type MapCamera, type MapSize } from '@/models/mapCamera';

const MAPKIT_VERTICAL_FIELD_OF_VIEW_DEGREES = 30;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Android reads `zoom`. MapKit has no zoom and reads `altitude`. */
export function toNativeCamera(camera: MapCamera, size: MapSize): Camera {
  const metersPerPoint =
    (EARTH_CIRCUMFERENCE_METERS * Math.cos(toRadians(camera.lat))) / getWorldSize(camera.zoom);
  const halfAngle = toRadians(MAPKIT_VERTICAL_FIELD_OF_VIEW_DEGREES / 2);
  return {
    center: toLatLng(camera),
    heading: camera.headingDegrees,
    pitch: 0,
    zoom: camera.zoom,
    altitude: (metersPerPoint * size.height) / 2 / Math.tan(halfAngle),
  };
}

/** A native region is the north-up bounding box of the view, also when the map is rotated. */
export function fromNativeRegion(region: Region, size: MapSize, headingDegrees: number): MapCamera {
  const worldSize = (getRotatedSize(size, headingDegrees).width * 360) / region.longitudeDelta;
  return {
    lat: region.latitude,
    lng: region.longitude,
    // Rounding keeps 13.9999 from hiding a layer that starts at 14.
    zoom: Math.round(Math.log2(worldSize / getWorldSize(0)) * 100) / 100,
    headingDegrees,
  };
}
