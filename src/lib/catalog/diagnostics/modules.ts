import { formatModuleAddress } from '../../protocol/moduleAddress';
import { BMW_MODULES } from '../bmw/modules';
import { FORD_MODULES } from '../ford/modules';
import { getFamily, type FamilyCode } from '../vehicles/makes';
import { getPlatform } from '../vehicles/models';
import type { ModuleDefinition } from './moduleDefinition';
import type { ModuleKind } from './moduleKinds';
import { NISSAN_MODULES } from '../nissan/modules';
import { TOYOTA_MODULES } from '../toyota/modules';
import { VAG_MODULES } from '../vag/modules';
import type { VehicleProfile } from '../vehicles/vehicleProfile';

const MODULES_BY_FAMILY: Record<FamilyCode, readonly ModuleDefinition[]> = {
  vag: VAG_MODULES,
  toyota: TOYOTA_MODULES,
  bmw: BMW_MODULES,
  nissan: NISSAN_MODULES,
  ford: FORD_MODULES,
};

function listFamilyModules(profile: VehicleProfile): readonly ModuleDefinition[] {
  const family = getFamily(profile.make);
  return family ? MODULES_BY_FAMILY[family] : [];
}

/** Every module that a car of `profile` can have. Empty for a generic OBD-II car. */
export function listModules(profile: VehicleProfile): readonly ModuleDefinition[] {
  const platform = getPlatform(profile);
  return listFamilyModules(profile).filter(
    ({ platforms }) => platforms?.some((code) => code === platform?.code) ?? true,
  );
}

/** `address` is in the form of `formatModuleAddress`. */
export function findModuleKind(profile: VehicleProfile, address: string): ModuleKind | undefined {
  return listFamilyModules(profile).find(
    (module) => formatModuleAddress(module.address) === address,
  )?.kind;
}
