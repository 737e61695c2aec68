import type { FamilyCode } from '../vehicles/makes';

/** What identifies a fault in the catalog. */
export interface FaultIdentity {
  /** SAE: `P0401`, without the failure type. VAG: a decimal number. BMW: upper-case hex. */
  code: string;
  /** A `maker` number is never read as an SAE code, even if it looks like one. */
  numbering: 'sae' | 'maker';
  /** Null for a car that is read through generic OBD-II only. */
  family: FamilyCode | null;
}
