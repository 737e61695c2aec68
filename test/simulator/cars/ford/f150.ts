// Addresses and identification layout: commaai/opendbc and OBDb/Ford-F-150. Part numbers and
// fault records are synthetic; no capture shows a Ford response to `19 04` or `19 06`.
import { createCanAddress } from '../../bus/canFrame';
import { encodeInteger, encodeText } from '../../bytes';
import type { EcuDefinition, RecordTable } from '../../ecu/ecuDefinition';
import { OBD_SERVICES } from '../../ecu/obdServices';
import { EXTENDED_SESSION, UDS_SERVICES } from '../../ecu/udsServices';
import { CAN_11_BIT_PROTOCOL, createUnreachableModule, OBD_FUNCTIONAL_ID } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import { createVehicleInformation, FREEZE_FRAME, PETROL_PIDS } from '../obdData';
import * as coding from './coding';
import * as liveValues from './liveValues';

interface FordModule extends Partial<EcuDefinition> {
  name: string;
  requestId: number;
  partNumbers: [assembly: string, software: string];
  asBuilt?: RecordTable;
}

const VIN = '1FTEW1EG3HFA12345';
const PART_NUMBER_LENGTH = 24;

/** These modules are on pins 3 and 11, which an ELM327 does not connect. */
const SECOND_BUS_MODULE_NAMES = ['brakes', 'steering', 'airbag', 'occupantSensor'];

const MODULES: FordModule[] = [
  {
    name: 'engine',
    requestId: 0x7e0,
    partNumbers: ['HL3A-12A650-BKD', 'HL3A-14C204-BKD'],
    pids: PETROL_PIDS,
    monitorResults: liveValues.MONITOR_RESULTS,
    vehicleInformation: createVehicleInformation(VIN, 'HL3A-14C204-BKD'),
    dataIdentifiers: liveValues.ENGINE_VALUES,
    maxIdentifierCount: 3,
    faults: [
      {
        obd: { code: 'P0302', isLampOn: true, freezeFrame: FREEZE_FRAME },
        maker: {
          code: '030200',
          status: 0xaf,
          snapshot: `01 04 DD01 ${encodeInteger(127_133, 3)} F405 80 F40C 1CC0 F40D 3E`,
          extendedData: '01 05',
        },
      },
    ],
  },
  {
    name: 'body',
    requestId: 0x726,
    partNumbers: ['HU5T-14B476-AAM', 'HU5T-14C184-AAM'],
    asBuilt: coding.BODY_AS_BUILT,
    dataIdentifiers: {
      ...liveValues.BODY_VALUES,
      0xf110: encodeText('DSHU5T-14B476-AAM', PART_NUMBER_LENGTH, '\0'),
    },
    faults: [{ maker: { code: 'F00316', status: 0x28, extendedData: '01 02' } }],
    pendingServices: [0x2e],
  },
  {
    name: 'cluster',
    requestId: 0x720,
    partNumbers: ['HL3T-10849-CKE', 'HL3T-14C026-CE'],
    asBuilt: coding.CLUSTER_AS_BUILT,
    dataIdentifiers: liveValues.CLUSTER_VALUES,
    faults: [{ maker: { code: 'C40186', status: 0x2c } }],
  },
  {
    name: 'steeringColumn',
    requestId: 0x724,
    partNumbers: ['FL3T-3F944-AE', 'FL3T-14C579-AE'],
    asBuilt: coding.STEERING_COLUMN_AS_BUILT,
  },
  {
    name: 'infotainment',
    requestId: 0x7d0,
    partNumbers: ['HL3T-14G370-GCE', 'HB5T-14G374-CA'],
    asBuilt: coding.SYNC_3_AS_BUILT,
  },
  { name: 'gateway', requestId: 0x716, partNumbers: ['HL3T-14F642-AC', 'HL3T-14F530-AC'] },
  { name: 'parkingAid', requestId: 0x736, partNumbers: ['HL3T-15K866-AB', 'HL3T-14C090-AB'] },
];

function createFordModule(module: FordModule): EcuDefinition {
  const { requestId, partNumbers, asBuilt = {}, ...rest } = module;
  return {
    addresses: [createCanAddress(requestId, requestId + 8, [OBD_FUNCTIONAL_ID])],
    services: { ...(module.pids && OBD_SERVICES), ...UDS_SERVICES },
    writeRules: { identifiers: Object.keys(asBuilt).map(Number), session: EXTENDED_SESSION },
    ...rest,
    dataIdentifiers: {
      0xf113: encodeText(partNumbers[0], PART_NUMBER_LENGTH, '\0'),
      0xf188: encodeText(partNumbers[1], PART_NUMBER_LENGTH, '\0'),
      0xf190: encodeText(VIN, PART_NUMBER_LENGTH, '\0'),
      ...asBuilt,
      ...module.dataIdentifiers,
    },
  };
}

export const F150: CarDefinition = {
  label: 'Ford F-150 2017',
  profile: { make: 'ford', model: 'F-150', year: 2017, fuel: 'petrol' },
  vin: VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 127_345,
  ecus: [...MODULES.map(createFordModule), ...SECOND_BUS_MODULE_NAMES.map(createUnreachableModule)],
};
