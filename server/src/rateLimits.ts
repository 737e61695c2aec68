import { hashAddress } from './auth/secrets.ts';
import { decrementRequestCount, incrementRequestCount } from './db/requestCounts.ts';
import { createRateLimitError } from './errors.ts';
import type { ServerContext } from './serverContext.ts';
import { addMinutes } from './time.ts';

/** Route `config` that enables the per-IP limit with the defaults set in `createServer`. */
export const IP_LIMITED_ROUTE = { rateLimit: {} };

const ADDRESS_LIMITS = {
  sendCode: { maxCount: 5, windowMinutes: 15 },
  lookUpVehicle: { maxCount: 30, windowMinutes: 60 },
  sendSupportMail: { maxCount: 5, windowMinutes: 60 },
};

/**
 * Runs `task` unless `email` has exhausted its limit for `action`. A task that rejects is not
 * counted, so retries during an outage do not block the user after it.
 */
export async function runWithinAddressLimit<Result>(
  { database, settings, getCurrentTime }: ServerContext,
  { action, email }: { action: keyof typeof ADDRESS_LIMITS; email: string },
  task: () => Promise<Result>,
): Promise<Result> {
  const { maxCount, windowMinutes } = ADDRESS_LIMITS[action];
  const key = { action, addressHash: hashAddress(settings.AUTH_SECRET, email) };
  const now = getCurrentTime();
  const newExpiry = addMinutes(now, windowMinutes);
  const counter = await incrementRequestCount(database, key, { now, newExpiry });
  if (counter.requestCount > maxCount) {
    throw createRateLimitError(maxCount, counter.expiresAt.getTime() - now.getTime());
  }

  try {
    return await task();
  } catch (error) {
    await decrementRequestCount(database, key);
    throw error;
  }
}
