import { useEffect, useState } from 'react';

import { useServices } from '@/lib/hooks/useServices';

const TICK_MS = 1000;

/** Starts on mount. It reads the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const { clock } = useServices();
  const [startTimeMs, setStartTimeMs] = useState(() => clock.getMonotonicTimeMs());
  const [tickTimeMs, setTickTimeMs] = useState(startTimeMs);
  const elapsedSeconds = Math.floor(Math.max(0, tickTimeMs - startTimeMs) / TICK_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    return clock.startTimer(TICK_MS, () => setTickTimeMs(clock.getMonotonicTimeMs()));
  }, [clock, remainingSeconds, tickTimeMs]);

  return { remainingSeconds, restartCountdown: () => setStartTimeMs(clock.getMonotonicTimeMs()) };
}
