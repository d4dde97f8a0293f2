import type { ApiSchema } from '@/models/api';
import { getDistanceMeters, type Coordinates } from '@/models/geo';

import { getBearingDegrees, interpolatePoint } from './planarGeometry';

export type Route = ApiSchema<'Route'>;
export type RouteStep = ApiSchema<'RouteStep'>;

/** An offset is the distance along the route from its start. */
export interface Maneuver extends RouteStep {
  offsetMeters: number;
}

interface RouteSegment {
  start: Coordinates;
  end: Coordinates;
  offsetMeters: number;
  lengthMeters: number;
  bearingDegrees: number;
}

export interface MeasuredRoute extends Omit<Route, 'steps'> {
  segments: RouteSegment[];
  /** From `depart` to `arrive`. */
  maneuvers: Maneuver[];
}

/** Up to this distance from the road, a building is on it as far as a driver is concerned. */
const MAX_ROADSIDE_GAP_METERS = 50;

function createSegments(geometry: Coordinates[]): RouteSegment[] {
  let nextOffsetMeters = 0;
  return geometry.slice(1).map((end, index) => {
    const start = geometry[index] ?? end;
    const lengthMeters = getDistanceMeters(start, end);
    const offsetMeters = nextOffsetMeters;
    nextOffsetMeters += lengthMeters;
    const bearingDegrees = getBearingDegrees(start, end);
    return { start, end, offsetMeters, lengthMeters, bearingDegrees };
  });
}

export function measureRoute({ steps, ...route }: Route): MeasuredRoute {
  const segments = createSegments(route.geometry);
  const distanceMeters = segments.reduce((sum, { lengthMeters }) => sum + lengthMeters, 0);
  const maneuvers = steps.map((step, index): Maneuver => {
    const offsetMeters = segments[step.geometryIndex]?.offsetMeters ?? distanceMeters;
    // Inside a roundabout the driver keeps seeing the picture and the number from its entry.
    const entry = step.type === 'exitRoundabout' ? steps[index - 1] : undefined;
    const { modifier, roundaboutExit } = entry?.type === 'roundabout' ? entry : step;
    return { ...step, modifier, roundaboutExit, offsetMeters };
  });
  return { ...route, distanceMeters, segments, maneuvers };
}

export function endsShortOfDestination(route: MeasuredRoute): boolean {
  return route.destinationGapMeters > MAX_ROADSIDE_GAP_METERS;
}

/** An offset outside the route gives its nearer end. */
export function getPointAt({ segments }: MeasuredRoute, offsetMeters: number): Coordinates {
  const segment =
    segments.find((each) => offsetMeters < each.offsetMeters + each.lengthMeters) ??
    segments.at(-1);
  if (!segment) throw new Error('route.geometry has fewer than 2 points.');
  const fraction = (offsetMeters - segment.offsetMeters) / segment.lengthMeters || 0;
  return interpolatePoint(segment.start, segment.end, Math.min(Math.max(fraction, 0), 1));
}

/** The direction of the chord that spans `radiusMeters` to each side, which evens out kinks. */
export function getBearingAt(route: MeasuredRoute, offsetMeters: number, radiusMeters: number) {
  return getBearingDegrees(
    getPointAt(route, offsetMeters - radiusMeters),
    getPointAt(route, offsetMeters + radiusMeters),
  );
}

export function sliceRoute(route: MeasuredRoute, fromMeters: number, toMeters: number) {
  const innerPoints = route.segments
    .filter(({ offsetMeters }) => offsetMeters > fromMeters && offsetMeters < toMeters)
    .map(({ start }) => start);
  return [getPointAt(route, fromMeters), ...innerPoints, getPointAt(route, toMeters)];
}

/** The manoeuvres around an offset. `following` skips the exit of a roundabout that is `next`. */
export function getManeuversAround({ maneuvers }: MeasuredRoute, offsetMeters: number) {
  const isAhead = (maneuver: Maneuver) =>
    maneuver.offsetMeters > offsetMeters || maneuver.type === 'arrive';
  const nextIndex = maneuvers.findIndex(isAhead);
  const [next, ...later] = maneuvers.slice(nextIndex);
  if (!next) throw new Error('route.steps is empty.');
  const following = later.find(({ type }) => type !== 'exitRoundabout');
  return { previous: maneuvers[nextIndex - 1], next, following };
}

export function getRemainingSeconds(route: MeasuredRoute, offsetMeters: number): number {
  return route.maneuvers.reduce((sum, maneuver, index) => {
    const endMeters = route.maneuvers[index + 1]?.offsetMeters ?? route.distanceMeters;
    if (endMeters <= offsetMeters) return sum;
    const remainingShare = (endMeters - offsetMeters) / (endMeters - maneuver.offsetMeters);
    return sum + maneuver.durationSeconds * Math.min(remainingShare, 1);
  }, 0);
}
