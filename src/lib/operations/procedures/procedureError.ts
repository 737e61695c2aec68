import type { OutcomeCode, RunReason } from '../../db/procedureRuns';
import { describeError } from '../../i18n/describeError';

/** Ends a run with `reason`. */
export class ProcedureError extends Error {
  readonly reason: RunReason;

  constructor(reason: RunReason) {
    super(`The run ended with reason ${JSON.stringify(reason)}`);
    this.reason = reason;
  }
}

export function createOutcomeError(code: OutcomeCode): ProcedureError {
  return new ProcedureError({ kind: 'outcome', code });
}

export function getRunReason(error: unknown): RunReason {
  if (error instanceof ProcedureError) return error.reason;
  return { kind: 'error', code: describeError(error).kind };
}

export function isCancellation(reason: RunReason): boolean {
  return reason.kind === 'outcome' && reason.code === 'cancelled';
}

/** Whether the app lost contact with the car, so that it does not know how the car was left. */
export function isInterruption(reason: RunReason): boolean {
  return (
    reason.kind !== 'precondition' &&
    ['connectionLost', 'adapterTimeout', 'appClosed'].includes(reason.code)
  );
}
