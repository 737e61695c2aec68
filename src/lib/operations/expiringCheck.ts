import type { Clock } from '../device/clock';

export const MAX_CHECK_AGE_MS = 10_000;

/**
 * Returns a function that calls `runCheck` unless it passed within `MAX_CHECK_AGE_MS`. The operating
 * system can suspend the app between a safety check and the request that it guards, and resume it
 * while the car is being driven.
 */
export function createExpiringCheck(
  clock: Clock,
  runCheck: () => Promise<void>,
): () => Promise<void> {
  let expiryTimeMs = -Infinity;
  return async () => {
    const startTimeMs = clock.getMonotonicTimeMs();
    if (startTimeMs < expiryTimeMs) return;
    await runCheck();
    expiryTimeMs = startTimeMs + MAX_CHECK_AGE_MS;
  };
}
