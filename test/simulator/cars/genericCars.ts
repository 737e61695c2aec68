// Cars that answer OBD-II only, one for each protocol other than 11-bit CAN.
import { PreCanProtocol } from '../bus/preCanMessages';
import type { SimulatedFault } from '../ecu/ecuDefinition';
import { OBD_SERVICES, PRE_CAN_OBD_SERVICES } from '../ecu/obdServices';
import { CAN_29_BIT_PROTOCOL, create29BitAddress } from './carDefinition';
import type { CarDefinition } from './carDefinition';
import {
  createVehicleInformation,
  FREEZE_FRAME,
  GEARBOX_PIDS,
  PETROL_PIDS,
  PRE_CAN_PETROL_PIDS,
} from './obdData';

const CIVIC_VIN = '2HGFB2F53CH123456';

/** Four confirmed codes need two messages before CAN and two frames on CAN. */
const ENGINE_FAULTS: SimulatedFault[] = [
  { obd: { code: 'P0133', isLampOn: true, freezeFrame: FREEZE_FRAME } },
  { obd: { code: 'P0171' } },
  { obd: { code: 'P0300' } },
  { obd: { code: 'P0442' } },
  { obd: { code: 'P0128', isPending: true } },
];

function createPreCanCar(car: Omit<CarDefinition, 'ecus' | 'odometerKm'>): CarDefinition {
  const engine = {
    name: 'engine',
    addresses: [],
    preCanAddress: 0x10,
    services: PRE_CAN_OBD_SERVICES,
    pids: PRE_CAN_PETROL_PIDS,
    vehicleInformation: createVehicleInformation(car.vin, '30637733'),
    faults: ENGINE_FAULTS,
  };
  return { ...car, odometerKm: 231_400, ecus: [engine] };
}

export const ISO_9141_CAR = createPreCanCar({
  label: 'Volvo V70 2002 (ISO 9141-2)',
  profile: { make: 'other', model: 'Volvo V70', year: 2002, fuel: 'petrol' },
  vin: 'YV1SW61R822123456',
  protocol: PreCanProtocol.iso9141,
});

export const KWP_2000_CAR = createPreCanCar({
  label: 'Opel Astra 2003 (KWP2000)',
  profile: { make: 'other', model: 'Opel Astra', year: 2003, fuel: 'petrol' },
  vin: 'W0L0TGF4935123456',
  protocol: PreCanProtocol.kwpFastInit,
});

export const J1850_PWM_CAR = createPreCanCar({
  label: 'Ford Focus 2002 (J1850 PWM, no VIN)',
  profile: { make: 'ford', model: 'Focus', year: 2002, fuel: 'petrol' },
  vin: null,
  protocol: PreCanProtocol.j1850Pwm,
});

export const J1850_VPW_CAR = createPreCanCar({
  label: 'Chevrolet Impala 2003 (J1850 VPW)',
  profile: { make: 'other', model: 'Chevrolet Impala', year: 2003, fuel: 'petrol' },
  vin: '2G1WF52E739123456',
  protocol: PreCanProtocol.j1850Vpw,
});

export const CAN_29_BIT_CAR: CarDefinition = {
  label: 'Honda Civic 2012 (29-bit CAN)',
  profile: { make: 'other', model: 'Honda Civic', year: 2012, fuel: 'petrol' },
  vin: CIVIC_VIN,
  protocol: CAN_29_BIT_PROTOCOL,
  odometerKm: 142_860,
  ecus: [
    {
      name: 'engine',
      addresses: [create29BitAddress(0x11)],
      services: OBD_SERVICES,
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(CIVIC_VIN, '37805-R1A-A550'),
      faults: ENGINE_FAULTS,
    },
    {
      name: 'gearbox',
      addresses: [create29BitAddress(0x1e)],
      services: OBD_SERVICES,
      pids: GEARBOX_PIDS,
    },
  ],
};
