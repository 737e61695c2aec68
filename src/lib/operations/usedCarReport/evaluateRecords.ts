import type { QuantityId } from '../../catalog/liveData/quantities';
import type { Finding } from '../../db/usedCarFindings';
import type { CarRecords } from './carRecords';
import { CRASH_QUANTITIES, evaluateAirbag } from './checks/airbag';
import { BATTERY_QUANTITIES, evaluateBattery } from './checks/battery';
import { DPF_QUANTITIES, evaluateDpf } from './checks/dpf';
import { evaluateFaults } from './checks/faults';
import { evaluateMileage } from './checks/mileage';
import { CLEAR_QUANTITIES, evaluateRecentClear } from './checks/recentClear';
import { evaluateService, SERVICE_QUANTITIES } from './checks/service';
import { evaluateVin } from './checks/vin';
import { listMileageRecords, MILEAGE_QUANTITIES } from './mileageRecords';

interface Check {
  createFinding: (records: CarRecords) => Finding | null;
  quantities: readonly QuantityId[];
  /** Whether any module can change the result, so that only a finished read can pass. */
  needsEveryModule?: boolean;
}

/** In display order. */
const CHECKS: readonly Check[] = [
  {
    createFinding: (records) => evaluateMileage(listMileageRecords(records)),
    quantities: MILEAGE_QUANTITIES,
    needsEveryModule: true,
  },
  { createFinding: evaluateRecentClear, quantities: CLEAR_QUANTITIES },
  { createFinding: evaluateAirbag, quantities: CRASH_QUANTITIES, needsEveryModule: true },
  { createFinding: evaluateVin, quantities: [], needsEveryModule: true },
  { createFinding: evaluateFaults, quantities: [], needsEveryModule: true },
  { createFinding: evaluateService, quantities: SERVICE_QUANTITIES },
  { createFinding: evaluateBattery, quantities: BATTERY_QUANTITIES },
  { createFinding: evaluateDpf, quantities: DPF_QUANTITIES },
];

export const CHECKED_QUANTITIES = CHECKS.flatMap(({ quantities }) => quantities);

/** Partial records can justify a flag, but neither a pass nor "the car does not report it". */
export function markUnfinished(finding: Finding): Finding {
  return finding.result === 'flagged'
    ? finding
    : { ...finding, result: 'notRead', reason: 'unfinished' };
}

/** Whether an unfinished read has reached every source of `check`. */
function hasAllRecords(check: Check, { pendingQuantities }: CarRecords): boolean {
  return !check.needsEveryModule && !check.quantities.some((id) => pendingQuantities.includes(id));
}

/** One finding for each check that applies to the car. */
export function evaluateRecords(records: CarRecords): Finding[] {
  return CHECKS.flatMap((check) => {
    const finding = check.createFinding(records);
    if (!finding) return [];
    const isProvenPass = finding.result === 'passed' && hasAllRecords(check, records);
    return records.outcome === 'finished' || isProvenPass ? finding : markUnfinished(finding);
  });
}
