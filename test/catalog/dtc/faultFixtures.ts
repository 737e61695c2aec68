import type { FaultIdentity } from '@/lib/catalog/dtc/faultIdentity';
import type { FamilyCode } from '@/lib/catalog/vehicles/makes';

export function createSaeFault(code: string, family: FamilyCode | null = null): FaultIdentity {
  return { code, numbering: 'sae', family };
}

export function createMakerFault(code: string, family: FamilyCode): FaultIdentity {
  return { code, numbering: 'maker', family };
}
