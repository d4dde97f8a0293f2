import type { RoutingErrorCode } from './errors.ts';
import type { RouteRequest } from './valhalla-query.ts';

/** The result type of each method of `RoutingEngine` that the server can call. */
export interface RoutingResults {
  getRouteJson: string;
  getDurationSeconds: number;
}

export interface RoutingCall {
  id: number;
  method: keyof RoutingResults;
  request: RouteRequest;
}

export interface RoutingReply {
  id: number;
  result?: RoutingResults[keyof RoutingResults];
  errorCode?: RoutingErrorCode;
  /** Set for an unexpected error. */
  errorMessage?: string;
}
