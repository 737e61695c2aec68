import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleDefinition } from '../diagnostics/moduleDefinition';

// Sources: uholeschak/ediabaslib, HadiCherkaoui/klartext, OBDb/BMW-3-Series,
// openvehicles/Open-Vehicle-Monitoring-System-3. Every address is in one of them. They name only
// 07, 10, 12, 14, 15, 18, 1A, 22, 29, 30, 40, 56, 5D, 60, 63, 67 and 78; other kinds are provisional.

const BASE_ID = 0x600;
const TESTER_ADDRESS = 0xf1;

/** Every request uses CAN identifier 6F1, with the target module in its first data byte. */
export function createBmwAddress(target: number): ModuleAddress {
  return {
    requestId: BASE_ID + TESTER_ADDRESS,
    responseId: BASE_ID + target,
    extendedAddress: { requestByte: target, responseByte: TESTER_ADDRESS },
  };
}

export const BMW_ENGINE = createBmwAddress(0x12);
export const BMW_TRANSMISSION = createBmwAddress(0x18);
export const BMW_BRAKES = createBmwAddress(0x29);
export const BMW_AIRBAG = createBmwAddress(0x01);
const BMW_STEERING = createBmwAddress(0x30);
export const BMW_INSTRUMENTS = createBmwAddress(0x60);
export const BMW_BODY = createBmwAddress(0x40);
export const BMW_GATEWAY = createBmwAddress(0x10);
const BMW_PARKING_BRAKE = createBmwAddress(0x2a);
export const BMW_HIGH_VOLTAGE_BATTERY = createBmwAddress(0x07);
const BMW_CLIMATE = createBmwAddress(0x78);
const BMW_INFOTAINMENT = createBmwAddress(0x63);

export const BMW_MODULES: readonly ModuleDefinition[] = [
  { kind: 'engine', address: BMW_ENGINE },
  { kind: 'transmission', address: BMW_TRANSMISSION },
  { kind: 'brakes', address: BMW_BRAKES },
  { kind: 'airbag', address: BMW_AIRBAG },
  { kind: 'steering', address: BMW_STEERING },
  { kind: 'instruments', address: BMW_INSTRUMENTS },
  { kind: 'body', address: BMW_BODY },
  { kind: 'gateway', address: BMW_GATEWAY },
  { kind: 'parkingBrake', address: BMW_PARKING_BRAKE },
  { kind: 'highVoltageBattery', address: BMW_HIGH_VOLTAGE_BATTERY },
  { kind: 'climate', address: BMW_CLIMATE },
  { kind: 'infotainment', address: BMW_INFOTAINMENT },
  { kind: 'powerDistribution', address: createBmwAddress(0x00) },
  { kind: 'steeringColumn', address: createBmwAddress(0x02) },
  { kind: 'blindSpot', address: createBmwAddress(0x08) },
  { kind: 'exhaustTreatment', address: createBmwAddress(0x0b) },
  { kind: 'tailgate', address: createBmwAddress(0x0d) },
  { kind: 'chargeManager', address: createBmwAddress(0x14) },
  { kind: 'charger', address: createBmwAddress(0x15) },
  { kind: 'fuelPump', address: createBmwAddress(0x17) },
  { kind: 'allWheelDrive', address: createBmwAddress(0x19) },
  { kind: 'electricDrive', address: createBmwAddress(0x1a) },
  { kind: 'chassis', address: createBmwAddress(0x1c) },
  { kind: 'radar', address: createBmwAddress(0x21) },
  { kind: 'driverAssistance', address: createBmwAddress(0x22) },
  { kind: 'parkingAid', address: createBmwAddress(0x2c) },
  { kind: 'telephone', address: createBmwAddress(0x36) },
  { kind: 'headlights', address: createBmwAddress(0x43) },
  { kind: 'headlights', address: createBmwAddress(0x44) },
  { kind: 'telephone', address: createBmwAddress(0x55) },
  { kind: 'roof', address: createBmwAddress(0x56) },
  { kind: 'frontCamera', address: createBmwAddress(0x5d) },
  { kind: 'gearSelector', address: createBmwAddress(0x5e) },
  { kind: 'telematics', address: createBmwAddress(0x61) },
  { kind: 'gateway', address: createBmwAddress(0x62) },
  { kind: 'parkingAid', address: createBmwAddress(0x64) },
  { kind: 'controlPanel', address: createBmwAddress(0x67) },
  { kind: 'seat', address: createBmwAddress(0x6d) },
  { kind: 'lighting', address: createBmwAddress(0x72) },
  { kind: 'display', address: createBmwAddress(0x73) },
  { kind: 'suspension', address: createBmwAddress(0x76) },
  { kind: 'unidentified', address: createBmwAddress(0x92) },
];
