import type { Language } from '../../i18n/messageTypes';
import { GENERIC_FAULT_TEXTS } from './codes';
import type { FaultIdentity } from './faultIdentity';
import { formatFaultText } from './faultText';

/** Returns null where the catalog does not know what the code means on the car's family. */
export function describeFault(fault: FaultIdentity, language: Language): string | null {
  const text = fault.numbering === 'sae' ? GENERIC_FAULT_TEXTS[fault.code] : undefined;
  return text === undefined ? null : formatFaultText(text, language);
}
