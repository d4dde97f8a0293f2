/** A refused request. The error handler sends it as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'NOT_FOUND', `${resourceName} was not found.`);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'FORBIDDEN', message);
  }
}

/** A failure that the operator can correct. Commands print it as one line, without a stack. */
export class OperatorError extends Error {}

/** Returns the innermost cause: Drizzle wraps driver errors in one that quotes the parameters. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

/** Returns the SQLSTATE or the Node.js system error code of `error`. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}
