import { BMW_FAULT_CODES } from '../bmw/faultCodes';
import { FORD_FAULT_CODES } from '../ford/faultCodes';
import type { FamilyCode } from '../vehicles/makes';
import { NISSAN_FAULT_CODES } from '../nissan/faultCodes';
import { TOYOTA_FAULT_CODES } from '../toyota/faultCodes';
import { VAG_FAULT_CODES } from '../vag/faultCodes';
import type { FaultIdentity } from './faultIdentity';
import type { FaultText, MakerFaultCodes } from './faultText';
import { FAULT_CATEGORIES, type FaultCategory } from './guidanceRules';

export const MAKER_FAULT_CODES: Readonly<Record<FamilyCode, MakerFaultCodes>> = {
  vag: VAG_FAULT_CODES,
  toyota: TOYOTA_FAULT_CODES,
  bmw: BMW_FAULT_CODES,
  nissan: NISSAN_FAULT_CODES,
  ford: FORD_FAULT_CODES,
};

interface MakerFault {
  text: FaultText;
  category: FaultCategory;
}

/** Searches only the car's own family, because each maker gives a code its own meaning. */
export function findMakerFault({ code, family }: FaultIdentity): MakerFault | undefined {
  if (family === null) return undefined;
  for (const category of FAULT_CATEGORIES) {
    const text = MAKER_FAULT_CODES[family][category]?.[code];
    if (text !== undefined) return { text, category };
  }
  return undefined;
}
