import { BMW_MODULES } from './bmw/modules';
import { FORD_MODULES } from './ford/modules';
import { getFamily, type FamilyCode } from './makes';
import { getPlatform } from './models';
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

/** Every module that a car of `profile` can have. Empty for a generic OBD-II car. */
export function listModules(profile: VehicleProfile): readonly ModuleDefinition[] {
  const family = getFamily(profile.make);
  const platform = getPlatform(profile);
  return (family ? MODULES_BY_FAMILY[family] : []).filter(
    ({ platforms }) => platforms?.some((code) => code === platform?.code) ?? true,
  );
}
