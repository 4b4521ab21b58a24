import { AxiosError } from 'axios';

import type { Schemas } from './schemas';

type ApiErrorCode =
  Schemas['ErrorCode'] | 'network_error' | 'timeout' | 'not_configured' | 'unexpected_response';

/** Unlike `AxiosError`, it holds neither the token nor the request body. */
export class ApiError extends Error {
  override name = 'ApiError';

  /** `status` is null when there was no response. */
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
  ) {
    super(`The request failed with code ${code} and status ${status}`);
  }
}

export function toApiError({
  code,
  response,
}: AxiosError<Schemas['ErrorResponse'] | null>): ApiError {
  // A proxy in front of the server responds without an error code.
  if (response) return new ApiError(response.data?.code ?? 'unexpected_response', response.status);
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error');
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
