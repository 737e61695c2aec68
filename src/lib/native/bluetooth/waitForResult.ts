import type { Clock } from '../../device/clock';

interface WaitOptions {
  /** Names the native call in the error message. */
  operationName: string;
  clock: Clock;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Settles like `nativeResult`, or rejects after `timeoutMs` or when `signal` aborts. */
export function waitForResult<Result>(
  nativeResult: Promise<Result>,
  { operationName, clock, timeoutMs, signal }: WaitOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function stopWaiting(): void {
      cancelTimer();
      signal?.removeEventListener('abort', handleAbort);
    }
    function rejectWithReason(reason: string): void {
      stopWaiting();
      reject(new Error(`${operationName} ${reason}`));
    }
    function handleAbort(): void {
      rejectWithReason('was cancelled');
    }

    const cancelTimer = clock.startTimer(timeoutMs, () =>
      rejectWithReason(`timed out after ${timeoutMs} ms`),
    );
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) handleAbort();
    nativeResult.finally(stopWaiting).then(resolve, reject);
  });
}
