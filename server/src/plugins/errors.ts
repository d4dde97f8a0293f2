import type { FastifyError } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError, getErrorCode, NotFoundError } from '../lib/errors.ts';

const DATA_EXCEPTION_PATTERN = /^22...$/;
const STORAGE_FULL_CODES = ['ENOSPC', '53100'];
const UNAVAILABLE_PATTERN = /^(08...|57P0.|53300|57014|ECONNREFUSED|ECONNRESET|ETIMEDOUT)$/;

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'RATE_LIMITED',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'INVALID_REQUEST';
    return new ApiError(error.statusCode, code, error.message);
  }
  const causeCode = getErrorCode(error) ?? '';
  if (DATA_EXCEPTION_PATTERN.test(causeCode)) {
    return new ApiError(400, 'INVALID_REQUEST', 'A value is malformed or out of range.');
  }
  if (STORAGE_FULL_CODES.includes(causeCode)) {
    return new ApiError(507, 'STORAGE_FULL', 'The server has no free storage.');
  }
  if (UNAVAILABLE_PATTERN.test(causeCode)) {
    return new ApiError(503, 'SERVICE_UNAVAILABLE', 'A dependency of the server is unavailable.');
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'The request failed on the server.');
}

export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message, retryAfterSeconds } = toApiError(error);
    if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return reply.status(statusCode).send({ code, message });
  });
  app.setNotFoundHandler(() => {
    throw new NotFoundError('Route');
  });
});
