import type { Scan, ScanModule, ScanSummary } from '../../db/scans';
import type { MonitorState } from '../../protocol/obd/readiness';
import { compareScans } from './compareScans';
import { listClearedFaults, listCountedFaults, listPresentFaults } from './faultRules';

/** `partial` is a module of a supported make that gave its OBD-II codes but not its own memory. */
type ModuleStatus = 'ok' | 'faults' | 'partial' | 'noResponse' | 'notRead';

export function isFullyRead(scan: Scan, module: ScanModule): boolean {
  if (module.readFailure) return false;
  const isObdOnly = scan.family === null || module.canAddress === null;
  return isObdOnly || module.faultService !== null;
}

export function getModuleStatus(scan: Scan, module: ScanModule): ModuleStatus {
  if (module.readFailure) return module.readFailure === 'noResponse' ? 'noResponse' : 'notRead';
  if (listPresentFaults(module).length > 0) return 'faults';
  return isFullyRead(scan, module) ? 'ok' : 'partial';
}

/** A refusal or a corrupt response also proves that the module exists. */
export function hasAnswered({ readFailure }: ScanModule): boolean {
  return readFailure === null || readFailure === 'rejected' || readFailure === 'malformed';
}

export function isScanComplete(scan: Scan): boolean {
  return (
    scan.outcome === 'finished' &&
    scan.limitation === null &&
    scan.modules.every((module) => isFullyRead(scan, module))
  );
}

/** A monitor that several modules support is complete when all of them have completed it. */
export function listMonitorStates(scan: Scan): MonitorState[] {
  const states = scan.modules.flatMap((module) => module.readiness?.monitors ?? []);
  return [...new Set(states.map(({ id }) => id))].map((id) => ({
    id,
    isComplete: states.every((state) => state.id !== id || state.isComplete),
  }));
}

export function summarizeScan(scan: Scan, previousScan: Scan | null): ScanSummary {
  return {
    faultCount: scan.modules.flatMap(listCountedFaults).length,
    clearedFaultCount: scan.modules.flatMap(listClearedFaults).length,
    newFaultCount: previousScan && compareScans(previousScan, scan).newFaults.length,
    isComplete: isScanComplete(scan),
  };
}
