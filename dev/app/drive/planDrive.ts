import type { Coordinates } from '@/models/geo';
import { getAngleBetween, movePoint } from '@/models/guidance/planarGeometry';
import {
  getBearingAt,
  getPointAt,
  measureRoute,
  type MeasuredRoute,
} from '@/models/guidance/route';
import type { DevicePosition } from '@/services/device/location';
import { fetchRoute, type RouteRequest } from '@/services/routeService';

const SPEED_METERS_PER_SECOND = 12;
const DETOUR_METERS = 200;
/** Straight ahead, right and left. */
const DETOUR_ANGLES_DEGREES = [0, 90, -90];
const MIN_DIVERGENCE_DEGREES = 60;
const MAX_DETOUR_TURN_DEGREES = 120;

type Pose = Coordinates & { headingDegrees: number };

async function planRoute(request: RouteRequest): Promise<MeasuredRoute> {
  return measureRoute(await fetchRoute(request));
}

/** One pose per second of driving. */
function listPoses(route: MeasuredRoute, lengthMeters = route.distanceMeters): Pose[] {
  return Array.from({ length: Math.ceil(lengthMeters / SPEED_METERS_PER_SECOND) }, (_, second) => {
    const offsetMeters = second * SPEED_METERS_PER_SECOND;
    const headingDegrees = getBearingAt(route, offsetMeters, 2);
    return { ...getPointAt(route, offsetMeters), headingDegrees };
  });
}

/** A short route that leaves the junction at `offsetMeters` by another road, if it has one. */
async function findDetour(route: MeasuredRoute, offsetMeters: number) {
  const from = getPointAt(route, offsetMeters);
  const entryDegrees = getBearingAt(route, offsetMeters - 10, 10);
  const exitDegrees = getBearingAt(route, offsetMeters + 20, 20);

  for (const angleDegrees of DETOUR_ANGLES_DEGREES) {
    const to = movePoint(from, entryDegrees + angleDegrees, DETOUR_METERS);
    const detour = await planRoute({ from, to });
    const detourDegrees = getBearingAt(detour, 20, 20);
    const isOtherRoad =
      getAngleBetween(detourDegrees, exitDegrees) >= MIN_DIVERGENCE_DEGREES &&
      getAngleBetween(detourDegrees, entryDegrees) <= MAX_DETOUR_TURN_DEGREES;
    if (isOtherRoad && detour.distanceMeters >= DETOUR_METERS / 2) return detour;
  }
  return undefined;
}

async function listPosesWithWrongTurn(route: MeasuredRoute, to: Coordinates): Promise<Pose[]> {
  for (const { type, offsetMeters } of route.maneuvers) {
    const detour = type === 'turn' ? await findDetour(route, offsetMeters) : undefined;
    if (!detour) continue;
    const from = getPointAt(detour, detour.distanceMeters);
    const headingDegrees = getBearingAt(detour, detour.distanceMeters, 5);
    const remainder = await planRoute({ from, to, headingDegrees });
    return [...listPoses(route, offsetMeters), ...listPoses(detour), ...listPoses(remainder)];
  }
  throw new Error('The route has no junction at which a wrong turn is possible.');
}

/** The fixes of a drive along real roads, one simulated second apart. */
export async function planDrive(
  request: RouteRequest,
  takesWrongTurn: boolean,
): Promise<DevicePosition[]> {
  const route = await planRoute(request);
  const poses = takesWrongTurn ? await listPosesWithWrongTurn(route, request.to) : listPoses(route);
  const startTime = Date.now();
  return poses.map((pose, second) => ({
    ...pose,
    accuracyMeters: 5,
    speedMetersPerSecond: second < poses.length - 1 ? SPEED_METERS_PER_SECOND : 0,
    timestamp: startTime + second * 1000,
  }));
}
