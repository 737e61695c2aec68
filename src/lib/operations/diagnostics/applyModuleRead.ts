import type { Fault } from '../../db/faults';
import type { Scan, ScanModule } from '../../db/scans';
import { findScanModule, isFaultCovered, isPermanentOnly, isSameFault } from './faultRules';

/** Adds `module` to `scan`, or replaces the module that has its address. */
export function replaceModule(scan: Scan, module: ScanModule): Scan {
  const modules = findScanModule(scan, module.address)
    ? scan.modules.map((other) => (other.address === module.address ? module : other))
    : [...scan.modules, module];
  return { ...scan, modules };
}

function updateRemainingFault(fault: Fault, earlierModule: ScanModule): Fault {
  const earlierFault = earlierModule.faults.find((other) => isSameFault(other, fault));
  if (!earlierFault) return fault;
  const updatedFault = { ...fault, freezeFrame: earlierFault.freezeFrame };
  const hasReturned = earlierModule.clearAttempt?.outcome === 'accepted' && !isPermanentOnly(fault);
  return hasReturned
    ? { ...updatedFault, status: 'active', isStatusReported: true, hasReturnedAfterClear: true }
    : updatedFault;
}

/**
 * Records a new read of one module in `scan`. Where the scan cleared that module, a fault that is
 * still there has returned, and one that is provably absent is kept as cleared.
 */
export function applyModuleRead(scan: Scan, module: ScanModule): Scan {
  const earlierModule = findScanModule(scan, module.address);
  if (!earlierModule?.clearAttempt) return replaceModule(scan, module);

  const { clearAttempt } = earlierModule;
  const absentFaults = earlierModule.faults
    .filter((earlierFault) => !module.faults.some((fault) => isSameFault(fault, earlierFault)))
    .map((fault) =>
      isFaultCovered(module, fault) ? { ...fault, clearedAt: clearAttempt.attemptedAt } : fault,
    );
  const remainingFaults = module.faults.map((fault) => updateRemainingFault(fault, earlierModule));
  return replaceModule(scan, {
    ...module,
    clearAttempt,
    faults: [...remainingFaults, ...absentFaults],
  });
}
