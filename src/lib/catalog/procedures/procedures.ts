import { BMW_PROCEDURE_BINDINGS } from '../bmw/procedures';
import { FORD_PROCEDURE_BINDINGS } from '../ford/procedures';
import { getFamily, type FamilyCode } from '../vehicles/makes';
import { filterByModelRange } from '../vehicles/modelRange';
import { getPlatform } from '../vehicles/models';
import type { ProcedureBinding } from './procedureBinding';
import { isRegeneration, type ProcedureCode } from './procedureFlows';
import { TOYOTA_PROCEDURE_BINDINGS } from '../toyota/procedures';
import { VAG_PROCEDURE_BINDINGS } from '../vag/procedures';
import type { VehicleProfile } from '../vehicles/vehicleProfile';

/**
 * What may run on a real car. Where several bindings include a car, the first one applies. No
 * admissible source gives the requests for a parking brake, a battery or a parked regeneration.
 */
export const PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  ...VAG_PROCEDURE_BINDINGS,
  ...BMW_PROCEDURE_BINDINGS,
  ...TOYOTA_PROCEDURE_BINDINGS,
  ...FORD_PROCEDURE_BINDINGS,
];

const VAG_AND_BMW_PROCEDURES = [
  'dpfRegenerationDrive',
  'dpfRegeneration',
  'parkingBrakeOpen',
  'parkingBrakeClose',
  'batteryRegistration',
] as const;

/** In display order, bound or not. */
export const PROCEDURES_BY_FAMILY: Readonly<Record<FamilyCode, readonly ProcedureCode[]>> = {
  vag: ['oilServiceReset', 'inspectionReset', ...VAG_AND_BMW_PROCEDURES],
  bmw: ['cbsReset', ...VAG_AND_BMW_PROCEDURES],
  toyota: ['tireSensorReading', 'tireSensorRegistration', 'brakeInspection', 'maintenanceReset'],
  ford: ['batteryMonitorReset'],
  nissan: [],
};

interface VehicleProcedure {
  procedure: ProcedureCode;
  /** Null means "Not available yet". */
  binding: ProcedureBinding | null;
}

function isFuelApplicable(procedure: ProcedureCode, { fuel }: VehicleProfile): boolean {
  if (procedure === 'oilServiceReset') return fuel !== 'electric';
  return !isRegeneration(procedure) || fuel === null || fuel === 'diesel';
}

export function listProcedures(
  profile: VehicleProfile,
  bindings: readonly ProcedureBinding[],
): VehicleProcedure[] {
  const family = getFamily(profile.make);
  if (!family || getPlatform(profile)?.isPreCan) return [];
  const vehicleBindings = filterByModelRange(bindings, profile);
  return PROCEDURES_BY_FAMILY[family]
    .filter((procedure) => isFuelApplicable(procedure, profile))
    .map((procedure) => ({
      procedure,
      binding: vehicleBindings.find((binding) => binding.procedure === procedure) ?? null,
    }));
}

export function findBinding(
  profile: VehicleProfile,
  bindings: readonly ProcedureBinding[],
  procedure: ProcedureCode,
): ProcedureBinding | null {
  const procedures = listProcedures(profile, bindings);
  return procedures.find((entry) => entry.procedure === procedure)?.binding ?? null;
}
