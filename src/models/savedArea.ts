import { EARTH_CIRCUMFERENCE_METERS, toRadians, type BoundingBox, type Coordinates } from './geo';
import { listTiles, type Tile } from './tileGrid';

export const SAVED_AREA_RADIUS_METERS = 10_000;

/** Each zoom has four times the tiles of the previous one, so the finest cover only the centre. */
const RADIUS_METERS_BY_ZOOM = new Map([
  ...[8, 9, 10, 11, 12, 13, 14].map((zoom) => [zoom, SAVED_AREA_RADIUS_METERS] as const),
  [15, 5000],
  [16, 2500],
]);

function getBoundingBox({ lat, lng }: Coordinates, radiusMeters: number): BoundingBox {
  const latDelta = (radiusMeters * 360) / EARTH_CIRCUMFERENCE_METERS;
  const lngDelta = latDelta / Math.cos(toRadians(lat));
  return [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
}

export function listAreaCells(center: Coordinates, z: number): Tile[] {
  return listTiles(getBoundingBox(center, SAVED_AREA_RADIUS_METERS), z);
}

/** From the coarsest zoom to the finest, so that a size limit costs detail and not extent. */
export function listAreaTiles(center: Coordinates): Tile[] {
  return [...RADIUS_METERS_BY_ZOOM].flatMap(([zoom, radiusMeters]) =>
    listTiles(getBoundingBox(center, radiusMeters), zoom),
  );
}
