import type { Language } from '../../i18n/messageTypes';
import { GENERIC_FAULT_TEXTS } from './codes';
import type { FaultIdentity } from './faultIdentity';
import { formatFaultText } from './faultText';
import { findMakerFault } from './makerFaults';

/** Returns null where the catalog does not know what the code means on the car's family. */
export function describeFault(fault: FaultIdentity, language: Language): string | null {
  const genericText = fault.numbering === 'sae' ? GENERIC_FAULT_TEXTS[fault.code] : undefined;
  const text = findMakerFault(fault)?.text ?? genericText;
  return text === undefined ? null : formatFaultText(text, language);
}
