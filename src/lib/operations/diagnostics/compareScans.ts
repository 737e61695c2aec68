import type { Fault } from '../../db/faults';
import type { Scan, ScanModule } from '../../db/scans';
import {
  findScanModule,
  isFaultCovered,
  isPermanentOnly,
  isSameFault,
  listCountedFaults,
  listPresentFaults,
  locateFaults,
  type LocatedFault,
} from './faultRules';

export interface ScanChanges {
  /** Located in the current scan. */
  newFaults: LocatedFault[];
  /** Located in the previous scan. Faults that the current scan cleared are not among them. */
  goneFaults: LocatedFault[];
}

/** The faults of `scan` that `otherScan` provably lacks. An unread module proves nothing. */
function subtractFaults(
  scan: Scan,
  otherScan: Scan,
  listOtherFaults: (module: ScanModule) => Fault[],
): LocatedFault[] {
  return locateFaults(scan, listCountedFaults).filter(({ module, fault }) => {
    const otherModule = findScanModule(otherScan, module.address);
    if (!otherModule || !isFaultCovered(otherModule, fault)) return false;
    return !listOtherFaults(otherModule).some((other) => isSameFault(other, fault));
  });
}

export function compareScans(previousScan: Scan, scan: Scan): ScanChanges {
  return {
    newFaults: subtractFaults(scan, previousScan, listPresentFaults),
    goneFaults: subtractFaults(previousScan, scan, (module) => module.faults),
  };
}

export function countScanChanges({ newFaults, goneFaults }: ScanChanges): number {
  return newFaults.length + goneFaults.length;
}

/** Most faults need a drive to return, so the scan after a clear is compared with it too. */
export function markReturnedFaults(previousScan: Scan, scan: Scan): Scan {
  const modules = scan.modules.map((module) => {
    const previousFaults = findScanModule(previousScan, module.address)?.faults ?? [];
    const clearedFaults = previousFaults.filter(
      (fault) => fault.clearedAt !== null || fault.hasReturnedAfterClear,
    );
    const faults = module.faults.map((fault) =>
      !isPermanentOnly(fault) && clearedFaults.some((other) => isSameFault(other, fault))
        ? { ...fault, hasReturnedAfterClear: true }
        : fault,
    );
    return { ...module, faults };
  });
  return { ...scan, modules };
}
