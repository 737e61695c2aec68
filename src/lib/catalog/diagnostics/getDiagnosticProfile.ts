import { BMW_DIAGNOSTICS } from '../bmw/diagnostics';
import type { DiagnosticProfile } from './diagnosticProfile';
import { FORD_DIAGNOSTICS } from '../ford/diagnostics';
import { getFamily, type FamilyCode } from '../vehicles/makes';
import { NISSAN_DIAGNOSTICS } from '../nissan/diagnostics';
import { TOYOTA_DIAGNOSTICS } from '../toyota/diagnostics';
import { VAG_DIAGNOSTICS } from '../vag/diagnostics';
import type { VehicleProfile } from '../vehicles/vehicleProfile';

const PROFILES_BY_FAMILY: Record<FamilyCode, DiagnosticProfile> = {
  vag: VAG_DIAGNOSTICS,
  toyota: TOYOTA_DIAGNOSTICS,
  bmw: BMW_DIAGNOSTICS,
  nissan: NISSAN_DIAGNOSTICS,
  ford: FORD_DIAGNOSTICS,
};

const GENERIC_OBD_DIAGNOSTICS: DiagnosticProfile = {
  faultProtocols: [],
  identificationRecords: [],
  unreachableBus: 'genericObd',
};

export function getDiagnosticProfile(vehicle: Pick<VehicleProfile, 'make'>): DiagnosticProfile {
  const family = getFamily(vehicle.make);
  return family ? PROFILES_BY_FAMILY[family] : GENERIC_OBD_DIAGNOSTICS;
}
