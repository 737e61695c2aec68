import type { DtcFormat } from '../../protocol/dtcCode';
import type { DtcStatusFormat } from '../../protocol/dtcStatus';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import { encodeClearDiagnosticInformation } from '../../protocol/uds/clearDiagnosticInformation';
import type { ModuleKind } from './moduleKinds';

/** A request for what a module stored with one fault. */
export type FaultDetailSource =
  'snapshot' | 'vagExtendedData' | 'bmwExtendedData' | 'bmwDieselEnvironment';

export type FaultService =
  'readDtcInformation' | 'readDtcs' | 'readStatusOfDtcs' | 'readDtcsByStatus';

/** One way to read and clear a fault memory. A car can mix several, so each module is probed. */
export interface FaultProtocol {
  service: FaultService;
  /** Set where only the module with this request identifier uses the protocol. */
  requestId?: number;
  /** The parameters of each read request. The faults in all accepted requests are joined. */
  readParameters: readonly (readonly number[])[];
  /** Tried in turn, until one is accepted, when the module refuses `readParameters` as invalid. */
  fallbackParameters?: readonly (readonly number[])[];
  /** Whether the manufacturer session is opened before the read, without waiting for a refusal. */
  requiresSession?: boolean;
  dtcFormat: DtcFormat;
  statusFormat: DtcStatusFormat;
  /** Erases all DTCs of the module. */
  clearRequest: Uint8Array;
  detailSources: readonly FaultDetailSource[];
}

/** ISO 14229-1 allows any status mask, but some modules accept only particular ones. */
export const STANDARD_UDS_FAULTS: FaultProtocol = {
  service: 'readDtcInformation',
  readParameters: [[0x8f]],
  fallbackParameters: [[0xff], [0x0c]],
  dtcFormat: 'saeWithFailureType',
  statusFormat: 'iso14229',
  clearRequest: encodeClearDiagnosticInformation([0xff, 0xff, 0xff]),
  detailSources: ['snapshot'],
};

export const STANDARD_KWP_FAULTS: FaultProtocol = {
  service: 'readDtcsByStatus',
  readParameters: [[0x00, 0xff, 0x00]],
  dtcFormat: 'sae',
  statusFormat: 'none',
  clearRequest: encodeClearDiagnosticInformation([0xff, 0x00]),
  detailSources: [],
};

/** In display order. */
export const IDENTIFICATION_FIELD_IDS = [
  'componentName',
  'partNumber',
  'softwareVersion',
  'hardwareNumber',
  'hardwareVersion',
  'serialNumber',
  'productionDate',
  'vin',
  'modelCode',
  'engineCode',
  'calibrationId',
  'integrationLevel',
  'productionStamp',
  'wiringDesignator',
  'dataSet',
  'dataSetVersion',
  'workshopCode',
  'coding',
] as const;

export type IdentificationFieldId = (typeof IDENTIFICATION_FIELD_IDS)[number];

export interface IdentificationRecord {
  /** Selects service 22, 21 or 1A. */
  source: { did: number } | { localId: number } | { option: readonly number[] };
  /** Set where the identifier has another meaning, or none, in other modules. */
  moduleKind?: ModuleKind;
  fields: Partial<Record<IdentificationFieldId, (record: Uint8Array) => string | null>>;
}

export interface GatewayList {
  address: ModuleAddress;
  did: number;
  decodeNodes: (record: Uint8Array) => number[];
  /** Returns null for a node whose CAN identifiers are not known. */
  getNodeAddress: (node: number) => ModuleAddress | null;
}

export interface ManufacturerSession {
  sessionType: number;
  defaultSessionType: number;
}

/** How the modules of one family are found, read and cleared. */
export interface DiagnosticProfile {
  faultProtocols: readonly FaultProtocol[];
  /** Where two records give one field, the first that the module answers is used. */
  identificationRecords: readonly IdentificationRecord[];
  /** Where the modules are that every car has, when they do not answer on CAN. */
  unreachableBus: 'tp20' | 'kLine' | 'secondCanBus' | 'genericObd';
  gatewayList?: GatewayList;
  functionalAddressing?: {
    requestId: number;
    getResponderAddress: (responseId: number) => ModuleAddress | null;
  };
  session?: ManufacturerSession;
  advancedDiagnostics?: { misfireTotalDid: number; firstAsBuiltDid: number };
}
