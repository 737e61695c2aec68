// Source: the Golf 7 trace of uholeschak/ediabaslib.
import type { FamilyCode } from '../vehicles/makes';
import type { ModuleKind } from '../diagnostics/moduleKinds';

/** `62 F1 90` and 17 characters. */
const VIN_RESPONSE_LENGTH = 20;
const NEGATIVE_RESPONSE_LENGTH = 3;

const VAG_VIN_MODULE_KINDS: readonly ModuleKind[] = [
  'engine',
  'transmission',
  'body',
  'airbag',
  'instruments',
  'gateway',
  'steering',
  'amplifier',
  'headlights',
  'infotainment',
];

/** A hint that lets the adapter return early. Every module is asked, whatever it says. */
export function estimateVinResponseLength(
  family: FamilyCode | null,
  kind: ModuleKind,
): number | undefined {
  if (family !== 'vag') return undefined;
  return VAG_VIN_MODULE_KINDS.includes(kind) ? VIN_RESPONSE_LENGTH : NEGATIVE_RESPONSE_LENGTH;
}
