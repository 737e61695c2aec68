import type { QuantityId } from '../../../catalog/liveData/quantities';
import type { Fault } from '../../../db/faults';
import type { Finding, Verdicts } from '../../../db/usedCarFindings';
import { locateFaults } from '../../diagnostics/faultRules';
import { listMonitorStates } from '../../diagnostics/summarizeScan';
import type { CarRecords } from '../carRecords';
import {
  countFlagged,
  createEvidenceFault,
  findValue,
  listEvidenceValues,
  type LimitTests,
} from '../evidence';

export const CLEAR_QUANTITIES: readonly QuantityId[] = ['distanceSinceClear', 'warmUpsSinceClear'];

/** About a week of driving, in which the slowest self-tests may not have found a fault again. */
const RECENT_CLEAR_DISTANCE_KM = 200;
const RECENT_CLEAR_WARM_UP_COUNT = 10;
/** With one counter this high, the other is low only because it has wrapped or is not counting. */
const OLD_CLEAR_DISTANCE_KM = 5000;
const OLD_CLEAR_WARM_UP_COUNT = 100;
/** Emission inspections accept one incomplete monitor, since some need rare conditions. */
const MAX_INCOMPLETE_MONITOR_COUNT = 1;
/** Where the counters show no recent clear, a diesel's NOx and filter monitors can both be due. */
const MAX_INCOMPLETE_MONITOR_COUNT_WITH_COUNTERS = 2;

const LIMIT_TESTS: LimitTests = {
  distanceSinceClear: (distanceKm) => distanceKm < RECENT_CLEAR_DISTANCE_KM,
  warmUpsSinceClear: (count) => count < RECENT_CLEAR_WARM_UP_COUNT,
};

type ClearEvidence = Pick<Finding<'recentClear'>, 'values' | 'monitors' | 'faults'>;

function isLastClearOld({ readings }: CarRecords): boolean {
  return (
    (findValue(readings, 'distanceSinceClear') ?? 0) >= OLD_CLEAR_DISTANCE_KM ||
    (findValue(readings, 'warmUpsSinceClear') ?? 0) >= OLD_CLEAR_WARM_UP_COUNT
  );
}

/** A clear erases the confirmed code, and only the car can erase its permanent copy. */
function isLeftByClear({ obdLists }: Fault): boolean {
  return obdLists.includes('permanent') && !obdLists.includes('confirmed');
}

function getVerdict({ values, monitors, faults }: ClearEvidence): Verdicts['recentClear'] {
  const hasCounters = values.length > 0;
  const incompleteCount = monitors.filter(({ isComplete }) => !isComplete).length;
  const maxIncompleteCount = hasCounters
    ? MAX_INCOMPLETE_MONITOR_COUNT_WITH_COUNTERS
    : MAX_INCOMPLETE_MONITOR_COUNT;

  if (countFlagged(values) > 0) return { result: 'flagged', reason: 'clearedRecently' };
  if (faults.length > 0) return { result: 'flagged', reason: 'permanentCodes' };
  if (incompleteCount > maxIncompleteCount) {
    return { result: 'flagged', reason: 'monitorsIncomplete' };
  }
  // One drive can complete every monitor, so they alone do not rule a clear out.
  return hasCounters
    ? { result: 'passed', reason: 'notClearedRecently' }
    : { result: 'notRead', reason: 'notReported' };
}

export function evaluateRecentClear(records: CarRecords): Finding<'recentClear'> {
  const { scan } = records;
  const permanentFaults = locateFaults(scan, ({ faults }) => faults.filter(isLeftByClear));
  const limitTests = isLastClearOld(records) ? {} : LIMIT_TESTS;
  const evidence: ClearEvidence = {
    values: listEvidenceValues(records, CLEAR_QUANTITIES, limitTests),
    monitors: listMonitorStates(scan),
    faults: permanentFaults.map((fault) => createEvidenceFault(scan, fault)),
  };
  return { checkId: 'recentClear', ...getVerdict(evidence), ...evidence };
}
