import type { ErrorResponse } from '../../contract/errors.ts';
import { convertToWholeSeconds } from './time.ts';

/** An expected failure, which the error handler sends to the client as `response`. */
export class HttpError extends Error {
  readonly response: ErrorResponse;

  constructor(response: ErrorResponse, options?: ErrorOptions) {
    super(response.message, options);
    this.response = response;
  }
}

export function createUnavailableError(dependencyName: string, cause: unknown): HttpError {
  const message = `${dependencyName} is unavailable`;
  return new HttpError({ code: 'serviceUnavailable', message }, { cause });
}

export function createRateLimitError(maxCount: number, retryAfterMs: number): HttpError {
  return new HttpError({
    code: 'rateLimited',
    message: `The limit of ${maxCount} requests per window is exceeded`,
    retryAfterSeconds: convertToWholeSeconds(retryAfterMs),
  });
}

/** Returns the system, SQLSTATE or library code of `error`, such as `ECONNREFUSED`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** Prints the failure of a command without a stack trace, and sets a failing exit code. */
export function reportCommandFailure(error: unknown): void {
  // The AggregateError of a refused dual-stack connection has a code and an empty message.
  console.error(error instanceof Error ? error.message || getErrorCode(error) : error);
  process.exitCode = 1;
}
