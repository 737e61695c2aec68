import type { ModuleKind } from '../../../catalog/diagnostics/moduleKinds';
import type { QuantityId } from '../../../catalog/liveData/quantities';
import type { ScanModule } from '../../../db/scans';
import type { EvidenceValue, Finding, Verdicts } from '../../../db/usedCarFindings';
import { listCountedFaults, locateFaults } from '../../diagnostics/faultRules';
import type { CarRecords } from '../carRecords';
import {
  countFlagged,
  createEvidenceFault,
  listEvidenceValues,
  type LimitTests,
} from '../evidence';

export const CRASH_QUANTITIES: readonly QuantityId[] = [
  'crashCountFront',
  'crashCountDriverSide',
  'crashCountPassengerSide',
  'crashCountRear',
  'crashCountRollover',
];

const RESTRAINT_MODULE_KINDS: readonly ModuleKind[] = ['airbag', 'occupantSensor'];

const LIMIT_TESTS: LimitTests = Object.fromEntries(
  CRASH_QUANTITIES.map((quantity) => [quantity, (crashCount: number) => crashCount > 0]),
);

function getVerdict(
  modules: readonly ScanModule[],
  crashCounts: readonly EvidenceValue[],
): Verdicts['airbag'] {
  if (countFlagged(crashCounts) > 0) return { result: 'flagged', reason: 'crashRecorded' };
  if (modules.flatMap(listCountedFaults).length > 0) {
    return { result: 'flagged', reason: 'airbagFaults' };
  }
  const isRead =
    modules.some(({ kind }) => kind === 'airbag') &&
    modules.every(({ readFailure }) => readFailure === null);
  if (!isRead) return { result: 'notRead', reason: 'airbagUnread' };
  const hasEveryCounter = crashCounts.length === CRASH_QUANTITIES.length;
  return { result: 'passed', reason: hasEveryCounter ? 'noCrashes' : 'noAirbagFaults' };
}

export function evaluateAirbag(records: CarRecords): Finding<'airbag'> {
  const { scan } = records;
  const modules = scan.modules.filter(({ kind }) => RESTRAINT_MODULE_KINDS.includes(kind));
  const values = listEvidenceValues(records, CRASH_QUANTITIES, LIMIT_TESTS);
  const faults = locateFaults({ modules }, listCountedFaults).map((fault) =>
    createEvidenceFault(scan, fault),
  );
  return { checkId: 'airbag', ...getVerdict(modules, values), values, faults };
}
