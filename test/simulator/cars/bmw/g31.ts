// Addresses and fault records: the G31 log of uholeschak/ediabaslib.
import { encodeInteger, encodeText, formatBytes } from '../../bytes';
import { CAN_11_BIT_PROTOCOL } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import * as invented from '../inventedProcedures';
import { createVehicleInformation, DIESEL_PIDS } from '../obdData';
import { createUdsModule } from './createBmwModule';
import type { BmwModule } from './createBmwModule';
import * as liveValues from './liveValues';
import { BRAKE_SERVICE_RECORDS, ENGINE_SERVICE_RECORDS } from './procedureData';

const VIN = 'WBAJM7101JG123456';
const GATEWAY_ADDRESS = 0x10;

const MODULES: BmwModule[] = [
  {
    name: 'engine',
    address: 0x12,
    pids: DIESEL_PIDS,
    routines: invented.REGENERATION_ROUTINES,
    writeRules: { identifiers: [invented.BATTERY_IDENTIFIER] },
    vehicleInformation: createVehicleInformation(VIN, '00002C4D0A0105'),
    dataIdentifiers: {
      ...liveValues.ENGINE_VALUES,
      ...ENGINE_SERVICE_RECORDS,
      ...invented.BATTERY_RECORDS,
      0xf150: '0F 1F F0',
      0xf190: encodeText(VIN),
    },
    faults: [
      { maker: { code: '030E05', status: 0x20 } },
      { maker: { code: '30C500', status: 0x2f } },
    ],
    pendingServices: [0x14, 0x19],
  },
  {
    name: 'body',
    address: 0x40,
    dataIdentifiers: { ...liveValues.BODY_VALUES, 0xf190: encodeText(VIN) },
    faults: [
      {
        maker: {
          code: '804415',
          status: 0x28,
          snapshot: '01 02 1700 0150C9 1701 05E086C7',
          extendedData: '01 00 02 07',
        },
      },
      { maker: { code: '801A4A', status: 0x40 }, returnsAfterClear: true },
    ],
  },
  {
    name: 'brakes',
    address: 0x29,
    routines: invented.PARKING_BRAKE_ROUTINES,
    dataIdentifiers: { ...liveValues.BRAKE_VALUES, ...BRAKE_SERVICE_RECORDS },
  },
  { name: 'airbag', address: 0x01 },
  { name: 'laneChange', address: 0x08 },
  { name: 'reductant', address: 0x0b },
  { name: 'tailgate', address: 0x0d },
  { name: 'gearbox', address: 0x18, dataIdentifiers: liveValues.GEARBOX_VALUES },
  { name: 'frontRadar', address: 0x21 },
  { name: 'driverAssistance', address: 0x22 },
  { name: 'parkingAid', address: 0x2c },
  { name: 'steering', address: 0x30 },
  { name: 'leftHeadlight', address: 0x43 },
  { name: 'rightHeadlight', address: 0x44 },
  { name: 'roof', address: 0x56 },
  { name: 'frontCamera', address: 0x5d },
  { name: 'gearSelector', address: 0x5e },
  { name: 'cluster', address: 0x60, dataIdentifiers: liveValues.CLUSTER_VALUES },
  { name: 'telematics', address: 0x61 },
  { name: 'infotainment', address: 0x63, dataIdentifiers: { 0xf190: '00'.repeat(VIN.length) } },
  { name: 'controller', address: 0x67 },
  { name: 'suspension', address: 0x76 },
  { name: 'climate', address: 0x78 },
];

const FITTED_ADDRESSES = [GATEWAY_ADDRESS, ...MODULES.map(({ address }) => address)].sort(
  (left, right) => left - right,
);

const GATEWAY: BmwModule = {
  name: 'gateway',
  address: GATEWAY_ADDRESS,
  dataIdentifiers: {
    0x100b: '53 31 35 41 11 0B 02 1C'.repeat(3),
    0x3f07: encodeInteger(FITTED_ADDRESSES.length, 2) + formatBytes(FITTED_ADDRESSES),
    0xf150: '0F 13 10',
    0xf190: encodeText(VIN),
  },
};

export const BMW_G31: CarDefinition = {
  label: 'BMW 5 Series 2018 diesel (G31)',
  profile: { make: 'bmw', model: '5 Series', year: 2018, fuel: 'diesel' },
  vin: VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 159_744,
  ecus: [...MODULES, GATEWAY].map(createUdsModule),
};
