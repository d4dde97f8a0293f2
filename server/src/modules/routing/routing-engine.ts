import { Actor } from '@valhallajs/valhallajs';
import { getErrorCode } from '../../lib/errors.ts';
import { RoutingError } from './errors.ts';
import { convertOsrmResponse, type OsrmResponse } from './osrm-response.ts';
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

/** When a nearest road is cut off, by a weak bridge for example, a farther one will do. */
const RADII_ATTEMPTS: SnapRadii[] = [
  { origin: 0, destination: 0 },
  { origin: 0, destination: 200 },
  { origin: 200, destination: 0 },
  { origin: 0, destination: 1000 },
];

/** Loads the native library, so only the routing process imports this module. */
export class RoutingEngine {
  private readonly actor: Actor;

  constructor(graphDirectory: string) {
    this.actor = new Actor(createValhallaConfig(graphDirectory));
  }

  async getRouteJson(request: RouteRequest) {
    const response = await this.findPath((radii) => createRouteQuery(request, radii));
    return JSON.stringify(convertOsrmResponse(response as OsrmResponse));
  }

  async getDurationSeconds(request: RouteRequest) {
    const response = await this.findPath((radii) => createDurationQuery(request, radii));
    return Math.round((response as { trip: { summary: { time: number } } }).trip.summary.time);
  }

  private async findPath(createQuery: (radii: SnapRadii) => object): Promise<unknown> {
    for (const radii of RADII_ATTEMPTS) {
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
