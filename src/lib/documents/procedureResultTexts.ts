import { PROCEDURE_FLOWS, TIRE_SENSOR_SLOTS } from '../catalog/procedures/procedureFlows';
import { QUANTITIES, type QuantityId } from '../catalog/liveData/quantities';
import { getRunDurationMs, type ProcedureRun, type Readings } from '../db/procedureRuns';
import type { Localizer } from '../i18n/localizer';
import { getMeasurement } from '../operations/procedures/readings';
import type { LabeledText } from './exportDocument';

type RunReadings = Pick<
  ProcedureRun,
  'procedure' | 'readingsBefore' | 'readingsAfter' | 'sensorIds'
>;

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

function formatReading(
  { formatMeasurement }: Localizer,
  readings: Readings,
  quantity: QuantityId,
): string | undefined {
  const measurement = getMeasurement(readings, quantity);
  return measurement && formatMeasurement(measurement, QUANTITIES[quantity].fractionDigits);
}

function formatChange(
  localizer: Localizer,
  run: RunReadings,
  quantity: QuantityId,
): string | undefined {
  const before = formatReading(localizer, run.readingsBefore, quantity);
  const after = formatReading(localizer, run.readingsAfter, quantity);
  if (before === undefined || before === after) return before;
  if (after === undefined) return localizer.formatMessage('service.result.beforeOnly', { before });
  return localizer.formatMessage('service.result.change', { before, after });
}

function listTireSensors(localizer: Localizer, run: RunReadings): LabeledText[] {
  const joinParts = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
  return TIRE_SENSOR_SLOTS.flatMap((number, index) => {
    const sensorId = run.sensorIds[index];
    const value = joinParts(
      formatReading(localizer, run.readingsAfter, `tirePressureSensor${number}`),
      formatReading(localizer, run.readingsAfter, `tireTemperatureSensor${number}`),
    );
    if (!sensorId && !value) return [];
    return {
      label: joinParts(localizer.formatMessage('service.sensors.name', { number }), sensorId),
      value: value || localizer.formatMessage('procedures.findingResults.notReported'),
    };
  });
}

/** One row for each reading, as "before → after" where the two differ. */
export function listReadingChanges(localizer: Localizer, run: RunReadings): LabeledText[] {
  if (run.procedure === 'tireSensorReading') return listTireSensors(localizer, run);
  return PROCEDURE_FLOWS[run.procedure].quantities
    .filter((quantity) => !QUANTITIES[quantity].isFlag && !MOMENTARY_QUANTITIES.includes(quantity))
    .flatMap((quantity) => {
      const value = formatChange(localizer, run, quantity);
      return value ? { label: localizer.formatMessage(`quantities.${quantity}`), value } : [];
    });
}

function listEnteredValues(
  localizer: Localizer,
  { input, sensorIds }: ProcedureRun,
): LabeledText[] {
  const { formatMessage, formatMeasurement } = localizer;
  const listIds = (ids: readonly string[], labelId: 'previousId' | 'newId'): LabeledText[] =>
    ids.map((value, index) => ({
      label: formatMessage(`service.sensors.${labelId}`, { number: index + 1 }),
      value,
    }));
  if (input.sensorIds) {
    return [...listIds(input.sensorIds, 'newId'), ...listIds(sensorIds, 'previousId')];
  }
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

function listZeroPoints(localizer: Localizer, { zeroPoints }: ProcedureRun): LabeledText[] {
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
  { formatMessage }: Localizer,
  { findings }: ProcedureRun,
): LabeledText[] {
  return findings.map(({ id, result }) => ({
    label: formatMessage(`procedures.findings.${id}`),
    value: formatMessage(`procedures.findingResults.${result}`),
  }));
}

/** Everything about `run` other than its outcome, findings and readings. */
export function listRunDetails(localizer: Localizer, run: ProcedureRun): LabeledText[] {
  const { formatMessage, formatDateTime, formatDuration } = localizer;
  const durationMs = getRunDurationMs(run);
  const details = [
    ...listEnteredValues(localizer, run),
    ...listZeroPoints(localizer, run),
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
