import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleDefinition } from '../diagnostics/moduleDefinition';

// Sources: uholeschak/ediabaslib, Sam-Sanjay-Satish/Mac-VAG-Diagnostic-Tool, OBDb/Volkswagen,
// DaSonOfPoseidon/OBDCracker, openvehicles/Open-Vehicle-Monitoring-System-3, commaai/opendbc.

const FIRST_EMISSION_REQUEST_ID = 0x7e0;
export const EMISSION_RESPONSE_OFFSET = 0x08;
const RESPONSE_OFFSET = 0x6a;
const PLATFORMS_WITH_29_BIT_IDS = ['vagMqbEvo', 'vagMeb'] as const;

export function createVagAddress(requestId: number): ModuleAddress {
  const offset =
    requestId >= FIRST_EMISSION_REQUEST_ID ? EMISSION_RESPONSE_OFFSET : RESPONSE_OFFSET;
  return { requestId, responseId: requestId + offset };
}

export const VAG_ENGINE = createVagAddress(0x7e0);
export const VAG_TRANSMISSION = createVagAddress(0x7e1);
export const VAG_BRAKES = createVagAddress(0x713);
export const VAG_AIRBAG = createVagAddress(0x715);
const VAG_STEERING = createVagAddress(0x712);
export const VAG_INSTRUMENTS = createVagAddress(0x714);
export const VAG_BODY = createVagAddress(0x70e);
export const VAG_GATEWAY = createVagAddress(0x710);
const VAG_PARKING_BRAKE = createVagAddress(0x752);
export const VAG_CLIMATE = createVagAddress(0x746);
const VAG_KEYLESS_ACCESS = createVagAddress(0x732);
export const VAG_DRIVER_DOOR = createVagAddress(0x74a);
export const VAG_PASSENGER_DOOR = createVagAddress(0x74b);
export const VAG_INFOTAINMENT = createVagAddress(0x773);

export const VAG_MODULES: readonly ModuleDefinition[] = [
  { kind: 'engine', address: VAG_ENGINE },
  { kind: 'transmission', address: VAG_TRANSMISSION },
  { kind: 'brakes', address: VAG_BRAKES },
  { kind: 'airbag', address: VAG_AIRBAG },
  { kind: 'steering', address: VAG_STEERING },
  { kind: 'instruments', address: VAG_INSTRUMENTS },
  { kind: 'body', address: VAG_BODY },
  { kind: 'gateway', address: VAG_GATEWAY },
  { kind: 'parkingBrake', address: VAG_PARKING_BRAKE },
  { kind: 'climate', address: VAG_CLIMATE },
  { kind: 'keylessAccess', address: VAG_KEYLESS_ACCESS },
  { kind: 'driverDoor', address: VAG_DRIVER_DOOR },
  { kind: 'passengerDoor', address: VAG_PASSENGER_DOOR },
  { kind: 'infotainment', address: VAG_INFOTAINMENT },
  { kind: 'amplifier', address: createVagAddress(0x76f) },
  { kind: 'parkingAid', address: createVagAddress(0x70a) },
  { kind: 'radar', address: createVagAddress(0x757) },
  { kind: 'steeringColumn', address: createVagAddress(0x70c) },
  { kind: 'allWheelDrive', address: createVagAddress(0x70f) },
  { kind: 'allWheelDrive', address: createVagAddress(0x71d) },
  { kind: 'immobilizer', address: createVagAddress(0x711) },
  { kind: 'steeringLock', address: createVagAddress(0x731) },
  { kind: 'differentialLock', address: createVagAddress(0x71e) },
  { kind: 'headlights', address: createVagAddress(0x754) },
  { kind: 'rearCamera', address: createVagAddress(0x769) },
  { kind: 'tailgate', address: createVagAddress(0x723) },
  { kind: 'telematics', address: createVagAddress(0x767) },
  { kind: 'telephone', address: createVagAddress(0x76b) },
  { kind: 'frontCamera', address: createVagAddress(0x74f) },
  { kind: 'brakeBooster', address: createVagAddress(0x73b) },
  { kind: 'electricDrive', address: createVagAddress(0x7e6) },
  { kind: 'highVoltageBattery', address: createVagAddress(0x7e5) },
  { kind: 'chargeManager', address: createVagAddress(0x765) },
  { kind: 'charger', address: createVagAddress(0x744) },
  { kind: 'rearClimate', address: createVagAddress(0x71a) },
  { kind: 'motionSensors', address: createVagAddress(0x721) },
  { kind: 'headUpDisplay', address: createVagAddress(0x71b) },
  { kind: 'nightVision', address: createVagAddress(0x727) },
  { kind: 'radar', address: createVagAddress(0x756) },
  { kind: 'exhaustTreatment', address: createVagAddress(0x72a) },
  { kind: 'tirePressure', address: createVagAddress(0x70b) },
  {
    kind: 'engine',
    address: { requestId: 0x17fc0076, responseId: 0x17fe0076 },
    platforms: PLATFORMS_WITH_29_BIT_IDS,
  },
  {
    kind: 'highVoltageBattery',
    address: { requestId: 0x17fc007b, responseId: 0x17fe007b },
    platforms: PLATFORMS_WITH_29_BIT_IDS,
  },
];
