import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleDefinition } from '../diagnostics/moduleDefinition';

// Sources: OBDb/Ford-F-150, commaai/opendbc, wilcox101-maker/Open-Source-OBDII-Scan-Tool,
// tonesto7/forscan-utilities, jertel/carfix.

function createAddress(requestId: number): ModuleAddress {
  return { requestId, responseId: requestId + 0x08 };
}

export const FORD_ENGINE = createAddress(0x7e0);
export const FORD_TRANSMISSION = createAddress(0x7e1);
export const FORD_BRAKES = createAddress(0x760);
export const FORD_AIRBAG = createAddress(0x737);
export const FORD_STEERING = createAddress(0x730);
export const FORD_INSTRUMENTS = createAddress(0x720);
export const FORD_BODY = createAddress(0x726);
export const FORD_STEERING_COLUMN = createAddress(0x724);
export const FORD_RADAR = createAddress(0x764);
export const FORD_HIGH_VOLTAGE_BATTERY = createAddress(0x7e4);
export const FORD_INFOTAINMENT = createAddress(0x7d0);

export const FORD_MODULES: readonly ModuleDefinition[] = [
  { kind: 'engine', address: FORD_ENGINE },
  { kind: 'transmission', address: FORD_TRANSMISSION },
  { kind: 'brakes', address: FORD_BRAKES },
  { kind: 'airbag', address: FORD_AIRBAG },
  { kind: 'steering', address: FORD_STEERING },
  { kind: 'instruments', address: FORD_INSTRUMENTS },
  { kind: 'body', address: FORD_BODY },
  { kind: 'steeringColumn', address: FORD_STEERING_COLUMN },
  { kind: 'radar', address: FORD_RADAR },
  { kind: 'highVoltageBattery', address: FORD_HIGH_VOLTAGE_BATTERY },
  { kind: 'infotainment', address: FORD_INFOTAINMENT },
  { kind: 'gateway', address: createAddress(0x716) },
  { kind: 'occupantSensor', address: createAddress(0x765) },
  { kind: 'radio', address: createAddress(0x727) },
  { kind: 'amplifier', address: createAddress(0x783) },
  { kind: 'climate', address: createAddress(0x733) },
  { kind: 'controlPanel', address: createAddress(0x7a7) },
  { kind: 'display', address: createAddress(0x7a5) },
  { kind: 'driverDoor', address: createAddress(0x740) },
  { kind: 'passengerDoor', address: createAddress(0x741) },
  { kind: 'seat', address: createAddress(0x744) },
  { kind: 'frontCamera', address: createAddress(0x706) },
  { kind: 'gearSelector', address: createAddress(0x732) },
  { kind: 'blindSpot', address: createAddress(0x7c4) },
  { kind: 'blindSpot', address: createAddress(0x7c6) },
  { kind: 'remoteControl', address: createAddress(0x751) },
  { kind: 'headlights', address: createAddress(0x734) },
  { kind: 'telematics', address: createAddress(0x754) },
  { kind: 'allWheelDrive', address: createAddress(0x761) },
  { kind: 'tailgate', address: createAddress(0x775) },
  { kind: 'trailer', address: createAddress(0x791) },
  { kind: 'parkingBrake', address: createAddress(0x756) },
  { kind: 'parkingAid', address: createAddress(0x736) },
  { kind: 'hybridControl', address: createAddress(0x7e6) },
];
