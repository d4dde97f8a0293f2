import type { Position } from '../../lib/schemas.ts';

const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The width and height of the world in units of EPSG:3857. */
export const WORLD_SIZE = 2 * Math.PI * EARTH_RADIUS_METERS;

/** In EPSG:3857. */
export interface Point {
  x: number;
  y: number;
}

export function projectPosition(lat: number, lng: number): Point {
  return {
    x: EARTH_RADIUS_METERS * lng * RADIANS_PER_DEGREE,
    y: EARTH_RADIUS_METERS * Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: Point): Position {
  return {
    lat: Math.atan(Math.sinh(y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
    lng: x / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
  };
}
