import type { StepId } from '../../catalog/procedures/procedureFlows';
import { waitForDelay, type Clock } from '../../device/clock';
import { createOutcomeError } from './procedureError';

/** Time spent waiting for the car, or without progress in a drive, after which a run fails. */
export const RUN_TIMEOUT_MS = 10 * 60 * 1000;

/** The checks between a tap and the start request take a few seconds, also on a slow link. */
const REQUEST_LIFETIME_MS = 60_000;

/** Carries events from outside into one run. Its waits reject once the run is interrupted. */
export class RunControl {
  private readonly controller = new AbortController();
  private readonly confirmedStepIds = new Set<StepId>();
  private interruption: Error | null = null;
  private backgroundStartTimeMs: number | null = null;
  private backgroundDurationMs = 0;
  private requestExpiryTimeMs: number;
  private notifyChange: (() => void) | undefined;

  constructor(private readonly clock: Clock) {
    this.requestExpiryTimeMs = clock.getMonotonicTimeMs() + REQUEST_LIFETIME_MS;
  }

  cancelRun(): void {
    this.interruptRun(createOutcomeError('cancelled'));
  }

  /** The first `error` is the one that ends the run. */
  interruptRun(error: Error): void {
    this.interruption ??= error;
    this.controller.abort();
    this.notifyChange?.();
  }

  /** Takes `stepId` so that a double tap cannot also confirm the next step. */
  confirmStep(stepId: StepId): void {
    this.confirmedStepIds.add(stepId);
    this.requestExpiryTimeMs = this.clock.getMonotonicTimeMs() + REQUEST_LIFETIME_MS;
    this.notifyChange?.();
  }

  setInBackground(isInBackground: boolean): void {
    const timeMs = this.clock.getMonotonicTimeMs();
    if (this.backgroundStartTimeMs !== null) {
      this.backgroundDurationMs += timeMs - this.backgroundStartTimeMs;
    }
    this.backgroundStartTimeMs = isInBackground ? timeMs : null;
    if (isInBackground) this.requestExpiryTimeMs = timeMs;
    this.notifyChange?.();
  }

  /** Monotonic time that does not advance while the app is in the background. */
  getForegroundTimeMs(): number {
    const timeMs = this.backgroundStartTimeMs ?? this.clock.getMonotonicTimeMs();
    return timeMs - this.backgroundDurationMs;
  }

  isStepConfirmed(stepId: StepId): boolean {
    return this.confirmedStepIds.has(stepId);
  }

  assertNotInterrupted(): void {
    if (this.interruption) throw this.interruption;
  }

  /** A suspended app can resume hours after the user's last tap, which must then start nothing. */
  assertRequestIsCurrent(): void {
    this.assertNotInterrupted();
    if (this.clock.getMonotonicTimeMs() >= this.requestExpiryTimeMs) {
      throw createOutcomeError('leftBeforeStart');
    }
  }

  async waitForInterval(intervalMs: number): Promise<void> {
    await waitForDelay(this.clock, intervalMs, this.controller.signal);
    this.assertNotInterrupted();
  }

  waitForConfirmation(stepId: StepId): Promise<void> {
    return this.waitUntil(() => this.isStepConfirmed(stepId));
  }

  waitForForeground(): Promise<void> {
    return this.waitUntil(() => this.backgroundStartTimeMs === null);
  }

  private async waitUntil(isSatisfied: () => boolean): Promise<void> {
    while (!this.interruption && !isSatisfied()) {
      await new Promise<void>((resolve) => {
        this.notifyChange = resolve;
      });
    }
    this.assertNotInterrupted();
  }
}
