import { EARTH_CIRCUMFERENCE_METERS, toRadians } from '@/models/geo';
import { getWorldSize } from '@/models/mapCamera';
import type { DevicePosition } from '@/services/device/location';

import { movePoint } from './planarGeometry';
import {
  getBearingAt,
  getManeuversAround,
  getPointAt,
  sliceRoute,
  type MeasuredRoute,
} from './route';
import { getReliableHeading, type RouteProgress } from './routeProgress';

const NEAR_DESTINATION_METERS = 700;
const OPEN_ROAD_METERS = 800;
const OPEN_ROAD_ZOOM = 16;
const JUNCTION_ZOOM = 17;
const HEADING_RADIUS_METERS = 12;
/** In points of the screen. */
const TURN_ARROW = { tailLength: 32, tipLength: 36, headLength: 13, headAngleDegrees: 140 };

export function isNearDestination(route: MeasuredRoute, progress: RouteProgress): boolean {
  return route.distanceMeters - progress.offsetMeters <= NEAR_DESTINATION_METERS;
}

/** Snapped to the road while the fix lies on the route. */
export function getVehiclePose(route: MeasuredRoute, progress: RouteProgress, fix: DevicePosition) {
  const routeHeading = getBearingAt(route, progress.offsetMeters, HEADING_RADIUS_METERS);
  if (progress.matchedFix === fix) {
    return { ...getPointAt(route, progress.offsetMeters), headingDegrees: routeHeading };
  }
  return { lat: fix.lat, lng: fix.lng, headingDegrees: getReliableHeading(fix) ?? routeHeading };
}

/** Depends on distance and not on speed, so that braking does not make the map pulse. */
export function getFollowZoom(route: MeasuredRoute, { offsetMeters }: RouteProgress): number {
  const distanceMeters = getManeuversAround(route, offsetMeters).next.offsetMeters - offsetMeters;
  return distanceMeters > OPEN_ROAD_METERS ? OPEN_ROAD_ZOOM : JUNCTION_ZOOM;
}

/** The offset of the next junction to mark. For a roundabout that is its exit. */
export function findTurnOffset({ maneuvers }: MeasuredRoute, offsetMeters: number) {
  return maneuvers.find(
    (each) => each.offsetMeters > offsetMeters && !['roundabout', 'arrive'].includes(each.type),
  )?.offsetMeters;
}

/** The two lines of an arrow that is drawn on the route through a junction. */
export function createTurnArrow(route: MeasuredRoute, offsetMeters: number) {
  const { lat } = getPointAt(route, offsetMeters);
  const metersPerPoint =
    (EARTH_CIRCUMFERENCE_METERS * Math.cos(toRadians(lat))) / getWorldSize(JUNCTION_ZOOM);
  const tipMeters = offsetMeters + TURN_ARROW.tipLength * metersPerPoint;
  const tip = getPointAt(route, tipMeters);
  const bearingDegrees = getBearingAt(route, Math.min(tipMeters, route.distanceMeters) - 3, 3);
  const createBarb = (angleDegrees: number) =>
    movePoint(tip, bearingDegrees + angleDegrees, TURN_ARROW.headLength * metersPerPoint);

  return {
    shaft: sliceRoute(route, offsetMeters - TURN_ARROW.tailLength * metersPerPoint, tipMeters),
    head: [createBarb(TURN_ARROW.headAngleDegrees), tip, createBarb(-TURN_ARROW.headAngleDegrees)],
  };
}
