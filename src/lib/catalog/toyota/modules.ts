import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleDefinition } from '../diagnostics/moduleDefinition';

// Sources: OBDb/Toyota, commaai/opendbc, legop3/priuscan, roosht3/tpms-relearn, alrighdee/BETSY,
// daedalus/carhacking.

function createAddress(requestId: number): ModuleAddress {
  return { requestId, responseId: requestId + 0x08 };
}

/** Modules behind 750 repeat their own sub-address in the response, not a tester address. */
function createSubAddress(subAddress: number): ModuleAddress {
  return {
    ...createAddress(0x750),
    extendedAddress: { requestByte: subAddress, responseByte: subAddress },
  };
}

export const TOYOTA_ENGINE_KWP = createAddress(0x7e0);
export const TOYOTA_ENGINE_UDS = createAddress(0x700);
export const TOYOTA_TRANSMISSION_KWP = createAddress(0x7e1);
export const TOYOTA_TRANSMISSION_UDS = createAddress(0x701);
export const TOYOTA_HYBRID_CONTROL_KWP = createAddress(0x7e2);
export const TOYOTA_HYBRID_CONTROL_UDS = createAddress(0x7d2);
const TOYOTA_HIGH_VOLTAGE_BATTERY_KWP = createAddress(0x7e3);
export const TOYOTA_HIGH_VOLTAGE_BATTERY_UDS = createAddress(0x747);
export const TOYOTA_BRAKES = createAddress(0x7b0);
export const TOYOTA_AIRBAG = createAddress(0x780);
export const TOYOTA_STEERING_ANGLE = createAddress(0x7b3);
export const TOYOTA_INSTRUMENTS = createAddress(0x7c0);
const TOYOTA_CLIMATE = createAddress(0x7c4);
const TOYOTA_BODY = createSubAddress(0x40);
export const TOYOTA_TIRE_PRESSURE = createSubAddress(0x2a);

export const TOYOTA_MODULES: readonly ModuleDefinition[] = [
  { kind: 'engine', address: TOYOTA_ENGINE_KWP },
  { kind: 'engine', address: TOYOTA_ENGINE_UDS },
  { kind: 'transmission', address: TOYOTA_TRANSMISSION_KWP },
  { kind: 'transmission', address: TOYOTA_TRANSMISSION_UDS },
  { kind: 'hybridControl', address: TOYOTA_HYBRID_CONTROL_KWP },
  { kind: 'hybridControl', address: TOYOTA_HYBRID_CONTROL_UDS },
  { kind: 'highVoltageBattery', address: TOYOTA_HIGH_VOLTAGE_BATTERY_KWP },
  { kind: 'highVoltageBattery', address: TOYOTA_HIGH_VOLTAGE_BATTERY_UDS },
  { kind: 'brakes', address: TOYOTA_BRAKES },
  { kind: 'airbag', address: TOYOTA_AIRBAG },
  { kind: 'steeringAngle', address: TOYOTA_STEERING_ANGLE },
  { kind: 'instruments', address: TOYOTA_INSTRUMENTS },
  { kind: 'climate', address: TOYOTA_CLIMATE },
  { kind: 'body', address: TOYOTA_BODY },
  { kind: 'tirePressure', address: TOYOTA_TIRE_PRESSURE },
  { kind: 'driverDoor', address: createSubAddress(0x90) },
  { kind: 'passengerDoor', address: createSubAddress(0x91) },
  { kind: 'rearRightDoor', address: createSubAddress(0x92) },
  { kind: 'rearLeftDoor', address: createSubAddress(0x93) },
  { kind: 'keylessAccess', address: createSubAddress(0xb5) },
  { kind: 'laneKeeping', address: createSubAddress(0x02) },
  { kind: 'radar', address: createSubAddress(0x0f) },
  { kind: 'frontCamera', address: createSubAddress(0x6d) },
  { kind: 'gateway', address: createSubAddress(0x5f) },
  { kind: 'parkingBrake', address: createSubAddress(0x2c) },
  { kind: 'telematics', address: createSubAddress(0xc7) },
  { kind: 'gateway', address: createSubAddress(0x57) },
  { kind: 'gateway', address: createSubAddress(0x58) },
  { kind: 'headlights', address: createSubAddress(0x70) },
  { kind: 'roof', address: createSubAddress(0xad) },
  { kind: 'remoteControl', address: createSubAddress(0xb6) },
  { kind: 'powerDistribution', address: createSubAddress(0xe9) },
  { kind: 'windowSwitches', address: createSubAddress(0xec) },
  { kind: 'steering', address: createAddress(0x7a1) },
  { kind: 'steering', address: createAddress(0x7a0) },
  { kind: 'allWheelDrive', address: createAddress(0x7b1) },
  { kind: 'infotainment', address: createAddress(0x7d0) },
  { kind: 'driverAssistance', address: createAddress(0x791) },
  { kind: 'gearSelector', address: createAddress(0x727) },
  { kind: 'driverAssistance', address: createAddress(0x781) },
  { kind: 'radar', address: createAddress(0x790) },
  { kind: 'parkingAid', address: createAddress(0x7a2) },
  { kind: 'airbag', address: createAddress(0x784) },
  { kind: 'highVoltageBattery', address: createAddress(0x713) },
  { kind: 'electricDrive', address: createAddress(0x716) },
  { kind: 'electricDrive', address: createAddress(0x724) },
  { kind: 'parkingBrake', address: createAddress(0x730) },
];
