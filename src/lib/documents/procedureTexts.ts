import {
  PROCEDURE_FLOWS,
  type PreconditionId,
  type ProcedureCode,
} from '../catalog/procedures/procedureFlows';
import {
  isRunActive,
  type PreconditionCheck,
  type ProcedureRun,
  type RunReason,
  type RunState,
} from '../db/procedureRuns';
import type { Localizer } from '../i18n/localizer';
import { PRECONDITION_LIMITS } from '../operations/procedures/preconditions';
import type { Measurement } from '../units/measurement';
import type { DocumentStatus, DocumentTone } from './exportDocument';

interface OutcomeText {
  title: string;
  nextStep: string;
}

const STATE_TONES: Readonly<Record<RunState, DocumentTone>> = {
  checking: 'accent',
  running: 'accent',
  succeeded: 'success',
  failed: 'danger',
  aborted: 'neutral',
};

/** Widens the type, so that any `PreconditionId` can be looked up. */
const LIMITS_BY_PRECONDITION: Partial<Record<PreconditionId, Measurement>> = PRECONDITION_LIMITS;

/** The preconditions that the user can establish. The checklist shows the others too. */
const SUMMARIZED_PRECONDITION_IDS: readonly PreconditionId[] = [
  'ignitionOn',
  'engineOff',
  'engineRunning',
  'parked',
  'routineVoltage',
  'writeVoltage',
  'engineWarm',
  'fuelLevel',
];

export function formatPrecondition(localizer: Localizer, id: PreconditionId): string {
  const limit = LIMITS_BY_PRECONDITION[id];
  return localizer.formatMessage(`procedures.preconditions.${id}.label`, {
    limit: limit ? localizer.formatMeasurement(limit) : '',
  });
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Such as "Engine running, parked, battery over 12.2 V". */
export function summarizePreconditions(localizer: Localizer, procedure: ProcedureCode): string {
  return PROCEDURE_FLOWS[procedure].preconditions
    .filter((id) => SUMMARIZED_PRECONDITION_IDS.includes(id))
    .map((id) => formatPrecondition(localizer, id))
    .map((label, index) => (index === 0 ? label : lowerFirstLetter(label)))
    .join(', ');
}

function describeBlockingCheck(localizer: Localizer, check: PreconditionCheck): OutcomeText {
  const { formatMessage, formatMeasurement } = localizer;
  const { id, status, measurement } = check;
  if (status === 'unknown') {
    const condition = lowerFirstLetter(formatPrecondition(localizer, id));
    return {
      title: formatMessage('procedures.unreadable.title', { condition }),
      nextStep: formatMessage('procedures.unreadable.nextStep'),
    };
  }
  const value = measurement ? formatMeasurement(measurement) : '';
  return {
    title: formatMessage(`procedures.preconditions.${id}.failure`, { value }),
    nextStep: formatMessage(`procedures.preconditions.${id}.advice`),
  };
}

export function describeRunState({ formatMessage }: Localizer, state: RunState): DocumentStatus {
  return { label: formatMessage(`service.states.${state}`), tone: STATE_TONES[state] };
}

export function describeRunReason(localizer: Localizer, reason: RunReason): OutcomeText {
  if (reason.kind === 'precondition') return describeBlockingCheck(localizer, reason.check);
  const prefix =
    reason.kind === 'error'
      ? (`errors.${reason.code}` as const)
      : (`procedures.outcomes.${reason.code}` as const);
  return {
    title: localizer.formatMessage(`${prefix}.title`),
    nextStep: localizer.formatMessage(`${prefix}.nextStep`),
  };
}

export function describeRunOutcome(localizer: Localizer, run: ProcedureRun): OutcomeText {
  const { formatMessage } = localizer;
  if (run.reason) return describeRunReason(localizer, run.reason);
  if (isRunActive(run)) {
    return {
      title: formatMessage('service.states.running'),
      nextStep: formatMessage('service.result.activeNextStep'),
    };
  }
  return {
    title: formatMessage('service.result.success'),
    nextStep: formatMessage(`procedures.flows.${run.procedure}.success`),
  };
}
