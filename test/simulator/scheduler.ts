import type { Clock } from '@/lib/device/clock';

import type { LinkModel } from './linkModel';

interface ScheduledEvent {
  dueTimeMs: number;
  callback: () => void;
}

/** Runs link and bus events on the clock or, on an instant link, in order in one microtask. */
export class Scheduler {
  private events: ScheduledEvent[] = [];
  private instantTimeMs = 0;

  constructor(
    readonly clock: Clock,
    public link: LinkModel,
  ) {}

  /** Returns a function that cancels the event. */
  scheduleEvent(delayMs: number, callback: () => void): () => void {
    if (!this.link.isInstant) return this.clock.startTimer(delayMs, callback);

    const event = { dueTimeMs: this.instantTimeMs + delayMs, callback };
    const laterIndex = this.events.findIndex(({ dueTimeMs }) => dueTimeMs > event.dueTimeMs);
    this.events.splice(laterIndex === -1 ? this.events.length : laterIndex, 0, event);
    void Promise.resolve().then(() => this.runEvents());
    return () => {
      this.events = this.events.filter((pendingEvent) => pendingEvent !== event);
    };
  }

  private runEvents(): void {
    for (let event = this.events.shift(); event; event = this.events.shift()) {
      this.instantTimeMs = event.dueTimeMs;
      event.callback();
    }
  }
}
