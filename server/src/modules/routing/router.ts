import fastifyPlugin from 'fastify-plugin';
import type { Position } from '../../lib/schemas.ts';
import { RoutingError } from './errors.ts';
import type { Route, VehicleKind } from './schemas.ts';

export interface RouteRequest {
  from: Position;
  to: Position;
  vehicle: VehicleKind;
  heading?: number;
}

/** Both methods reject with a RoutingError. */
export interface Router {
  getRoute(request: RouteRequest): Promise<Route>;
  getDurationSeconds(request: RouteRequest): Promise<number>;
}

declare module 'fastify' {
  interface FastifyInstance {
    router: Router;
  }
}

export const routerPlugin = fastifyPlugin(async (app) => {
  const reject = () => Promise.reject(new RoutingError('ROUTING_UNAVAILABLE'));
  app.decorate('router', { getRoute: reject, getDurationSeconds: reject });
});
