// Part numbers are synthetic, in the format of commaai/opendbc.
import { encodeText } from '../../bytes';
import { CAN_11_BIT_PROTOCOL, createUnreachableModule } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import { createVehicleInformation, FREEZE_FRAME, GEARBOX_PIDS, PETROL_PIDS } from '../obdData';
import { BUZZER_RECORDS, BUZZER_WRITE_RULES } from './coding';
import { createKwpModule, createUdsModule, FaultList } from './createToyotaModule';
import * as liveValues from './liveValues';
import * as procedureData from './procedureData';

const PRIUS_VIN = 'JTDKN3DU2C0123456';
const CHR_VIN = 'NMTKZ3BX9PR123456';
const COROLLA_VIN = '5YFB4MDE6PP123456';

const KWP_BRAKES = createKwpModule({
  name: 'brakes',
  address: 0x7b0,
  partNumber: 'F152607060',
  localIdentifiers: { ...liveValues.KWP_BRAKE_VALUES, ...procedureData.ABS_INSPECTION_RECORDS },
});

const KWP_METER = createKwpModule({
  name: 'cluster',
  address: 0x7c0,
  partNumber: '8380047360',
  localIdentifiers: {
    ...liveValues.KWP_METER_VALUES,
    ...procedureData.SERVICE_COUNTERS,
    ...BUZZER_RECORDS,
  },
  writeRules: BUZZER_WRITE_RULES,
  pendingServices: [0x3b],
});

/** Mode 03 misses the hybrid ECU's P0571, and the airbag module rejects every DTC read. */
export const PRIUS: CarDefinition = {
  label: 'Toyota Prius 2012 (KWP2000)',
  profile: { make: 'toyota', model: 'Prius', year: 2012, fuel: 'hybrid' },
  vin: PRIUS_VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 184_023,
  ecus: [
    createKwpModule({
      name: 'engine',
      address: 0x7e0,
      partNumber: '8966347360',
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(PRIUS_VIN, '34754100'),
      localIdentifiers: {
        ...liveValues.KWP_ENGINE_VALUES,
        0xc1: `${encodeText('ZVW30# 2ZRFXE')} 04 04 41 70 01`,
      },
    }),
    createKwpModule({
      name: 'hybrid',
      address: 0x7e2,
      partNumber: '8998147250',
      pids: GEARBOX_PIDS,
      localIdentifiers: { 0x28: liveValues.KWP_ENGINE_VALUES[0x28], 0xc2: encodeText('47520') },
      faults: [{ maker: { code: '0571', status: FaultList.powertrain } }],
    }),
    { ...KWP_BRAKES, faults: [{ maker: { code: 'C293', status: FaultList.history } }] },
    KWP_METER,
    createKwpModule({ name: 'airbag', address: 0x780, partNumber: '8917047090', faultLists: [] }),
    createKwpModule({ name: 'climate', address: 0x7c4, partNumber: '8865047141' }),
    createKwpModule({ name: 'steering', address: 0x7a1, partNumber: '8965B41051' }),
    createKwpModule({ name: 'body', address: 0x40, partNumber: '8922147210' }),
    createKwpModule({ name: 'smartKey', address: 0xb5, partNumber: '8999047091' }),
    createUnreachableModule('tyrePressure'),
  ],
};

export const CHR: CarDefinition = {
  label: 'Toyota C-HR 2023 (tyre sensor registration)',
  profile: { make: 'toyota', model: 'C-HR', year: 2023, fuel: 'petrol' },
  vin: CHR_VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 41_730,
  ecus: [
    createUdsModule({
      name: 'engine',
      address: 0x700,
      partNumber: '89663F453000',
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(CHR_VIN, '89663F453000'),
      dataIdentifiers: liveValues.UDS_ENGINE_VALUES,
    }),
    KWP_BRAKES,
    KWP_METER,
    createKwpModule({ name: 'airbag', address: 0x780, partNumber: '8917FF4040' }),
    createKwpModule({ name: 'body', address: 0x40, partNumber: '89221F4110' }),
    createKwpModule({ name: 'frontRadar', address: 0x0f, partNumber: '8821FF4100' }),
    createKwpModule({ name: 'frontCamera', address: 0x6d, partNumber: '8646FF4110' }),
    createKwpModule({
      name: 'tyrePressure',
      address: 0x2a,
      partNumber: '897B0F4020',
      localIdentifiers: { ...liveValues.KWP_TYRE_VALUES, ...procedureData.TYRE_SENSOR_RECORDS },
      services: procedureData.TYRE_REGISTRATION_SERVICES,
      flowControl: { blockSize: 1, separationTimeMs: 0 },
      pendingServices: [0x3b],
    }),
  ],
};

export const COROLLA: CarDefinition = {
  label: 'Toyota Corolla 2023 (UDS)',
  profile: { make: 'toyota', model: 'Corolla', year: 2023, fuel: 'petrol' },
  vin: COROLLA_VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 37_193,
  ecus: [
    createUdsModule({
      name: 'engine',
      address: 0x700,
      partNumber: '896630725100',
      pids: PETROL_PIDS,
      vehicleInformation: createVehicleInformation(COROLLA_VIN, '896630725100'),
      dataIdentifiers: { ...liveValues.UDS_ENGINE_VALUES, 0xf190: encodeText(COROLLA_VIN) },
      faults: [
        {
          obd: { code: 'P0171', isLampOn: true, freezeFrame: FREEZE_FRAME },
          maker: { code: '017100', status: 0xaf },
        },
      ],
    }),
    createUdsModule({
      name: 'gearbox',
      address: 0x701,
      partNumber: '895360211100',
      dataIdentifiers: liveValues.UDS_GEARBOX_VALUES,
    }),
    createUdsModule({
      name: 'cluster',
      address: 0x7c0,
      partNumber: '83800F2M1000',
      dataIdentifiers: liveValues.UDS_METER_VALUES,
    }),
    createUdsModule({
      name: 'tyrePressure',
      address: 0x2a,
      partNumber: '897B01206000',
      dataIdentifiers: liveValues.UDS_TYRE_VALUES,
    }),
    createUdsModule({ name: 'brakes', address: 0x7b0, partNumber: 'F15260228000' }),
    createUdsModule({ name: 'airbag', address: 0x780, partNumber: '8917F1220000' }),
    createUdsModule({ name: 'climate', address: 0x7c4, partNumber: '886500Z31000' }),
    createUdsModule({ name: 'steering', address: 0x7a1, partNumber: '8965B1255000' }),
    createUdsModule({ name: 'body', address: 0x40, partNumber: '892210293000' }),
  ],
};
