import { encodeText } from '../../bytes';
import { KWP_SERVICES } from '../../ecu/kwpServices';
import {
  CAN_11_BIT_PROTOCOL,
  CAN_29_BIT_PROTOCOL,
  createUnreachableModule,
} from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import { createVehicleInformation, DIESEL_PIDS, GEARBOX_PIDS, PETROL_PIDS } from '../obdData';
import { BODY_SETTINGS, SEAT_SETTINGS } from './coding';
import {
  create29BitModule,
  createService17Module,
  createService19Module,
} from './createNissanModule';
import * as liveValues from './liveValues';

const PATHFINDER_VIN = '5N1AR18B48C123456';
const ROGUE_VIN = '5N1BT3BB7NC123456';
const LEAF_VIN = '1N4AZ1CP0JC123456';

const EARLY_BODY_MODULES = [
  createService17Module({
    name: 'cluster',
    address: 0x743,
    partNumber: '24810ZS21A',
    localIdentifiers: liveValues.EARLY_METER_VALUES,
  }),
  createService17Module({ name: 'body', address: 0x745, partNumber: '284B2BR02A' }),
  createService17Module({ name: 'powerDistribution', address: 0x74d, partNumber: '284B7ZE03B' }),
];

const LATE_BODY_MODULES = [
  createService19Module({
    name: 'cluster',
    address: 0x743,
    partNumber: '248105SA2A',
    dataIdentifiers: liveValues.METER_VALUES,
  }),
  createService19Module({
    name: 'airbag',
    address: 0x752,
    partNumber: '988205SA0B',
    statusAvailabilityMask: 0x09,
  }),
  createService19Module({ name: 'steering', address: 0x742, partNumber: '285005SA1A' }),
  createService19Module({ name: 'climate', address: 0x744, partNumber: '277605SA0A' }),
  createService19Module({ name: 'body', address: 0x745, partNumber: '284B25SA1C' }),
];

const SESSIONLESS_READ = { 0x21: KWP_SERVICES[0x21] };

/** The gearbox has the three faults recorded on a Sentra, which mode 03 does not report. */
export const PATHFINDER: CarDefinition = {
  label: 'Nissan Pathfinder 2008 (R51)',
  profile: { make: 'nissan', model: 'Pathfinder', year: 2008, fuel: 'petrol' },
  vin: PATHFINDER_VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 183_772,
  ecus: [
    createService17Module({
      name: 'engine',
      address: 0x7e0,
      partNumber: '23710ZS01A',
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(PATHFINDER_VIN, '23710ZS01A'),
      dataIdentifiers: liveValues.ENGINE_VALUES,
    }),
    createService17Module({
      name: 'gearbox',
      address: 0x7e1,
      partNumber: '31036ZS00A',
      pids: GEARBOX_PIDS,
      faults: [
        { maker: { code: '0725', status: 0xf1 } },
        { maker: { code: 'D000', status: 0xa7 } },
        { maker: { code: '1722', status: 0xf1 } },
      ],
    }),
    createService17Module({
      name: 'bodySettings',
      address: 0x71e,
      responseId: 0x72e,
      partNumber: '284B2BR02A',
      ...BODY_SETTINGS,
    }),
    createService17Module({
      name: 'seatSettings',
      address: 0x71f,
      responseId: 0x72f,
      partNumber: '98800ZS00A',
      ...SEAT_SETTINGS,
    }),
    ...EARLY_BODY_MODULES,
    ...['brakes', 'airbag'].map(createUnreachableModule),
  ],
};

/** As on the recorded J10, the VIN is all FF in mode 09 and all zero in `21 81`. */
export const QASHQAI_WITHOUT_VIN: CarDefinition = {
  label: 'Nissan Qashqai 2012 diesel (no VIN)',
  profile: { make: 'nissan', model: 'Qashqai', year: 2012, fuel: 'diesel' },
  vin: null,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 130_477,
  ecus: [
    createService17Module({
      name: 'engine',
      address: 0x7e0,
      partNumber: '23710BB31A',
      pids: DIESEL_PIDS,
      vehicleInformation: createVehicleInformation('\u00ff'.repeat(17), '23710BB31A'),
      dataIdentifiers: liveValues.QASHQAI_ENGINE_VALUES,
      localIdentifiers: { 0x81: '00'.repeat(19) },
    }),
    ...EARLY_BODY_MODULES,
  ],
};

export const ROGUE: CarDefinition = {
  label: 'Nissan Rogue 2022 (29-bit modules)',
  profile: { make: 'nissan', model: 'Rogue', year: 2022, fuel: 'petrol' },
  vin: ROGUE_VIN,
  protocol: CAN_29_BIT_PROTOCOL,
  odometerKm: 52_316,
  ecus: [
    create29BitModule({
      name: 'engine',
      address: 0x15,
      partNumber: '237106RF0A',
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(ROGUE_VIN, '237106RF0A'),
      dataIdentifiers: { 0x2005: liveValues.QASHQAI_ENGINE_VALUES[0x2005] },
    }),
    create29BitModule({
      name: 'gearbox',
      address: 0x18,
      partNumber: '310366RF1A',
      pids: GEARBOX_PIDS,
      dataIdentifiers: liveValues.GEARBOX_29_BIT_VALUES,
    }),
    create29BitModule({
      name: 'brakes',
      address: 0x2d,
      partNumber: '476606RA0C',
      dataIdentifiers: liveValues.BRAKE_29_BIT_VALUES,
      faults: [{ maker: { code: '403164', status: 0x28 } }],
    }),
    createService19Module({
      name: 'tyrePressure',
      address: 0x758,
      partNumber: '407206RA0A',
      dataIdentifiers: liveValues.TYRE_VALUES,
    }),
    ...LATE_BODY_MODULES,
  ],
};

/** No module answers `01 00`, so an automatic protocol search fails with the ignition on. */
export const LEAF: CarDefinition = {
  label: 'Nissan Leaf 2018 (no OBD-II)',
  profile: { make: 'nissan', model: 'Leaf', year: 2018, fuel: 'electric' },
  vin: LEAF_VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 68_905,
  ecus: [
    createService19Module({
      name: 'vehicleControl',
      address: 0x797,
      responseId: 0x79a,
      partNumber: '237405SA2B',
      services: SESSIONLESS_READ,
      localIdentifiers: { 0x81: encodeText(LEAF_VIN, 19, '\0') },
      dataIdentifiers: liveValues.LEAF_CONTROLLER_VALUES,
    }),
    createService19Module({
      name: 'tractionBattery',
      address: 0x79b,
      partNumber: '293A05SA3A',
      services: SESSIONLESS_READ,
      localIdentifiers: liveValues.LEAF_BATTERY_VALUES,
      faults: [{ maker: { code: '0A1F00', status: 0x40 }, returnsAfterClear: true }],
    }),
    createService19Module({
      name: 'brakes',
      address: 0x740,
      partNumber: '476605SA1C',
      dataIdentifiers: liveValues.BRAKE_VALUES,
    }),
    ...LATE_BODY_MODULES,
  ],
};
