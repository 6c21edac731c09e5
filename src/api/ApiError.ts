/**
 * - `unreachable`: no response, or one that is not from the API
 * - `timeout`: no response in time
 * - `cancelled`: the caller aborted the request
 * - `status`: the server responded with an error status
 */
export type ApiErrorKind = 'unreachable' | 'timeout' | 'cancelled' | 'status';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The API's error code; null when the body was not an API error. */
  readonly code: string | null;

  constructor(
    kind: ApiErrorKind,
    status: number | null = null,
    code: string | null = null,
  ) {
    super(`API request failed: kind=${kind}, status=${status}, code=${code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

/** True when the API itself, and not a proxy, responded with `status`. */
export function hasApiStatus(error: unknown, status: number): boolean {
  return (
    error instanceof ApiError && error.status === status && error.code !== null
  );
}
