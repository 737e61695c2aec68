import { BMW_PARAMETERS } from '../bmw/parameters';
import { FORD_PARAMETERS } from '../ford/parameters';
import { getFamily, type FamilyCode } from '../vehicles/makes';
import { findModel } from '../vehicles/models';
import { NISSAN_PARAMETERS } from '../nissan/parameters';
import { STANDARD_PARAMETERS } from '../obd/parameters';
import type { EngineType, ParameterDefinition } from './parameterDefinition';
import { TOYOTA_PARAMETERS } from '../toyota/parameters';
import { VAG_PARAMETERS } from '../vag/parameters';
import type { VehicleProfile } from '../vehicles/vehicleProfile';

export const PARAMETERS_BY_FAMILY: Readonly<Record<FamilyCode, readonly ParameterDefinition[]>> = {
  vag: VAG_PARAMETERS,
  toyota: TOYOTA_PARAMETERS,
  bmw: BMW_PARAMETERS,
  nissan: NISSAN_PARAMETERS,
  ford: FORD_PARAMETERS,
};

/** The standard definitions, then the manufacturer's for this model, for every engine type. */
export function listParameterDefinitions(profile: VehicleProfile): ParameterDefinition[] {
  const family = getFamily(profile.make);
  const model = findModel(profile);
  const makerDefinitions = (family ? PARAMETERS_BY_FAMILY[family] : []).filter(
    ({ platforms, models, excludedModels }) =>
      (platforms?.some((platform) => platform === model?.platform) ?? true) &&
      (models?.some((name) => name === model?.name) ?? true) &&
      !excludedModels?.some((name) => name === model?.name),
  );
  return [...STANDARD_PARAMETERS, ...makerDefinitions];
}

/** Null where the fuel is not set or does not imply one engine type. */
export function getProfileEngineType({ fuel }: VehicleProfile): EngineType | null {
  return fuel === 'petrol' || fuel === 'diesel' ? fuel : null;
}

/** The number of distinct quantities that the app can ask this car for. */
export function countQuantities(
  profile: VehicleProfile,
  { isGenericObdOnly }: { isGenericObdOnly: boolean },
): number {
  const profileEngineType = getProfileEngineType(profile);
  const definitions = isGenericObdOnly ? STANDARD_PARAMETERS : listParameterDefinitions(profile);
  const quantities = definitions
    .filter(({ engineType }) => !engineType || engineType === profileEngineType)
    .map(({ quantity }) => quantity);
  return new Set(quantities).size;
}
