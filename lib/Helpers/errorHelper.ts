import type {ErrorCode} from '../../types/ApiSchema';

/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

/** No response arrived: no connection, an unreachable server or a timeout. */
export class NetworkError extends Error {}

/** Builds an `ApiError` from a parsed response `body`, which a proxy may have written. */
export function createApiError(
  status: number,
  body: unknown,
  retryAfterHeader?: string | null,
): ApiError {
  const {
    code = status === 413 ? 'request_too_large' : 'internal_error',
    message = `Request failed with status=${status}`,
  } = (body ?? {}) as {code?: ErrorCode; message?: string};
  return new ApiError(status, code, message, Number(retryAfterHeader) || null);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 500;
}

/** True when the same request may succeed if it is repeated. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || isServerError(error);
}

/** Rethrows `error` unless it says that a deletion's target is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
