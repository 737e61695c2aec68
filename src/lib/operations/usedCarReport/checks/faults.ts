import { getFaultGuidance } from '../../../catalog/dtc/faultGuidance';
import type { Scan } from '../../../db/scans';
import type { EvidenceFault, Finding, Verdicts } from '../../../db/usedCarFindings';
import {
  getFaultIdentity,
  listCountedFaults,
  locateFaults,
  type LocatedFault,
} from '../../diagnostics/faultRules';
import { isFullyRead, isScanComplete } from '../../diagnostics/summarizeScan';
import type { CarRecords } from '../carRecords';
import { countFlagged, createEvidenceFault, getModuleReference } from '../evidence';

/** Most used cars hold a past fault in a comfort system. It is listed, but not flagged. */
function isMinorPastFault(scan: Scan, { module, fault }: LocatedFault): boolean {
  const isPast = fault.status === 'stored' && fault.isStatusReported && !fault.isLampRequested;
  const { urgency } = getFaultGuidance(getFaultIdentity(scan, fault), module.kind);
  return isPast && fault.obdLists.length === 0 && urgency === 'routine';
}

function getVerdict(scan: Scan, faults: readonly EvidenceFault[]): Verdicts['faults'] {
  if (countFlagged(faults) > 0) return { result: 'flagged', reason: 'faultsFound' };
  if (!isScanComplete(scan)) return { result: 'notRead', reason: 'modulesUnread' };
  return { result: 'passed', reason: faults.length > 0 ? 'minorFaults' : 'noFaults' };
}

export function evaluateFaults({ scan }: CarRecords): Finding<'faults'> {
  const faults = locateFaults(scan, listCountedFaults).map((fault) => ({
    ...createEvidenceFault(scan, fault),
    isFlagged: !isMinorPastFault(scan, fault),
  }));
  const unreadModules = scan.modules.filter((module) => !isFullyRead(scan, module));
  return {
    checkId: 'faults',
    ...getVerdict(scan, faults),
    faults,
    readModuleCount: scan.modules.length - unreadModules.length,
    unreadModules: unreadModules.map(getModuleReference),
  };
}
