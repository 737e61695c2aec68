import { z } from 'zod';

/** Body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'invalidCode',
    'invalidSession',
    'routeNotFound',
    'vehicleNotFound',
    'addressLocked',
    'rateLimited',
    'internalError',
    'serviceUnavailable',
  ]),
  /** For developers. The app selects its own text by `code`. */
  message: z.string(),
  /** Present with `addressLocked` and `rateLimited`. */
  retryAfterSeconds: z.int().optional(),
  /** Present with `invalidCode`. Zero means that this attempt locked the address. */
  remainingAttemptCount: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const ERROR_STATUS_CODES: Record<ErrorResponse['code'], number> = {
  invalidRequest: 400,
  invalidCode: 401,
  invalidSession: 401,
  routeNotFound: 404,
  vehicleNotFound: 404,
  addressLocked: 429,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
};
