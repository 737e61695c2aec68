import { AxiosError, isAxiosError } from 'axios';

import { errorResponseSchema, type ErrorResponse } from '../../../contract/errors';

interface ApiFailure extends Omit<ErrorResponse, 'code'> {
  code: ErrorResponse['code'] | 'offline' | 'requestTimeout' | 'invalidResponse';
}

/** A failure that the server reported, or that prevented a valid response. */
export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.message);
  }
}

export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}

/** The result does not reference `error`, whose request configuration holds the token. */
export function convertToApiError(error: unknown, isOnline: boolean): ApiError {
  if (!isAxiosError(error)) return new ApiError({ code: 'internalError', message: String(error) });

  const { response, code, message } = error;
  if (response) {
    // A proxy in front of the server answers with a body of its own.
    const { data: failure } = errorResponseSchema.safeParse(response.data);
    return new ApiError(failure ?? { code: 'serviceUnavailable', message });
  }
  if (!isOnline) return new ApiError({ code: 'offline', message });
  const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
  return new ApiError({ code: isTimeout ? 'requestTimeout' : 'serviceUnavailable', message });
}
