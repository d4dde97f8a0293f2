import { isAxiosError } from 'axios';

/** A failed request. `status` is undefined when the server did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

function isErrorBody(body: unknown): body is { code: string; message: string } {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('UNKNOWN', String(error));
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR', error.message);
  }
  const { status, data } = error.response;
  return isErrorBody(data)
    ? new ApiError(data.code, data.message, status, data)
    : new ApiError('UNKNOWN', error.message, status);
}

/** Whether the same request may succeed later: no answer, a rate limit or a server failure. */
export function isTransientError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** Whether our server gave a final refusal. A proxy's error page has no code and does not count. */
export function isRefusal(error: unknown): boolean {
  return !isTransientError(error) && toApiError(error).code !== 'UNKNOWN';
}

/** Whether the record was deleted, or the user may no longer read it. */
export function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && ['FORBIDDEN', 'NOT_FOUND'].includes(error.code);
}
