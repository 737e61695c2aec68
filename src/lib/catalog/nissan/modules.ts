import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { ModuleDefinition } from '../diagnostics/moduleDefinition';

// Sources: OBDb/Nissan-Leaf, OBDb/Nissan-Rogue, NilsonStroeder/openscan-obd, rynbrd/r51-ecu,
// balrog-kun/nissan-qashqai-can-info, darblinko/q50-obd-scanner, commaai/opendbc,
// dalathegreat/leaf_can_bus_messages.

/** Services 17, 21, 30 and 3B on an 11-bit module need this session; NRC 80 asks for it. */
export const NISSAN_MANUFACTURER_SESSION = 0xc0;
export const NISSAN_DEFAULT_SESSION = 0x81;

function createAddress(requestId: number, responseId: number): ModuleAddress {
  return { requestId, responseId };
}

export const NISSAN_ENGINE = createAddress(0x7e0, 0x7e8);
export const NISSAN_TRANSMISSION = createAddress(0x7e1, 0x7e9);
export const NISSAN_BRAKES = createAddress(0x740, 0x760);
export const NISSAN_AIRBAG = createAddress(0x752, 0x772);
export const NISSAN_STEERING = createAddress(0x742, 0x762);
export const NISSAN_INSTRUMENTS = createAddress(0x743, 0x763);
const NISSAN_BODY = createAddress(0x745, 0x765);
const NISSAN_CLIMATE = createAddress(0x744, 0x764);
export const NISSAN_TIRE_PRESSURE = createAddress(0x758, 0x778);
export const NISSAN_VEHICLE_CONTROL = createAddress(0x797, 0x79a);
export const NISSAN_HIGH_VOLTAGE_BATTERY = createAddress(0x79b, 0x7bb);
export const NISSAN_ENGINE_29_BIT = createAddress(0x18da15f1, 0x18daf115);
export const NISSAN_TRANSMISSION_29_BIT = createAddress(0x18da18f1, 0x18daf118);
export const NISSAN_BRAKES_29_BIT = createAddress(0x18da2df1, 0x18daf12d);

export const NISSAN_MODULES: readonly ModuleDefinition[] = [
  { kind: 'engine', address: NISSAN_ENGINE },
  { kind: 'transmission', address: NISSAN_TRANSMISSION },
  { kind: 'brakes', address: NISSAN_BRAKES },
  { kind: 'airbag', address: NISSAN_AIRBAG },
  { kind: 'steering', address: NISSAN_STEERING },
  { kind: 'instruments', address: NISSAN_INSTRUMENTS },
  { kind: 'body', address: NISSAN_BODY },
  { kind: 'climate', address: NISSAN_CLIMATE },
  { kind: 'tirePressure', address: NISSAN_TIRE_PRESSURE },
  { kind: 'vehicleControl', address: NISSAN_VEHICLE_CONTROL },
  { kind: 'highVoltageBattery', address: NISSAN_HIGH_VOLTAGE_BATTERY },
  { kind: 'engine', address: NISSAN_ENGINE_29_BIT },
  { kind: 'transmission', address: NISSAN_TRANSMISSION_29_BIT },
  { kind: 'brakes', address: NISSAN_BRAKES_29_BIT },
  { kind: 'gateway', address: createAddress(0x18dad0f1, 0x18daf1d0) },
  { kind: 'powerDistribution', address: createAddress(0x74d, 0x76d) },
  { kind: 'infotainment', address: createAddress(0x747, 0x767) },
  { kind: 'frontCamera', address: createAddress(0x707, 0x727) },
  { kind: 'radar', address: createAddress(0x723, 0x735) },
  { kind: 'allWheelDrive', address: createAddress(0x748, 0x768) },
  { kind: 'electricDrive', address: createAddress(0x784, 0x78c) },
  { kind: 'charger', address: createAddress(0x792, 0x793) },
  { kind: 'gearSelector', address: createAddress(0x79d, 0x7bd) },
  { kind: 'telematics', address: createAddress(0x746, 0x783) },
  { kind: 'brakeBooster', address: createAddress(0x70e, 0x70f) },
  { kind: 'pedestrianSound', address: createAddress(0x73f, 0x761) },
];

/** A second interface of the body module, used by the head unit. It is not scanned twice. */
export const NISSAN_BODY_SETTINGS = createAddress(0x71e, 0x72e);
