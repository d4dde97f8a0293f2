import { getDistanceMeters, type Coordinates } from '@/models/geo';
import { movePoint } from '@/models/guidance/planarGeometry';
import {
  getBearingAt,
  getPointAt,
  type MeasuredRoute,
  type Route,
  type RouteStep,
} from '@/models/guidance/route';
import type { DevicePosition } from '@/services/device/location';

/** Metres east and north of the origin. */
export type Point = [east: number, north: number];

const ORIGIN = { lat: 51.1, lng: 18.9 };
const SPEED_METERS_PER_SECOND = 10;

function toPosition([east, north]: Point): Coordinates {
  return movePoint(movePoint(ORIGIN, 90, east), 0, north);
}

/** `turns` maps an index of `points` to the step there. Every leg is driven at 10 m/s. */
export function createRoute(
  points: Point[],
  turns: Record<number, Partial<RouteStep>> = {},
  overrides: Partial<Route> = {},
): Route {
  const geometry = points.map(toPosition);
  const getLength = (from: number, to: number) =>
    geometry
      .slice(from, to)
      .reduce(
        (sum, point, index) => sum + getDistanceMeters(point, geometry[from + index + 1]!),
        0,
      );
  const lastIndex = points.length - 1;
  const stepsByIndex = {
    0: { type: 'depart' },
    [lastIndex]: { type: 'arrive' },
    ...turns,
  } as typeof turns;
  const indexes = Object.keys(stepsByIndex).map(Number);

  const steps = indexes.map((geometryIndex, stepIndex): RouteStep => {
    const distanceMeters = getLength(geometryIndex, indexes[stepIndex + 1] ?? lastIndex);
    return {
      type: 'turn',
      modifier: null,
      roundaboutExit: null,
      streetName: null,
      roadRef: null,
      geometryIndex,
      distanceMeters,
      durationSeconds: distanceMeters / SPEED_METERS_PER_SECOND,
      ...stepsByIndex[geometryIndex],
    };
  });
  const distanceMeters = getLength(0, lastIndex);
  const durationSeconds = distanceMeters / SPEED_METERS_PER_SECOND;
  const gaps = { originGapMeters: 0, destinationGapMeters: 0 };
  return { distanceMeters, durationSeconds, geometry, steps, ...gaps, ...overrides };
}

export function createFix(point: Point, second: number, headingDegrees = 0): DevicePosition {
  return {
    ...toPosition(point),
    headingDegrees,
    accuracyMeters: 10,
    speedMetersPerSecond: SPEED_METERS_PER_SECOND,
    timestamp: second * 1000,
  };
}

/** An exact fix for each second of driving the whole route, with its true offset. */
export function createTrace(route: MeasuredRoute, speedMetersPerSecond = SPEED_METERS_PER_SECOND) {
  const fixCount = Math.ceil(route.distanceMeters / speedMetersPerSecond) + 1;
  return Array.from({ length: fixCount }, (_, second) => {
    const offsetMeters = Math.min(second * speedMetersPerSecond, route.distanceMeters);
    return {
      ...createFix([0, 0], second, getBearingAt(route, offsetMeters, 1)),
      ...getPointAt(route, offsetMeters),
      speedMetersPerSecond,
      offsetMeters,
    };
  });
}
