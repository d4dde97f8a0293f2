import { ApiError } from '../../lib/errors.ts';

const ROUTING_ERRORS = {
  ROUTING_UNAVAILABLE: [503, 'The routing graph is not available.'],
  OUTSIDE_ROUTING_AREA: [422, 'The origin or the destination is far from every imported road.'],
  NO_ROUTE: [422, 'No road connects the origin with the destination.'],
} as const;

export type RoutingErrorCode = keyof typeof ROUTING_ERRORS;

export class RoutingError extends ApiError {
  constructor(override readonly code: RoutingErrorCode) {
    const [statusCode, message] = ROUTING_ERRORS[code];
    super(statusCode, code, message);
  }
}
