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

export function getWarningLightState(scan: Scan, light: WarningLight): WarningLightState {
  const faults = locateFaults(scan, listCountedFaults).filter(
    ({ module, fault }) => getWarningLight(getFaultIdentity(scan, fault), module.kind) === light,
  );
  // OBD-II reports the engine light itself. A fault's lamp bit does not name its lamp.
  const milStates =
    light === 'engine' ? scan.modules.flatMap(({ readiness }) => readiness?.isMilOn ?? []) : [];
  const isReportedOn =
    milStates.length > 0
      ? milStates.includes(true)
      : faults.some(({ fault }) => fault.isLampRequested);
  return { light, isReportedOn, faults };
}
