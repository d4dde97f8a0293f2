import { getDistanceMeters } from '@/models/geo';
import type { DevicePosition } from '@/services/device/location';

import { getAngleBetween, interpolatePoint, projectOntoSegment } from './planarGeometry';
import { getPointAt, type MeasuredRoute } from './route';

export interface RouteProgress {
  offsetMeters: number;
  /** The latest fix that lay on the route; null until the vehicle has joined it. */
  matchedFix: DevicePosition | null;
  /** The timestamp of the first fix in the current series of fixes off the route. */
  unmatchedSince: number | null;
  status: 'onRoute' | 'offRoute' | 'arrived';
}

export const INITIAL_PROGRESS: RouteProgress = {
  offsetMeters: 0,
  matchedFix: null,
  unmatchedSince: null,
  status: 'onRoute',
};

const MIN_TOLERANCE_METERS = 30;
/** Applies beyond the end of a segment, so that a missed turn shows sooner. */
const OVERSHOOT_TOLERANCE_FACTOR = 0.7;
const MAX_HEADING_DIFFERENCE_DEGREES = 70;
/** Below this speed a receiver's heading is noise. */
const MIN_HEADING_SPEED_METERS_PER_SECOND = 2.5;
/** The cost of one metre of jump along the route, in metres of distance from the road. */
const JUMP_COST_FACTOR = 0.3;
const MAX_JITTER_METERS = 40;
/** Met by the third consecutive fix of a receiver that reports about once a second. */
const OFF_ROUTE_DELAY_MS = 1500;
const ARRIVAL_RADIUS_METERS = 25;

export function getReliableHeading(fix: DevicePosition): number | null {
  const isMoving = (fix.speedMetersPerSecond ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  return isMoving ? fix.headingDegrees : null;
}

function getToleranceMeters(fix: DevicePosition): number {
  return Math.max(MIN_TOLERANCE_METERS, 1.5 * (fix.accuracyMeters ?? 0));
}

/**
 * The offset of the fix, or null when no nearby segment runs in its direction. Where several do,
 * as on a road that the route passes twice, continuity with `expectedMeters` decides.
 */
function matchFix(route: MeasuredRoute, fix: DevicePosition, expectedMeters: number) {
  const heading = getReliableHeading(fix);
  let bestMatch: { offsetMeters: number; cost: number } | undefined;

  for (const segment of route.segments) {
    const angle = heading === null ? 0 : getAngleBetween(heading, segment.bearingDegrees);
    if (angle > MAX_HEADING_DIFFERENCE_DEGREES) continue;
    const fraction = projectOntoSegment(fix, segment.start, segment.end);
    const distance = getDistanceMeters(fix, interpolatePoint(segment.start, segment.end, fraction));
    const toleranceFactor = fraction === 1 ? OVERSHOOT_TOLERANCE_FACTOR : 1;
    if (distance > toleranceFactor * getToleranceMeters(fix)) continue;

    const offsetMeters = segment.offsetMeters + fraction * segment.lengthMeters;
    const cost = distance + JUMP_COST_FACTOR * Math.abs(offsetMeters - expectedMeters);
    if (!bestMatch || cost < bestMatch.cost) bestMatch = { offsetMeters, cost };
  }
  return bestMatch?.offsetMeters ?? null;
}

function advanceUnmatched(route: MeasuredRoute, progress: RouteProgress, fix: DevicePosition) {
  const getDistanceTo = (offset: number) => getDistanceMeters(fix, getPointAt(route, offset));
  const advance = (changes: Partial<RouteProgress>): RouteProgress => ({ ...progress, ...changes });

  if (getDistanceTo(route.distanceMeters) <= ARRIVAL_RADIUS_METERS) {
    return advance({ offsetMeters: route.distanceMeters, status: 'arrived' });
  }
  // In a yard, every new route would start on the same road again.
  const yardRadiusMeters = route.originGapMeters + getToleranceMeters(fix);
  if (!progress.matchedFix && getDistanceTo(0) <= yardRadiusMeters) return INITIAL_PROGRESS;

  const unmatchedSince = progress.unmatchedSince ?? fix.timestamp;
  const isOffRoute = fix.timestamp - unmatchedSince >= OFF_ROUTE_DELAY_MS;
  return advance({ unmatchedSince, status: isOffRoute ? 'offRoute' : progress.status });
}

export function advanceProgress(
  route: MeasuredRoute,
  progress: RouteProgress,
  fix: DevicePosition,
): RouteProgress {
  if (progress.status === 'arrived') return progress;

  const travelledMeters = progress.matchedFix ? getDistanceMeters(progress.matchedFix, fix) : 0;
  const matchedMeters = matchFix(route, fix, progress.offsetMeters + travelledMeters);
  if (matchedMeters === null) return advanceUnmatched(route, progress, fix);

  const regressionMeters = progress.offsetMeters - matchedMeters;
  const isJitter = regressionMeters > 0 && regressionMeters <= MAX_JITTER_METERS;
  const offsetMeters = isJitter ? progress.offsetMeters : matchedMeters;
  const hasArrived = route.distanceMeters - offsetMeters <= ARRIVAL_RADIUS_METERS;
  return {
    offsetMeters,
    matchedFix: fix,
    unmatchedSince: null,
    status: hasArrived ? 'arrived' : 'onRoute',
  };
}
