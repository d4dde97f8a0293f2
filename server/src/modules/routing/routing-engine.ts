import { Actor } from '@valhallajs/valhallajs';
import { getErrorCode } from '../../lib/errors.ts';
import { getDistanceMeters } from '../../lib/geometry.ts';
import { RoutingError } from './errors.ts';
import { convertOsrmResponse, type OsrmResponse } from './osrm-response.ts';
import type { Route } from './schemas.ts';
import { createValhallaConfig } from './valhalla-config.ts';
import {
  createDurationQuery,
  createRouteQuery,
  type RouteRequest,
  type SnapRadii,
} from './valhalla-query.ts';

/** Valhalla's error codes. */
const OUTSIDE_AREA_CODES = ['154', '171'];
const NO_PATH_CODES = ['170', '442', '443'];

/** Tried in order. A wider radius helps when a weight limit, for example, isolates the nearest road. */
const SNAP_RADII_ATTEMPTS: SnapRadii[] = [
  { origin: 0, destination: 0 },
  { origin: 0, destination: 200 },
  { origin: 200, destination: 0 },
  { origin: 0, destination: 1000 },
];

/** Leaves time to speak the instruction and to brake. */
const MIN_U_TURN_LEAD_METERS = 100;
const U_TURN_PENALTY_SECONDS = 45;

/** Loads the native library, so only the routing process imports this module. */
export class RoutingEngine {
  private readonly actor: Actor;

  constructor(graphDirectory: string) {
    this.actor = new Actor(createValhallaConfig(graphDirectory));
  }

  async getRouteJson(request: RouteRequest) {
    const route = await this.findRoute(request);
    const uTurnRoute =
      request.heading === undefined ? null : await this.findUTurnRoute(request, route);
    return JSON.stringify(uTurnRoute ?? route);
  }

  async getDurationSeconds(request: RouteRequest) {
    const response = await this.findPath((radii) => createDurationQuery(request, radii));
    return Math.round((response as { trip: { summary: { time: number } } }).trip.summary.time);
  }

  private async findRoute(request: RouteRequest) {
    const response = await this.findPath((radii) => createRouteQuery(request, radii));
    return convertOsrmResponse(response as OsrmResponse);
  }

  /** From a heading, Valhalla prefers any detour to a U-turn. Returns null unless a U-turn is faster. */
  private async findUTurnRoute(request: RouteRequest, forwardRoute: Route) {
    const turningPoint = forwardRoute.geometry.find(
      (point) => getDistanceMeters(request.from, point) >= MIN_U_TURN_LEAD_METERS,
    );
    if (!turningPoint) return null;
    const route = await this.findRoute({ ...request, turningPoint }).catch(() => null);
    const isFaster =
      route && route.durationSeconds + U_TURN_PENALTY_SECONDS < forwardRoute.durationSeconds;
    return isFaster ? route : null;
  }

  private async findPath(createQuery: (radii: SnapRadii) => object): Promise<unknown> {
    for (const radii of SNAP_RADII_ATTEMPTS) {
      try {
        return await this.actor.route(createQuery(radii));
      } catch (error) {
        const code = getErrorCode(error) ?? '';
        if (OUTSIDE_AREA_CODES.includes(code)) throw new RoutingError('OUTSIDE_ROUTING_AREA');
        if (!NO_PATH_CODES.includes(code)) throw error;
      }
    }
    throw new RoutingError('NO_ROUTE');
  }
}
