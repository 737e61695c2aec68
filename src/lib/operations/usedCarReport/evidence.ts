import type { QuantityId } from '../../catalog/liveData/quantities';
import type { Scan } from '../../db/scans';
import type { EvidenceFault, EvidenceValue, ModuleReference } from '../../db/usedCarFindings';
import { getFaultIdentity, type LocatedFault } from '../diagnostics/faultRules';
import { findReading } from '../liveData/readParameters';
import type { CarRecords } from './carRecords';

/** For each quantity that has a limit, whether a value is beyond it. */
export type LimitTests = Partial<Record<QuantityId, (value: number) => boolean>>;

export function getModuleReference({ address, kind }: ModuleReference): ModuleReference {
  return { address, kind };
}

export function findValue(
  values: readonly Pick<EvidenceValue, 'quantity' | 'value'>[],
  quantity: QuantityId,
): number | undefined {
  return values.find((value) => value.quantity === quantity)?.value;
}

/** The first reading of each of `quantities` that the car reported, flagged by `limitTests`. */
export function listEvidenceValues(
  { readings }: CarRecords,
  quantities: readonly QuantityId[],
  limitTests: LimitTests,
): EvidenceValue[] {
  return quantities
    .flatMap((quantity) => findReading(readings, quantity) ?? [])
    .map(({ quantity, value, unit }) => ({
      quantity,
      value,
      unit,
      isFlagged: limitTests[quantity]?.(value) ?? false,
    }));
}

export function createEvidenceFault(scan: Scan, { module, fault }: LocatedFault): EvidenceFault {
  return {
    ...getFaultIdentity(scan, fault),
    module: getModuleReference(module),
    status: fault.status,
    isFlagged: true,
  };
}

export function countFlagged(items: readonly { isFlagged: boolean }[]): number {
  return items.filter(({ isFlagged }) => isFlagged).length;
}
