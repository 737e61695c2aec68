import { getWarningLight } from '../../catalog/dtc/faultGuidance';
import type { WarningLight } from '../../catalog/dtc/warningLights';
import type { Scan } from '../../db/scans';
import { getFaultIdentity, listCountedFaults, locateFaults, type LocatedFault } from './faultRules';

export interface WarningLightState {
  light: WarningLight;
  /** True only when the car says so. False therefore does not mean that the light is off. */
  isReportedOn: boolean;
  faults: LocatedFault[];
}

/** The light of the fault's system, and the engine light where the code is a reason for it. */
export function listFaultLights(scan: Scan, { module, fault }: LocatedFault): WarningLight[] {
  const systemLight = getWarningLight(getFaultIdentity(scan, fault), module.kind);
  const lights = new Set(systemLight ? [systemLight] : []);
  if (module.readiness?.isMilOn && fault.obdLists.includes('confirmed')) lights.add('engine');
  return [...lights];
}

/** A lamp bit does not name its lamp. On an emission module it can mean the engine light. */
function isOwnLampRequested({ module, fault }: LocatedFault): boolean {
  return fault.isLampRequested && module.emissionSourceId === null;
}

export function getWarningLightState(scan: Scan, light: WarningLight): WarningLightState {
  const faults = locateFaults(scan, listCountedFaults).filter((fault) =>
    listFaultLights(scan, fault).includes(light),
  );
  const isMilOn = scan.modules.some(({ readiness }) => readiness?.isMilOn);
  const isReportedOn = light === 'engine' ? isMilOn : faults.some(isOwnLampRequested);
  return { light, isReportedOn, faults };
}
