import type { Scheduler } from '../scheduler';

/** One command while the adapter is busy with it. It has at most one timer and one bus listener. */
export class Operation {
  private readonly lines: string[] = [];
  private cancelTimer: (() => void) | undefined;
  private removeBusListener: (() => void) | undefined;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly onFinish: (lines: string[]) => void,
  ) {}

  printLines(...lines: string[]): void {
    this.lines.push(...lines);
  }

  restartTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.scheduler.scheduleEvent(delayMs, callback);
  }

  setBusSubscription(removeBusListener: () => void): void {
    this.removeBusListener = removeBusListener;
  }

  /** Prints `lines` and the prompt. */
  finish(...lines: string[]): void {
    this.cancel();
    this.onFinish([...this.lines, ...lines]);
  }

  /** Ends the operation without output. */
  cancel(): void {
    this.cancelTimer?.();
    this.removeBusListener?.();
  }
}
