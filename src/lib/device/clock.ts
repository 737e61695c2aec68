/** The only source of time and timers below the components, so tests can use virtual time. */
export interface Clock {
  /** Unix time. The user can change it, so it dates records and never measures a duration. */
  getTimeMs(): number;
  /** Time from an arbitrary origin that never decreases. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Resolves after `delayMs`, or as soon as `signal` aborts. Never rejects. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      cancelTimer();
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const cancelTimer = clock.startTimer(delayMs, finishWaiting);
    signal?.addEventListener('abort', finishWaiting);
  });
}
