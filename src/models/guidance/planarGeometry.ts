import { EARTH_CIRCUMFERENCE_METERS, toRadians, type Coordinates } from '@/models/geo';

// These functions treat the ground as flat, which holds over the length of a road segment.

const METERS_PER_DEGREE = EARTH_CIRCUMFERENCE_METERS / 360;

function getVectorMeters(from: Coordinates, to: Coordinates) {
  return {
    east: (to.lng - from.lng) * Math.cos(toRadians(from.lat)) * METERS_PER_DEGREE,
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

/** Clockwise from north, from 0 to 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const { east, north } = getVectorMeters(from, to);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** From 0 to 180. */
export function getAngleBetween(firstDegrees: number, secondDegrees: number): number {
  const difference = Math.abs(firstDegrees - secondDegrees) % 360;
  return Math.min(difference, 360 - difference);
}

export function movePoint(from: Coordinates, bearingDegrees: number, distanceMeters: number) {
  const distanceDegrees = distanceMeters / METERS_PER_DEGREE;
  const bearing = toRadians(bearingDegrees);
  return {
    lat: from.lat + distanceDegrees * Math.cos(bearing),
    lng: from.lng + (distanceDegrees * Math.sin(bearing)) / Math.cos(toRadians(from.lat)),
  };
}

export function interpolatePoint(from: Coordinates, to: Coordinates, fraction: number) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** The fraction of the way from `start` to `end` at which that segment is nearest to `point`. */
export function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates) {
  const segment = getVectorMeters(start, end);
  const toPoint = getVectorMeters(start, point);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  if (squaredLength === 0) return 0;
  const fraction = (toPoint.east * segment.east + toPoint.north * segment.north) / squaredLength;
  return Math.min(Math.max(fraction, 0), 1);
}
