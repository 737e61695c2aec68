import type { Clock } from '../device/clock';

const MAX_CHECK_AGE_MS = 10_000;

/**
 * Returns a function that calls `runCheck` unless it passed within `MAX_CHECK_AGE_MS`. The operating
 * system can suspend the app between a safety check and the request that it guards, and resume it
 * while the car is being driven.
 */
export function createExpiringCheck(
  clock: Clock,
  runCheck: () => Promise<void>,
): () => Promise<void> {
  let passedAt = { monotonicMs: -Infinity, unixMs: -Infinity };
  return async () => {
    const startedAt = { monotonicMs: clock.getMonotonicTimeMs(), unixMs: clock.getTimeMs() };
    // Monotonic time can stand still while the phone sleeps, and Unix time can be set back.
    const ageMs = Math.max(
      startedAt.monotonicMs - passedAt.monotonicMs,
      startedAt.unixMs - passedAt.unixMs,
    );
    if (ageMs < MAX_CHECK_AGE_MS) return;
    await runCheck();
    passedAt = startedAt;
  };
}
