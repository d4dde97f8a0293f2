import type { FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';
import type { Config } from '../config.ts';
import { getErrorCode, getRootCause } from './errors.ts';

const EMAIL_PATTERN = /[^\s<>"']+@[^\s<>"']+/g;
const COORDINATE_PATTERN = /\d{1,3}\.\d{3,}/g;

/** Paths and query strings hold tile numbers, coordinates and tokens; route patterns do not. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Drops the query parameters, row values and recipients that drivers attach to their errors. */
function serializeError(error: unknown) {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.name,
    code: getErrorCode(cause),
    message: cause.message
      .replace(EMAIL_PATTERN, '[e-mail]')
      .replace(COORDINATE_PATTERN, '[number]'),
    stack: cause.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream) {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
