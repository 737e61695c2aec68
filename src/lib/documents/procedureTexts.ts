import {
  PROCEDURE_FLOWS,
  TIRE_SENSOR_SLOTS,
  type PreconditionId,
  type ProcedureCode,
} from '../catalog/procedureFlows';
import { QUANTITIES, type QuantityId } from '../catalog/quantities';
import {
  getRunDurationMs,
  isRunActive,
  type PreconditionCheck,
  type ProcedureRun,
  type Readings,
  type RunReason,
  type RunState,
} from '../db/procedureRuns';
import type { Localizer } from '../i18n/localizer';
import { PRECONDITION_LIMITS } from '../operations/procedures/preconditions';
import { getMeasurement } from '../operations/procedures/readings';
import type { Measurement } from '../units/measurement';
import type { DocumentStatus, DocumentTone, LabeledText } from './exportDocument';

interface OutcomeText {
  title: string;
  nextStep: string;
}

type RunReadings = Pick<
  ProcedureRun,
  'procedure' | 'readingsBefore' | 'readingsAfter' | 'sensorIds'
>;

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

/** These change from moment to moment, so comparing them says nothing about the result. */
const MOMENTARY_QUANTITIES: readonly QuantityId[] = [
  'engineSpeed',
  'vehicleSpeed',
  'wheelSpeedFrontLeft',
  'wheelSpeedFrontRight',
  'wheelSpeedRearLeft',
  'wheelSpeedRearRight',
  'steeringAngle',
  'exhaustTemperature1',
];

