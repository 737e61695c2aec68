import { RESTRICTED_FILTER_CODES, type ProcedureBinding } from '../procedures/procedureBinding';
import type { RecordDefinition } from '../coding/recordDefinition';
import { VAG_ENGINE, VAG_INSTRUMENTS } from './modules';

const MQB_CLUSTER_LOGIN_CODE = 20103;

const COMBUSTION_RANGES = (
  ['vagPq25', 'vagPq26', 'vagPq35', 'vagMqb', 'vagMqbEvo', 'vagMlb', 'vagMlbEvo'] as const
).map((platform) => ({ platform }));

const OIL_RESET = {
  kind: 'manualReset',
  procedure: 'oilServiceReset',
  address: VAG_INSTRUMENTS,
  resetScope: 'all',
} as const;

function defineInspectionCounter(id: string, did: number): RecordDefinition {
  return {
    id,
    moduleKind: 'instruments',
    address: VAG_INSTRUMENTS,
    protocol: { kind: 'vagUds', did, loginCode: MQB_CLUSTER_LOGIN_CODE },
    isRestorable: false,
    identityGuard: { dataSet: /^EV_DashBoard\w*MQB/ },
    length: { min: 2, max: 2 },
  };
}

export const VAG_PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  {
    kind: 'counterWrite',
    procedure: 'inspectionReset',
    ranges: [{ platform: 'vagMqb' }],
    address: VAG_INSTRUMENTS,
    records: [
      defineInspectionCounter('vagMqb.inspectionDistance', 0x22a6),
      defineInspectionCounter('vagMqb.inspectionDays', 0x22a7),
    ],
    // The identifiers and their lengths are recorded. No capture shows the write.
    evidence: {
      grade: 'reported',
      sources: ['OBDb/Volkswagen', 'dflow81/ecu-werkbank', 'https://dx.dragan.ba/sri/'],
      exception: 'mqbInspectionCounters',
    },
  },
  {
    ...OIL_RESET,
    method: 'vagTripButton',
    ranges: [{ platform: 'vagMqb', model: 'Golf' }],
    evidence: { grade: 'reported', sources: ['stevenmcginty/car-harness'] },
  },
  {
    ...OIL_RESET,
    method: 'vagClusterMenu',
    ranges: [{ platform: 'vagPq35', make: 'volkswagen' }],
    evidence: { grade: 'reported', sources: ['dflow81/ecu-werkbank'] },
  },
  {
    ...OIL_RESET,
    method: 'audiMmi',
    ranges: [
      { platform: 'vagMlb', make: 'audi' },
      { platform: 'vagMlbEvo', make: 'audi' },
    ],
    evidence: {
      grade: 'documented',
      sources: ['https://instruccionesaudi.com/A6/cs_CZ/onboard/o_m00513.htm'],
    },
  },
  {
    ...OIL_RESET,
    method: 'handbook',
    ranges: COMBUSTION_RANGES,
    // The sources show the counters only, and not on every one of these platforms.
    evidence: { grade: 'reported', sources: ['OBDb/Volkswagen', 'dflow81/ecu-werkbank'] },
  },
  {
    kind: 'regenerationDrive',
    procedure: 'dpfRegenerationDrive',
    ranges: COMBUSTION_RANGES,
    address: VAG_ENGINE,
    blockingFaultCodes: RESTRICTED_FILTER_CODES,
    evidence: {
      grade: 'documented',
      sources: [
        'https://www.instruccionesaudi.com/A3/en_GB/onboard/o_m00119.htm',
        'https://www.autoguidegalaxy.com/2015-skoda-octavia-owner-s-manual/3/?srch=display',
        'megtomek/vag-dpf-monitor',
      ],
    },
  },
];
