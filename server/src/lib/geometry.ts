import { sql } from 'drizzle-orm';
import type { Position } from './schemas.ts';

const METERS_PER_DEGREE = 111_200;

const getLongitudeScale = ({ lat }: Position) => Math.cos((lat * Math.PI) / 180);

/** An equirectangular approximation, accurate to 1% within a few hundred kilometres. */
export function getDistanceMeters(from: Position, to: Position) {
  const lngDelta = (to.lng - from.lng) * getLongitudeScale(from);
  return Math.hypot(to.lat - from.lat, lngDelta) * METERS_PER_DEGREE;
}

/** The same approximation, from `from` to the `lat` and `lng` columns in scope. */
export function buildDistanceMeters(from: Position) {
  return sql`(${METERS_PER_DEGREE}::float8 * sqrt((lat - ${from.lat}::float8) ^ 2
    + ((lng - ${from.lng}::float8) * ${getLongitudeScale(from)}::float8) ^ 2))`;
}

export function buildPoint({ lat, lng }: Position) {
  return sql`ST_SetSRID(ST_MakePoint(${lng}::float8, ${lat}::float8), 4326)`;
}

export function buildBoxAround(center: Position, radiusMeters: number) {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(center);
  return sql`ST_Expand(${buildPoint(center)}, ${lngRadius}::float8, ${latRadius}::float8)`;
}