export function formatPrecondition(id: PreconditionId, localizer: Localizer): string {
  const limit = LIMITS_BY_PRECONDITION[id];
  return localizer.formatMessage(`procedures.preconditions.${id}.label`, {
    limit: limit ? localizer.formatMeasurement(limit) : '',
  });
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Such as "Engine running, parked, battery over 12.2 V". */
export function summarizePreconditions(procedure: ProcedureCode, localizer: Localizer): string {
  return PROCEDURE_FLOWS[procedure].preconditions
    .filter((id) => SUMMARIZED_PRECONDITION_IDS.includes(id))
    .map((id) => formatPrecondition(id, localizer))
    .map((label, index) => (index === 0 ? label : lowerFirstLetter(label)))
    .join(', ');
}

function describeBlockingCheck(check: PreconditionCheck, localizer: Localizer): OutcomeText {
  const { formatMessage, formatMeasurement } = localizer;
  const { id, status, measurement } = check;
  if (status === 'unknown') {
    const condition = lowerFirstLetter(formatPrecondition(id, localizer));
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

export function describeRunState(state: RunState, { formatMessage }: Localizer): DocumentStatus {
  return { label: formatMessage(`service.states.${state}`), tone: STATE_TONES[state] };
}

export function describeRunReason(reason: RunReason, localizer: Localizer): OutcomeText {
  if (reason.kind === 'precondition') return describeBlockingCheck(reason.check, localizer);
  const prefix =
    reason.kind === 'error'
      ? (`errors.${reason.code}` as const)
      : (`procedures.outcomes.${reason.code}` as const);
  return {
    title: localizer.formatMessage(`${prefix}.title`),
    nextStep: localizer.formatMessage(`${prefix}.nextStep`),
  };
}

export function describeRunOutcome(run: ProcedureRun, localizer: Localizer): OutcomeText {
  const { formatMessage } = localizer;
  if (run.reason) return describeRunReason(run.reason, localizer);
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

function formatReading(
  readings: Readings,
  quantity: QuantityId,
  { formatMeasurement }: Localizer,
): string | undefined {
  const measurement = getMeasurement(readings, quantity);
  return measurement && formatMeasurement(measurement, QUANTITIES[quantity].fractionDigits);
}

function formatChange(
  run: RunReadings,
  quantity: QuantityId,
  localizer: Localizer,
): string | undefined {
  const before = formatReading(run.readingsBefore, quantity, localizer);
  const after = formatReading(run.readingsAfter, quantity, localizer);
  if (before === undefined || before === after) return before;
  if (after === undefined) return localizer.formatMessage('service.result.beforeOnly', { before });
  return localizer.formatMessage('service.result.change', { before, after });
}

function listTireSensors(run: RunReadings, localizer: Localizer): LabeledText[] {
  const joinParts = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
  return TIRE_SENSOR_SLOTS.flatMap((number, index) => {
    const sensorId = run.sensorIds[index];
    const value = joinParts(
      formatReading(run.readingsAfter, `tirePressureSensor${number}`, localizer),
      formatReading(run.readingsAfter, `tireTemperatureSensor${number}`, localizer),
    );
    if (!sensorId && !value) return [];
    return {
      label: joinParts(localizer.formatMessage('service.sensors.name', { number }), sensorId),
      value: value || localizer.formatMessage('procedures.findingResults.notReported'),
    };
  });
}

/** One row for each reading, as "before → after" where the two differ. */
export function listReadingChanges(run: RunReadings, localizer: Localizer): LabeledText[] {
  if (run.procedure === 'tireSensorReading') return listTireSensors(run, localizer);
  return PROCEDURE_FLOWS[run.procedure].quantities
    .filter((quantity) => !QUANTITIES[quantity].isFlag && !MOMENTARY_QUANTITIES.includes(quantity))
    .flatMap((quantity) => {
      const value = formatChange(run, quantity, localizer);
      return value ? { label: localizer.formatMessage(`quantities.${quantity}`), value } : [];
    });
}

function listEnteredValues(
  { input, sensorIds }: ProcedureRun,
  localizer: Localizer,
): LabeledText[] {
  const { formatMessage, formatMeasurement } = localizer;
  const listIds = (ids: readonly string[], labelId: 'id' | 'newId'): LabeledText[] =>
    ids.map((value, index) => ({
      label: formatMessage(`service.sensors.${labelId}`, { number: index + 1 }),
      value,
    }));
  if (input.sensorIds) return [...listIds(sensorIds, 'id'), ...listIds(input.sensorIds, 'newId')];
  if (!input.battery) return [];

  const { capacityAh, technology, serialNumber } = input.battery;
  return [
    {
      label: formatMessage('service.battery.capacity'),
      value: formatMeasurement({ value: capacityAh, unit: 'Ah' }),
    },
    {
      label: formatMessage('service.battery.technology'),
      value: formatMessage(`service.battery.technologies.${technology}`),
    },
    { label: formatMessage('service.battery.serialNumber'), value: serialNumber },
  ];
}

function listZeroPoints({ zeroPoints }: ProcedureRun, localizer: Localizer): LabeledText[] {
  if (!zeroPoints) return [];
  const { formatMessage, formatNumber } = localizer;
  return [
    ...zeroPoints.accelerationsG.map((value, index) => ({
      label: formatMessage('service.result.accelerationZeroPoint', { number: index + 1 }),
      value: `${formatNumber(value, 2)} g`,
    })),
    {
      label: formatMessage('service.result.yawRateZeroPoint'),
      value: `${formatNumber(zeroPoints.yawRateDegreesPerSecond)} °/s`,
    },
  ];
}

export function listFindings(
  { findings }: ProcedureRun,
  { formatMessage }: Localizer,
): LabeledText[] {
  return findings.map(({ id, result }) => ({
    label: formatMessage(`procedures.findings.${id}`),
    value: formatMessage(`procedures.findingResults.${result}`),
  }));
}

/** Everything about `run` other than its outcome, findings and readings. */
export function listRunDetails(run: ProcedureRun, localizer: Localizer): LabeledText[] {
  const { formatMessage, formatDateTime, formatDuration } = localizer;
  const durationMs = getRunDurationMs(run);
  const details = [
    ...listEnteredValues(run, localizer),
    ...listZeroPoints(run, localizer),
    {
      label: formatMessage('service.result.method'),
      value: formatMessage(`service.modes.${run.mode}`),
    },
    { label: formatMessage('service.result.started'), value: formatDateTime(run.startedAt) },
  ];
  if (durationMs !== null) {
    details.push({
      label: formatMessage('service.result.duration'),
      value: formatDuration(durationMs),
    });
  }
  if (run.isStopConfirmed !== null) {
    details.push({
      label: formatMessage('service.result.stopCommand'),
      value: formatMessage(
        `service.result.${run.isStopConfirmed ? 'stopConfirmed' : 'stopUnconfirmed'}`,
      ),
    });
  }
  return details;
}
