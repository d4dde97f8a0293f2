import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { z } from 'zod';
import { ApiError, getErrorCode, getRootCause, NotFoundError } from '../lib/errors.ts';
import type { errorSchema } from '../lib/schemas.ts';

const DATA_EXCEPTION_PATTERN = /^22...$/;
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
const UNAVAILABLE_CODE_PATTERN =
  /^(08...|25P03|57P0.|53300|57014|ECONN\w+|E\w+UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives its own connection errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'RATE_LIMITED',
};

const CONNECTION_ERROR_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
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
  if (
    UNAVAILABLE_CODE_PATTERN.test(causeCode) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(String(getRootCause(error)))
  ) {
    return new ApiError(503, 'SERVICE_UNAVAILABLE', 'A dependency of the server is unavailable.');
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'The request failed on the server.');
}

/** Also handles the router's errors, such as a malformed URL or an oversized parameter. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, retryAfterSeconds } = toApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(statusCode).send({ code, message } satisfies z.infer<typeof errorSchema>);
}

/** For what Node's HTTP parser refuses. No request or reply object exists at that point. */
export function sendConnectionError(error: ConnectionError, socket: Socket) {
  const statusCode = CONNECTION_ERROR_STATUSES[error.code] ?? 400;
  const statusText = STATUS_CODES[statusCode];
  const body = JSON.stringify({ code: 'INVALID_REQUEST', message: `${statusText}.` });
  const head = [
    `HTTP/1.1 ${statusCode} ${statusText}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError('Route');
  });
});
