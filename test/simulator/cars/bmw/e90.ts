// Addresses and faults: the E90 log of uholeschak/ediabaslib.
import { encodeText } from '../../bytes';
import { ResponseCode } from '../../ecu/responseCodes';
import { CAN_11_BIT_PROTOCOL } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import { createVehicleInformation, DIESEL_PIDS } from '../obdData';
import { createKwpModule } from './createBmwModule';
import type { BmwModule } from './createBmwModule';
import { E_SERIES_CLUSTER_VALUES, readMeasurements } from './liveValues';
import { BRAKE_SERVICE_RECORDS, ENGINE_SERVICE_RECORDS } from './procedureData';

const VIN = 'WBAVC31098A123456';
const SHORT_VIN_OPTION = { 0x90: encodeText(VIN.slice(-7)) };

const MODULES: BmwModule[] = [
  {
    name: 'engine',
    address: 0x12,
    pids: { ...DIESEL_PIDS, 0x7a: undefined, 0x8b: undefined },
    vehicleInformation: createVehicleInformation(VIN, '7809166864'),
    services: { 0x2c: readMeasurements },
    identificationOptions: SHORT_VIN_OPTION,
    dataIdentifiers: { ...ENGINE_SERVICE_RECORDS, 0x2000: '01 4CE0 21' },
    faults: [
      { maker: { code: '4A5E', status: 0x61 } },
      { maker: { code: '4A6E', status: 0x61 } },
      { maker: { code: '480A', status: 0x21, extendedData: '00 00 00 01 04 59 3D' } },
    ],
    pendingServices: [0x14, 0x18],
  },
  {
    name: 'cluster',
    address: 0x60,
    identificationOptions: SHORT_VIN_OPTION,
    localIdentifiers: E_SERIES_CLUSTER_VALUES,
  },
  { name: 'junctionBox', address: 0x00 },
  { name: 'airbag', address: 0x01 },
  { name: 'fuelPump', address: 0x17 },
  { name: 'brakes', address: 0x29, dataIdentifiers: BRAKE_SERVICE_RECORDS },
  { name: 'steering', address: 0x30 },
  { name: 'body', address: 0x40, dataIdentifiers: { 0x1010: encodeText(VIN) } },
  { name: 'telephone', address: 0x55 },
  { name: 'roof', address: 0x56 },
  { name: 'mediaGateway', address: 0x62 },
  { name: 'infotainment', address: 0x63 },
  { name: 'parkingAid', address: 0x64 },
  { name: 'footwell', address: 0x72 },
  { name: 'climate', address: 0x78 },
  {
    name: 'unidentified',
    address: 0x92,
    services: { 0x18: () => ResponseCode.serviceNotSupported },
  },
];

export const BMW_E90: CarDefinition = {
  label: 'BMW 3 Series 2008 diesel (E90)',
  profile: { make: 'bmw', model: '3 Series', year: 2008, fuel: 'diesel' },
  vin: VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 184_625,
  ecus: MODULES.map(createKwpModule),
};
