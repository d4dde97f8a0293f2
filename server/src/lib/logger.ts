import type { FastifyRequest } from 'fastify';
import pino, { type DestinationStream } from 'pino';
import type { Config } from '../config.ts';
import { getErrorCode, getRootCause } from './errors.ts';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** What the messages of Drizzle, Fastify, PostgreSQL and mail servers quote. */
const REDACTIONS: [RegExp, string][] = [
  [/\nparams: .*/s, ''],
  [/(["'])\/\S*\1/g, '[path]'],
  [/[^\s<>"'@]{1,64}@[^\s<>"']+/g, '[e-mail]'],
  [/(?<![\d.])\d{1,3}\.\d{3,}(?!\.?\d)/g, '[number]'],
  [/(?<![\w-])(?=[\w-]*[A-Z\d])[\w-]{40,}/g, '[token]'],
];

function redactText(text: unknown) {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    String(text),
  );
}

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
    message: redactText(cause.message),
    stack: cause.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** Drops lines that cannot be written. A log on a full disk would otherwise end the process. */
function createStandardOutput() {
  return pino
    .destination({ sync: true, maxLength: MAX_BUFFERED_BYTES })
    .on('error', () => undefined);
}

export function createLogger(
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = createStandardOutput(),
) {
  const serializers = { req: serializeRequest, err: serializeError, msg: redactText };
  return pino({ level, serializers }, destination);
}
