import { useEffect, useState } from 'react';

import { useServices } from '@/lib/hooks/useServices';

const TICK_INTERVAL_MS = 1000;

/** The milliseconds since `startTimeMs` on the monotonic clock, updated every second. */
export function useElapsedTime(startTimeMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getMonotonicTimeMs());
  useEffect(
    () => clock.startTimer(TICK_INTERVAL_MS, () => setTimeMs(clock.getMonotonicTimeMs())),
    [clock, timeMs],
  );
  return Math.max(0, timeMs - startTimeMs);
}
