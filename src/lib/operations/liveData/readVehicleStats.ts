import type { QuantityId } from '../../catalog/liveData/quantities';
import type { Measurement } from '../../units/measurement';
import type { ConnectedCar } from '../connection/connectedCar';
import type { ParameterReading } from './liveParameter';
import { findReading, readQuantities } from './readParameters';

const STAT_QUANTITIES: readonly QuantityId[] = [
  'batteryVoltage',
  'odometer',
  'distanceToService',
  'inspectionIntervalDistance',
  'distanceSinceInspection',
  'daysToService',
  'inspectionIntervalDays',
  'daysSinceInspection',
  'oilLife',
  'distanceSinceOilService',
];

/** 15,000 km a year. It decides whether the distance or the time to a service ends first. */
const TYPICAL_KILOMETRES_PER_DAY = 41;

export interface ServiceStat extends Measurement {
  /** `remaining` is a distance or a number of days, and is negative when the service is overdue. */
  kind: 'remaining' | 'oilLife' | 'distanceSinceOilService';
}

/** A value is null when the car does not report it. */
export interface VehicleStats {
  batteryVoltage: number | null;
  odometer: Measurement | null;
  service: ServiceStat | null;
}

/** The fixed oil interval is not used, because a car on flexible intervals ignores it. */
function getRemainingToService(readings: readonly ParameterReading[]): Measurement | null {
  const getValue = (quantity: QuantityId): number | undefined =>
    findReading(readings, quantity)?.value;
  // An unreported limit is infinite, so that the other one decides.
  const subtractValues = (intervalId: QuantityId, elapsedId: QuantityId): number => {
    const interval = getValue(intervalId);
    const elapsed = getValue(elapsedId);
    return interval === undefined || elapsed === undefined ? Infinity : interval - elapsed;
  };
  const distance =
    getValue('distanceToService') ??
    subtractValues('inspectionIntervalDistance', 'distanceSinceInspection');
  const days =
    getValue('daysToService') ?? subtractValues('inspectionIntervalDays', 'daysSinceInspection');
  if (days * TYPICAL_KILOMETRES_PER_DAY < distance) return { value: days, unit: 'days' };
  return Number.isFinite(distance) ? { value: distance, unit: 'km' } : null;
}

function getServiceStat(readings: readonly ParameterReading[]): ServiceStat | null {
  const remaining = getRemainingToService(readings);
  if (remaining) return { kind: 'remaining', ...remaining };
  for (const kind of ['oilLife', 'distanceSinceOilService'] as const) {
    const reading = findReading(readings, kind);
    if (reading) return { kind, value: reading.value, unit: reading.unit };
  }
  return null;
}

/** The mileage is the instrument cluster's where it has one, since the driver sees that one. */
export async function readVehicleStats(
  car: ConnectedCar,
  signal?: AbortSignal,
): Promise<VehicleStats> {
  const readings = await readQuantities(car, STAT_QUANTITIES, { signal });
  const clusterReadings = readings.filter(({ module }) => module.kind === 'instruments');
  return {
    batteryVoltage: findReading(readings, 'batteryVoltage')?.value ?? null,
    odometer: findReading([...clusterReadings, ...readings], 'odometer') ?? null,
    service: getServiceStat(readings),
  };
}
