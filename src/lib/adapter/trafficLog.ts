import type { Clock } from '../device/clock';

const MAX_ENTRY_COUNT = 1000;
const MAX_ENTRY_LENGTH = 1000;

const DIRECTION_MARKERS = { sent: 'TX', received: 'RX', event: '--' } as const;

interface TrafficEntry {
  timeMs: number;
  direction: keyof typeof DIRECTION_MARKERS;
  text: string;
}

/** The most recent adapter traffic, kept in memory for support messages. It can contain the VIN. */
export class TrafficLog {
  private readonly entries: TrafficEntry[] = [];

  constructor(private readonly clock: Clock) {}

  addEntry(direction: TrafficEntry['direction'], text: string): void {
    const timeMs = this.clock.getTimeMs();
    this.entries.push({ timeMs, direction, text: text.slice(0, MAX_ENTRY_LENGTH) });
    if (this.entries.length > MAX_ENTRY_COUNT) this.entries.shift();
  }

  clearEntries(): void {
    this.entries.length = 0;
  }

  /** One line per entry, oldest first, with control characters escaped. Empty without traffic. */
  formatEntries(): string {
    return this.entries
      .map(({ timeMs, direction, text }) =>
        [new Date(timeMs).toISOString(), DIRECTION_MARKERS[direction], JSON.stringify(text)].join(
          ' ',
        ),
      )
      .join('\n');
  }
}
