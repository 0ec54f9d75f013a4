/** The server answered with a status of 400 or above. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The server responded with status ${status} (${code})`);
  }
}

/** No complete response arrived. The request may still have been processed. */
export class TransportError extends Error {
  override name = 'TransportError';
}

export function isApiError(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** A failed request is an expected outcome, and no fault in the app. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof TransportError;
}
