// Login codes and the cluster's part number range: Kanaduchi/vwcoding. Identities are synthetic.
import { CAN_11_BIT_PROTOCOL, createUnreachableModule } from '../carDefinition';
import type { CarDefinition } from '../carDefinition';
import { createVehicleInformation, PETROL_PIDS } from '../obdData';
import { FABIA_CLUSTER_CODING } from './coding';
import { createVagModule } from './createVagModule';
import type { VagModule } from './createVagModule';
import { AIRBAG_VALUES, CLUSTER_VALUES } from './liveValues';
import { INSPECTION_COUNTER_IDENTIFIERS, SERVICE_COUNTERS } from './procedureData';

const VIN = 'TMBEP6NJ2HZ123456';
const TP20_MODULE_NAMES = ['gateway', 'brakes', 'climate', 'steering'];

const UDS_MODULES: VagModule[] = [
  {
    name: 'engine',
    requestId: 0x7e0,
    identity: ['04E906027AS', '5870', '1.2l R4 TSI'],
    odx: ['EV_ECM12TFS01104E906027AS', '001003'],
    vin: VIN,
    pids: PETROL_PIDS,
    vehicleInformation: createVehicleInformation(VIN, '04E906027AS 5870'),
  },
  {
    name: 'cluster',
    requestId: 0x714,
    identity: ['5JA920740D', '1104', 'KOMBI'],
    odx: ['EV_DashBoardVDDMQBA0', '001012'],
    vin: VIN,
    coding: FABIA_CLUSTER_CODING,
    adaptations: INSPECTION_COUNTER_IDENTIFIERS,
    loginCode: 25327,
    dataIdentifiers: { ...CLUSTER_VALUES, ...SERVICE_COUNTERS },
  },
  {
    name: 'body',
    requestId: 0x70e,
    identity: ['6C0937087C', '0211', 'BCM PQ26 H'],
    odx: ['EV_BCMCONTI', '013001'],
    vin: VIN,
    loginCode: 31347,
  },
  {
    name: 'airbag',
    requestId: 0x715,
    identity: ['6C0959655H', '0605', 'AirbagVW21'],
    odx: ['EV_AirbaVW21TS6VW26X', '001014'],
    dataIdentifiers: AIRBAG_VALUES,
  },
];

export const FABIA: CarDefinition = {
  label: 'Škoda Fabia 2017 (PQ26)',
  profile: { make: 'skoda', model: 'Fabia', year: 2017, fuel: 'petrol' },
  vin: VIN,
  protocol: CAN_11_BIT_PROTOCOL,
  odometerKm: 97_530,
  ecus: [...UDS_MODULES.map(createVagModule), ...TP20_MODULE_NAMES.map(createUnreachableModule)],
};
