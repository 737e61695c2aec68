import type { FaultIdentity } from '../../catalog/dtc/faultIdentity';
import type { Fault } from '../../db/faults';
import type { ClearOutcome, Scan, ScanModule } from '../../db/scans';
import { formatHexNumber } from '../../protocol/hex';

export interface LocatedFault {
  module: ScanModule;
  fault: Fault;
}

/** Unique in a module: `P0401`, or `U0401:86` where the code has a failure type. */
export function formatFaultKey({ code, failureType }: Fault): string {
  return failureType === null ? code : `${code}:${formatHexNumber(failureType)}`;
}

export function getFaultIdentity(
  { family }: Pick<Scan, 'family'>,
  { code, numbering }: Fault,
): FaultIdentity {
  return { code, numbering, family };
}

/** Compares two reads of one module. Either read can lack the OBD-II code or the maker's record. */
export function isSameFault(left: Fault, right: Fault): boolean {
  if (left.makerRecord && right.makerRecord) {
    return left.makerRecord.dtcNumber === right.makerRecord.dtcNumber;
  }
  return left.code === right.code;
}

/** A code that remains only in the permanent list, which the car alone can erase. */
export function isPermanentOnly({ makerRecord, obdLists }: Fault): boolean {
  return makerRecord === null && obdLists.every((list) => list === 'permanent');
}

/** Whether the read of `module` covered every memory that holds `fault`, so that absence is proof. */
export function isFaultCovered(module: ScanModule, fault: Fault): boolean {
  if (module.readFailure) return false;
  return fault.makerRecord ? module.faultService !== null : module.isObdRead;
}

/** The faults that are in the module, without those that a clear has removed. */
export function listPresentFaults(module: ScanModule): Fault[] {
  return module.faults.filter((fault) => fault.clearedAt === null);
}

/** Like `listPresentFaults`, with a fault that the module reports under two codes listed once. */
export function listCountedFaults(module: ScanModule): Fault[] {
  return listPresentFaults(module).filter((fault) => fault.overlap !== 'uncounted');
}

export function listClearedFaults(module: ScanModule): Fault[] {
  return module.faults.filter((fault) => fault.clearedAt !== null && fault.overlap !== 'uncounted');
}

export function listClearableFaults(module: ScanModule): Fault[] {
  return listCountedFaults(module).filter((fault) => !isPermanentOnly(fault));
}

/** Why a clear did not provably work. Null after a success, and when none was attempted. */
export function getClearProblem(module: ScanModule): Exclude<ClearOutcome, 'accepted'> | null {
  const outcome = module.clearAttempt?.outcome;
  if (outcome === 'accepted') return module.readFailure ? 'unconfirmed' : null;
  if (outcome === 'unconfirmed' && listClearableFaults(module).length === 0) return null;
  return outcome ?? null;
}

/** Applies `listFaults` to every module of `scan`. */
export function locateFaults(
  scan: Pick<Scan, 'modules'>,
  listFaults: (module: ScanModule) => Fault[],
): LocatedFault[] {
  return scan.modules.flatMap((module) => listFaults(module).map((fault) => ({ module, fault })));
}

export function findScanModule(
  scan: Pick<Scan, 'modules'>,
  address: string,
): ScanModule | undefined {
  return scan.modules.find((module) => module.address === address);
}
