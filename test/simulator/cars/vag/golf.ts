// Modules with a coding are real (basilfx/project-egolf, uholeschak/ediabaslib). The identities of
// the others, of the diesel engine and all software versions but the cluster's are synthetic.
import { encodeText } from '../../bytes';
import { CAN_11_BIT_PROTOCOL } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import * as invented from '../inventedProcedures';
import { createVehicleInformation, DIESEL_PIDS, GEARBOX_PIDS } from '../obdData';
import { GOLF_CODING } from './coding';
import { createVagModule } from './createVagModule';
import type { VagModule } from './createVagModule';
import { GOLF_BRAKE_FAULTS, GOLF_ENGINE_FAULTS } from './faults';
import * as liveValues from './liveValues';
import { INSPECTION_COUNTER_IDENTIFIERS, SERVICE_COUNTERS } from './procedureData';

const VIN = 'WVWZZZAUZJW123456';

/** As on the recorded car, node 00 is set, and the gateway and the amplifier have no bit. */
const INSTALLATION_LIST = `01 54 3C 00 00 00 00 00 40 8C 10 00 00 00 C8 00 ${'00'.repeat(16)}`;

const MODULES: VagModule[] = [
  {
    name: 'engine',
    requestId: 0x7e0,
    identity: ['04L906026BK', '4410', 'R4 2.0l TDI'],
    odx: ['EV_ECM20TDI01104L906026BK', '004005'],
    vin: VIN,
    coding: GOLF_CODING.engine,
    loginCode: 27971,
    requiresLogin: true,
    pids: DIESEL_PIDS,
    vehicleInformation: createVehicleInformation(VIN, '04L906026BK 4410'),
    dataIdentifiers: { ...liveValues.DIESEL_ENGINE_VALUES, 0xf1ad: encodeText('CRLB') },
    routines: invented.REGENERATION_ROUTINES,
    faults: GOLF_ENGINE_FAULTS,
    pendingServices: [0x14, 0x19],
  },
  {
    name: 'gearbox',
    requestId: 0x7e1,
    identity: ['0D9300020J', '4903', 'DQ250-6F MQB'],
    odx: ['EV_TCMDQ250021', '001001'],
    vin: VIN,
    coding: GOLF_CODING.gearbox,
    pids: GEARBOX_PIDS,
    dataIdentifiers: liveValues.GEARBOX_VALUES,
    maxIdentifierCount: 1,
  },
  {
    name: 'brakes',
    requestId: 0x713,
    identity: ['3Q0907379K', '0523', 'ESC'],
    odx: ['EV_Brake1UDSContiMK100IPB', '034036'],
    coding: GOLF_CODING.brakes,
    loginCode: 20103,
    requiresLogin: true,
    dataIdentifiers: liveValues.BRAKE_VALUES,
    routines: invented.PARKING_BRAKE_ROUTINES,
    faults: GOLF_BRAKE_FAULTS,
    pendingServices: [0x14, 0x19],
  },
  {
    name: 'climate',
    requestId: 0x746,
    identity: ['5GE907044AN', '1701', 'Climatronic'],
    odx: ['EV_ACClimaBHBVW37X', '006145'],
    coding: GOLF_CODING.climate,
  },
  {
    name: 'body',
    requestId: 0x70e,
    identity: ['5Q0937084CP', '0253', 'BCM MQBAB H'],
    odx: ['EV_BCMMQB', '018001'],
    vin: VIN,
    coding: GOLF_CODING.body,
    adaptations: [invented.BATTERY_IDENTIFIER],
    dataIdentifiers: invented.BATTERY_RECORDS,
    loginCode: 31347,
    requiresLogin: true,
  },
  {
    name: 'parkingAid',
    requestId: 0x70a,
    identity: ['5Q0919294K', '0054', 'PDC 8 Kanal'],
    odx: ['EV_EPHVA18AU3700000', '002026'],
    coding: GOLF_CODING.parkingAid,
    loginCode: 71679,
  },
  {
    name: 'airbag',
    requestId: 0x715,
    identity: ['5Q0959655S', '0386', 'AirbagVW20'],
    odx: ['EV_AirbaVW20SMEVW37X', '002138'],
    vin: VIN,
    coding: GOLF_CODING.airbag,
    dataIdentifiers: liveValues.AIRBAG_VALUES,
    pendingServices: [0x14, 0x19],
  },
  {
    name: 'steeringColumn',
    requestId: 0x70c,
    identity: ['5Q0953549E', '0140', 'Lenks.Modul'],
    odx: ['EV_SMLSVALEOMQBLRH', '001007'],
  },
  {
    name: 'cluster',
    requestId: 0x714,
    identity: ['5G1920756A', '6420', 'KOMBI'],
    odx: ['EV_DashBoardVDDMQBAB', '009046'],
    vin: VIN,
    coding: GOLF_CODING.cluster,
    adaptations: INSPECTION_COUNTER_IDENTIFIERS,
    loginCode: 20103,
    dataIdentifiers: {
      ...liveValues.CLUSTER_VALUES,
      ...SERVICE_COUNTERS,
      0xf1a3: encodeText('302'),
      0xf1aa: encodeText('J285', 5),
    },
    pendingServices: [0x2e],
  },
  {
    name: 'gateway',
    requestId: 0x710,
    identity: ['3Q0907530H', '4325', 'GW MQB High'],
    odx: ['EV_GatewNF', '013023'],
    vin: VIN,
    coding: GOLF_CODING.gateway,
    dataIdentifiers: {
      ...liveValues.GATEWAY_VALUES,
      0x04a3: INSTALLATION_LIST,
      0x2a26: INSTALLATION_LIST,
      0xf1a5: 'FF FF FF FF FF FF',
    },
  },
  {
    name: 'driverDoor',
    requestId: 0x74a,
    identity: ['5Q0959593E', '0041', 'TSG FS'],
    odx: ['EV_DCUDriveSideEWMAXKLO', '006003'],
    coding: GOLF_CODING.driverDoor,
  },
  {
    name: 'steering',
    requestId: 0x712,
    identity: ['5Q0909144T', '1072', 'EPS_MQB_ZFLS'],
    odx: ['EV_SteerAssisMQB', '013144'],
    vin: VIN.slice(-8).padStart(VIN.length, '-'),
    coding: GOLF_CODING.steering,
    loginCode: 28183,
    requiresLogin: true,
  },
  {
    name: 'amplifier',
    requestId: 0x76f,
    identity: ['5Q0035456A', '0150', 'Amplifier'],
    odx: ['EV_AMPMst16C4Gen2HBAS', '001001'],
    vin: VIN,
  },
  {
    name: 'passengerDoor',
    requestId: 0x74b,
    identity: ['5Q0959592E', '0041', 'TSG BFS'],
    odx: ['EV_DCUPasseSideEWMAXKLO', '006003'],
    coding: GOLF_CODING.passengerDoor,
  },
  {
    name: 'headlightRange',
    requestId: 0x754,
    identity: ['5Q0907357', '0070', 'AFS-ECU'],
    odx: ['EV_HeadlRegulVWAFSMQB', '001120'],
    vin: '-'.repeat(VIN.length),
  },
  {
    name: 'infotainment',
    requestId: 0x773,
    identity: ['5NA035020D', '1161', 'MU-H-ND-EU'],
    odx: ['EV_MUHig4CGen2HBAS', '001001'],
    vin: VIN,
    coding: GOLF_CODING.infotainment,
    loginCode: 20103,
    requiresLogin: true,
    responseDelayMs: 180,
    flowControl: { blockSize: 2, separationTimeMs: 20 },
  },
  {
    name: 'frontCamera',
    requestId: 0x74f,
    identity: ['3Q0980654H', '0272', 'MQB_MFK'],
    odx: ['EV_MFKBoschMQBB', '001001'],
    loginCode: 20103,
  },
];

export const GOLF: CarDefinition = {
  label: 'Volkswagen Golf 2018 diesel',
  profile: { make: 'volkswagen', model: 'Golf', year: 2018, fuel: 'diesel' },
  vin: VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 84_244,
  ecus: MODULES.map(createVagModule),
};
