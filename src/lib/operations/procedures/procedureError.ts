import type { OutcomeCode, ProcedureRun, RunReason } from '../../db/procedureRuns';
import { describeError, type ErrorKind } from '../../i18n/describeError';

const INTERRUPTION_CODES: readonly (ErrorKind | OutcomeCode)[] = [
  'connectionLost',
  'adapterTimeout',
  'appClosed',
];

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

/** Whether the app does not know in which state `run` left the car. */
export function wasRunInterrupted(run: Pick<ProcedureRun, 'reason' | 'isStopConfirmed'>): boolean {
  const { reason, isStopConfirmed } = run;
  if (isStopConfirmed !== null) return !isStopConfirmed;
  if (reason?.kind === 'error' && reason.isPartlyWritten) return true;
  return reason !== null && 'code' in reason && INTERRUPTION_CODES.includes(reason.code);
}
