import type { MessageKey } from '../i18n/messageFormatter';
import { getPlatform, requiresMakerAdapter } from './vehicles/models';
import { listModules } from './diagnostics/modules';
import { countQuantities } from './liveData/parameters';
import type { ProcedureBinding } from './procedures/procedureBinding';
import { PROCEDURE_FLOWS } from './procedures/procedureFlows';
import { listProcedures } from './procedures/procedures';
import { listSettings } from './coding/settings';
import type { FeatureGroup, VehicleProfile } from './vehicles/vehicleProfile';

/** Every supported car has an engine module that answers OBD-II. */
const GENERIC_MODULE_COUNT = 1;

/** How much the catalog knows about a car. It is also the reason why a group has no items. */
export type Coverage = 'knownModel' | 'unknownModel' | 'preCan' | 'otherMake';

export interface GroupCompatibility {
  /** The number of settings, modules, parameters or procedures. Zero means not available. */
  itemCount: number;
  requiresMakerAdapter: boolean;
}

export interface ProcedureCompatibility {
  nameKey: MessageKey;
  /** False for a procedure that applies to the car but has no binding. */
  isAvailable: boolean;
  requiresPro: boolean;
}

export interface Compatibility {
  coverage: Coverage;
  groups: Record<FeatureGroup, GroupCompatibility>;
  procedures: readonly ProcedureCompatibility[];
}

export function isGenericObdOnly(coverage: Coverage): boolean {
  return coverage === 'preCan' || coverage === 'otherMake';
}

function getCoverage(profile: VehicleProfile): Coverage {
  if (profile.make === 'other') return 'otherMake';
  const platform = getPlatform(profile);
  if (!platform) return 'unknownModel';
  return platform.isPreCan ? 'preCan' : 'knownModel';
}

/** A kind that has several possible addresses counts once. */
function countModuleKinds(profile: VehicleProfile): number {
  return new Set(listModules(profile).map(({ kind }) => kind)).size;
}

/** Reading ECU information needs no binding and works on every make. */
function describeProcedures(
  profile: VehicleProfile,
  bindings: readonly ProcedureBinding[],
): ProcedureCompatibility[] {
  const procedures = listProcedures(profile, bindings).map(({ procedure, binding }) => ({
    nameKey: `procedures.flows.${procedure}.name` as const,
    isAvailable: binding !== null,
    requiresPro: !PROCEDURE_FLOWS[procedure].isFree,
  }));
  return [
    ...procedures,
    { nameKey: 'procedures.ecuInformation.name', isAvailable: true, requiresPro: false },
  ];
}

/** What the catalog holds for `profile`. It is an expectation until the car has responded. */
export function getCompatibility(
  profile: VehicleProfile,
  bindings: readonly ProcedureBinding[],
): Compatibility {
  const procedures = describeProcedures(profile, bindings);
  const coverage = getCoverage(profile);
  const itemCounts: Record<FeatureGroup, number> = {
    customizations: listSettings(profile).length,
    diagnostics: isGenericObdOnly(coverage) ? GENERIC_MODULE_COUNT : countModuleKinds(profile),
    liveData: countQuantities(profile, { isGenericObdOnly: isGenericObdOnly(coverage) }),
    service: procedures.filter(({ isAvailable }) => isAvailable).length,
  };
  const describeGroup = (group: FeatureGroup): GroupCompatibility => ({
    itemCount: itemCounts[group],
    requiresMakerAdapter: requiresMakerAdapter(profile, group),
  });
  const groups = {
    customizations: describeGroup('customizations'),
    diagnostics: describeGroup('diagnostics'),
    liveData: describeGroup('liveData'),
    service: describeGroup('service'),
  };
  return { coverage, groups, procedures };
}
