const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;

export function addMinutes(time: Date, minuteCount: number): Date {
  return new Date(time.getTime() + minuteCount * MILLISECONDS_PER_MINUTE);
}

/** Rounds up, so that a client that waits for the result is never early. */
export function convertToWholeSeconds(durationMs: number): number {
  return Math.ceil(durationMs / MILLISECONDS_PER_SECOND);
}
