import type { QuantityId } from '../../../catalog/liveData/quantities';
import type { EvidenceValue, Finding, Verdicts } from '../../../db/usedCarFindings';
import type { CarRecords } from '../carRecords';
import { countFlagged, findValue, listEvidenceValues, type LimitTests } from '../evidence';

const ELAPSED_QUANTITIES: readonly QuantityId[] = [
  'distanceSinceOilService',
  'daysSinceOilService',
  'distanceSinceInspection',
  'daysSinceInspection',
];
const COUNTDOWN_QUANTITIES: readonly QuantityId[] = [
  'distanceToService',
  'daysToService',
  'oilLife',
];
const REMINDER_QUANTITIES = [...ELAPSED_QUANTITIES, ...COUNTDOWN_QUANTITIES];

export const SERVICE_QUANTITIES: readonly QuantityId[] = [
  ...REMINDER_QUANTITIES,
  'inspectionIntervalDistance',
  'inspectionIntervalDays',
  'brakePadLifeFront',
  'brakePadLifeRear',
];

/** The LongLife interval. A car on it still stores the shorter fixed oil interval, unused. */
const LONGEST_INTERVAL_KM = 30_000;
const LONGEST_INTERVAL_DAYS = 730;

function createLimitTests({ readings }: CarRecords): LimitTests {
  // A car that counts down to its own service knows its interval better than the limits above.
  const hasCountdown = readings.some(({ quantity }) => COUNTDOWN_QUANTITIES.includes(quantity));
  const inspectionKm = findValue(readings, 'inspectionIntervalDistance') ?? LONGEST_INTERVAL_KM;
  const inspectionDays = findValue(readings, 'inspectionIntervalDays') ?? LONGEST_INTERVAL_DAYS;
  const isNegative = (value: number): boolean => value < 0;
  const isZero = (percentage: number): boolean => percentage === 0;
  return {
    distanceSinceOilService: (distanceKm) => !hasCountdown && distanceKm > LONGEST_INTERVAL_KM,
    daysSinceOilService: (dayCount) => !hasCountdown && dayCount > LONGEST_INTERVAL_DAYS,
    distanceSinceInspection: (distanceKm) => distanceKm > inspectionKm,
    daysSinceInspection: (dayCount) => dayCount > inspectionDays,
    distanceToService: isNegative,
    daysToService: isNegative,
    oilLife: isZero,
    brakePadLifeFront: isZero,
    brakePadLifeRear: isZero,
  };
}

function getVerdict(values: readonly EvidenceValue[]): Verdicts['service'] {
  if (countFlagged(values) > 0) return { result: 'flagged', reason: 'serviceOverdue' };
  return values.some(({ quantity }) => REMINDER_QUANTITIES.includes(quantity))
    ? { result: 'passed', reason: 'serviceNotDue' }
    : { result: 'notRead', reason: 'notReported' };
}

export function evaluateService(records: CarRecords): Finding<'service'> {
  const values = listEvidenceValues(records, SERVICE_QUANTITIES, createLimitTests(records));
  return { checkId: 'service', ...getVerdict(values), values };
}
