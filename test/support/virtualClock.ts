import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { Clock } from '@/lib/device/clock';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 8, 9, 0);
const MAX_RUN_DURATION_MS = 6 * 60 * 60 * 1000;

/** A clock whose time passes only when a test advances it. */
export class VirtualClock implements Clock {
  private elapsedMs = 0;
  private timers: Timer[] = [];

  constructor(private startTimeMs = DEFAULT_START_TIME_MS) {}

  getTimeMs() {
    return Math.floor(this.startTimeMs + this.elapsedMs);
  }

  getMonotonicTimeMs() {
    return this.elapsedMs;
  }

  /** Changes the date as a user would. Monotonic time and timers are unaffected. */
  setTime(timeMs: number) {
    this.startTimeMs = timeMs - this.elapsedMs;
  }

  /** Passes time without firing timers, as while the operating system suspends the app. */
  skipTime(durationMs: number) {
    this.elapsedMs += durationMs;
  }

  startTimer(delayMs: number, callback: () => void) {
    const timer = { dueTimeMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers = [...this.timers, timer].sort((left, right) => left.dueTimeMs - right.dueTimeMs);
    return () => {
      this.timers = this.timers.filter((pendingTimer) => pendingTimer !== timer);
    };
  }

  /** Fires every timer that is due within `durationMs`. */
  async advanceTime(durationMs: number) {
    await this.runUntilSettled(
      new Promise<void>((resolve) => this.startTimer(durationMs, resolve)),
    );
  }

  /** Fires timers in order until `promise` settles, and returns its result. */
  async runUntilSettled<Result>(promise: Promise<Result>) {
    const deadlineMs = this.elapsedMs + MAX_RUN_DURATION_MS;
    const progress = { isSettled: false };
    const markSettled = () => {
      progress.isSettled = true;
    };
    promise.then(markSettled, markSettled);

    await flushMicrotasks();
    while (!progress.isSettled) {
      const timer = this.timers.shift();
      if (!timer || timer.dueTimeMs > deadlineMs) {
        throw new Error(`promise is still pending at ${this.elapsedMs} ms of virtual time`);
      }
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueTimeMs);
      timer.callback();
      await flushMicrotasks();
    }
    return promise;
  }
}
