export interface Coordinates {
  lat: number;
  lng: number;
}

export type BoundingBox = [minLng: number, minLat: number, maxLng: number, maxLat: number];

/** Web Mercator coordinates from 0 to 1; `x` grows eastwards and `y` southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const EARTH_CIRCUMFERENCE_METERS = 40_075_016.686;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toWorldPoint({ lat, lng }: Coordinates): WorldPoint {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI) };
}

export function toCoordinates({ x, y }: WorldPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** The equirectangular approximation, which is within 0.1% across Poland. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastDegrees = (to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2));
  return (Math.hypot(eastDegrees, to.lat - from.lat) * EARTH_CIRCUMFERENCE_METERS) / 360;
}

export function isInBoundingBox({ lat, lng }: Coordinates, bbox: BoundingBox): boolean {
  const [minLng, minLat, maxLng, maxLat] = bbox;
  return lng >= minLng && lng <= maxLng && lat >= minLat && lat <= maxLat;
}

/** Returns at most `limit` items, the nearest first. */
export function findNearest<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  limit: number,
): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, limit)
    .map(({ item }) => item);
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
