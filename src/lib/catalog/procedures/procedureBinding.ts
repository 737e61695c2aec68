import type { ModuleAddress } from '../../protocol/moduleAddress';
import type { Evidence } from '../evidence';
import type { ModelRange } from '../vehicles/modelRange';
import type { ProcedureCode } from './procedureFlows';
import type { RecordDefinition } from '../coding/recordDefinition';

export const BATTERY_TECHNOLOGIES = ['flooded', 'efb', 'agm'] as const;
export type BatteryTechnology = (typeof BATTERY_TECHNOLOGIES)[number];

/** Selects the instructions `procedures.methods.<method>`. */
export type ManualMethod =
  | 'handbook'
  | 'vagTripButton'
  | 'vagClusterMenu'
  | 'audiMmi'
  | 'bmwStalk'
  | 'bmwTripButton'
  | 'toyotaTripButton'
  | 'fordHighBeam';

/** A bit in the first byte of a record of service 21. */
export interface StatusBits {
  localId: number;
  mask: number;
}

/** The parameters of each kind of binding. The key selects its function in `PROCEDURE_EXECUTORS`. */
interface BindingParameters {
  /** Service 31. `statusCodes` are values of the first result byte; any other one is a failure. */
  routine: { routineId: number; statusCodes: { running: number; succeeded: number } };
  /** Writes zero to each record. */
  counterWrite: { records: readonly RecordDefinition[] };
  batteryWrite: {
    record: RecordDefinition;
    byteOffsets: { capacity: number; technology: number; serialNumber: number };
    technologyCodes: Readonly<Record<BatteryTechnology, number>>;
  };
  sensorIdWrite: { sensorRecord: RecordDefinition };
  sensorRead: { sensorRecord: RecordDefinition };
  /** `resetScope` says whether one reset restarts all of the flow's counters or any one of them. */
  manualReset: { method: ManualMethod; resetScope: 'all' | 'any' };
  regenerationDrive: { blockingFaultCodes: readonly string[] };
  brakeInspection: {
    statusBits: Readonly<
      Record<'faultLamps' | 'brakeLamp' | 'openCircuits' | 'pedal' | 'parkingBrake', StatusBits>
    >;
    zeroPointsLocalId: number;
  };
}

export type BindingKind = keyof BindingParameters;

/** How one procedure is performed on some cars. */
export type ProcedureBinding<Kind extends BindingKind = BindingKind> = {
  [Key in Kind]: {
    kind: Key;
    procedure: ProcedureCode;
    ranges: readonly ModelRange[];
    /** The module that performs the procedure. */
    address: ModuleAddress;
    /** Faults of that module which fail `noBlockingFault` while they are present. */
    blockingFaultCodes?: readonly string[];
    evidence: Evidence;
  } & BindingParameters[Key];
}[Kind];

/** Only a `commanded` binding sends a request that changes the car. */
export type ProcedureMode = 'commanded' | 'guided' | 'readOnly';

export const MODES_BY_KIND: Readonly<Record<BindingKind, ProcedureMode>> = {
  routine: 'commanded',
  counterWrite: 'commanded',
  batteryWrite: 'commanded',
  sensorIdWrite: 'commanded',
  sensorRead: 'readOnly',
  manualReset: 'guided',
  regenerationDrive: 'guided',
  brakeInspection: 'guided',
};

/** SAE J2012: the particulate filter is restricted by ash or by soot. */
export const RESTRICTED_FILTER_CODES = ['P242F', 'P2463'] as const;
