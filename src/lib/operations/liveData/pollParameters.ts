import { waitForDelay } from '../../device/clock';
import { decodeSignal } from '../../protocol/signal';
import type { ConnectedCar } from '../connection/connectedCar';
import { detectIgnition } from '../connection/readVehicleState';
import type { LiveParameter } from './liveParameter';
import { isRecordFailure, RecordReader, type Batch, type RecordResult } from './recordReader';
import { listRecordRequests, type RecordRequest } from './recordRequests';

export const MAX_POLLED_PARAMETER_COUNT = 8;

/** The cap of 4 Hz. */
const MIN_SAMPLE_INTERVAL_MS = 250;
/** A failing record waits 250 ms, 1 s, 4 s and then 16 s for its next request. */
const BACKOFF_FACTOR = 4;
const MAX_BACKOFF_MS = 16_000;
const IGNITION_PROBE_INTERVAL_MS = 2000;

/** `busy` lasts while a write, clear or procedure holds the connection. */
export type PollStatus = 'live' | 'ignitionOff' | 'busy';

export interface Sample {
  /** The monotonic time of the request. */
  timeMs: number;
  /** Null when the car sent no plausible value. */
  value: number | null;
}

export interface PollOptions {
  signal: AbortSignal;
  onSample: (parameterId: string, sample: Sample) => void;
  onStatusChange?: (status: PollStatus) => void;
}

class Poller {
  private readonly reader: RecordReader;
  private readonly dueTimesMs = new Map<RecordRequest, number>();
  /** Has an entry for each request that failed the last time. */
  private readonly failureCounts = new Map<RecordRequest, number>();
  private status: PollStatus = 'live';

  constructor(
    private readonly car: ConnectedCar,
    private readonly requests: readonly RecordRequest[],
    private readonly options: PollOptions,
  ) {
    this.reader = new RecordReader(car);
  }

  async runUntilAborted(): Promise<void> {
    while (!this.options.signal.aborted) {
      if (this.isConnectionBusy()) {
        this.setStatus('busy');
        await this.waitUntil(this.getTimeMs() + MIN_SAMPLE_INTERVAL_MS);
      } else if (this.status === 'ignitionOff') {
        await this.checkIgnition();
      } else {
        this.setStatus('live');
        await this.runCycle();
      }
    }
    // An exclusive activity can depend on the session.
    if (!this.isConnectionBusy()) await this.reader.closeSessions();
  }

  private async runCycle(): Promise<void> {
    const batches = this.planCycle();
    if (batches.length === 0) return this.waitUntil(this.getTimeMs() + MIN_SAMPLE_INTERVAL_MS);

    for (const batch of batches) {
      await this.waitUntil(Math.max(...batch.map((request) => this.getDueTimeMs(request))));
      if (!this.canSend()) return;
      const timeMs = this.getTimeMs();
      const results = await this.reader.readBatch(batch, () => this.canSend());
      if (this.options.signal.aborted) return;
      results.forEach((result, request) => this.handleResult(request, result, timeMs));
    }
    if (this.failureCounts.size === this.requests.length && this.canSend()) {
      await this.checkIgnition();
    }
  }

  /** A cycle retries at most one failing request, alone, so that no batch fails with it. */
  private planCycle(): Batch[] {
    const batches = this.reader.planBatches(
      this.requests.filter((request) => !this.failureCounts.has(request)),
    );
    const [nextRetry] = [...this.failureCounts.keys()].sort(
      (left, right) => this.getDueTimeMs(left) - this.getDueTimeMs(right),
    );
    if (nextRetry && this.getDueTimeMs(nextRetry) <= this.getTimeMs()) batches.push([nextRetry]);
    return batches;
  }

  private handleResult(request: RecordRequest, result: RecordResult, timeMs: number): void {
    const hasFailed = isRecordFailure(result);
    const failureCount = this.failureCounts.get(request) ?? 0;
    const delayMs = MIN_SAMPLE_INTERVAL_MS * (hasFailed ? BACKOFF_FACTOR ** failureCount : 1);
    this.dueTimesMs.set(request, timeMs + Math.min(delayMs, MAX_BACKOFF_MS));
    if (hasFailed) this.failureCounts.set(request, failureCount + 1);
    else this.failureCounts.delete(request);

    for (const parameter of request.parameters) {
      const value = hasFailed ? null : (decodeSignal(parameter, result)?.value ?? null);
      this.options.onSample(parameter.id, { timeMs, value });
    }
  }

  private async checkIgnition(): Promise<void> {
    const isIgnitionOn = await detectIgnition(this.car.connection);
    this.setStatus(isIgnitionOn ? 'live' : 'ignitionOff');
    if (isIgnitionOn) return;
    this.failureCounts.clear();
    this.dueTimesMs.clear();
    await this.waitUntil(this.getTimeMs() + IGNITION_PROBE_INTERVAL_MS);
  }

  private setStatus(status: PollStatus): void {
    if (status !== this.status && !this.options.signal.aborted) {
      this.options.onStatusChange?.(status);
    }
    this.status = status;
  }

  private isConnectionBusy(): boolean {
    return this.car.connection.getState().activity !== null;
  }

  private canSend(): boolean {
    return !this.options.signal.aborted && !this.isConnectionBusy();
  }

  private getTimeMs(): number {
    return this.car.connection.clock.getMonotonicTimeMs();
  }

  private getDueTimeMs(request: RecordRequest): number {
    return this.dueTimesMs.get(request) ?? -Infinity;
  }

  /** Loops because a timer can fire a fraction of a millisecond early. */
  private async waitUntil(timeMs: number): Promise<void> {
    const { signal } = this.options;
    while (this.getTimeMs() < timeMs && !signal.aborted) {
      await waitForDelay(this.car.connection.clock, Math.ceil(timeMs - this.getTimeMs()), signal);
    }
  }
}

/** Samples `parameters` until `options.signal` aborts. Rejects only when the link fails. */
export async function pollParameters(
  car: ConnectedCar,
  parameters: readonly LiveParameter[],
  options: PollOptions,
): Promise<void> {
  if (parameters.length > MAX_POLLED_PARAMETER_COUNT) {
    throw new RangeError(
      `parameters has ${parameters.length} items; expected at most ${MAX_POLLED_PARAMETER_COUNT}`,
    );
  }
  await new Poller(car, listRecordRequests(parameters), options).runUntilAborted();
}
