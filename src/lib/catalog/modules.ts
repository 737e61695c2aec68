import { BMW_MODULES } from './bmw/modules';
import { FORD_MODULES } from './ford/modules';
import { getFamily, type FamilyCode } from './makes';
import type { ModuleDefinition } from './moduleDefinition';
import { NISSAN_MODULES } from './nissan/modules';
import { TOYOTA_MODULES } from './toyota/modules';
import { VAG_MODULES } from './vag/modules';
import type { VehicleProfile } from './vehicleProfile';

const MODULES_BY_FAMILY: Record<FamilyCode, readonly ModuleDefinition[]> = {
  vag: VAG_MODULES,
  toyota: TOYOTA_MODULES,
  bmw: BMW_MODULES,
  nissan: NISSAN_MODULES,
  ford: FORD_MODULES,
};

/** Every module that the family of `profile` can have. Empty for a generic OBD-II car. */
export function listModules(profile: Pick<VehicleProfile, 'make'>): readonly ModuleDefinition[] {
  const family = getFamily(profile.make);
  return family ? MODULES_BY_FAMILY[family] : [];
}
