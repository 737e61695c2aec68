import type { FaultIdentity } from '../catalog/dtc/faultIdentity';
import type { QuantityId } from '../catalog/liveData/quantities';
import type { FaultStatus } from '../protocol/dtcStatus';
import type { MonitorState } from '../protocol/obd/readiness';
import type { Measurement } from '../units/measurement';
import type { ModuleLocation } from './modules';

export type FindingResult = 'passed' | 'flagged' | 'notRead';

export type ModuleReference = Pick<ModuleLocation, 'address' | 'kind'>;

export interface MileageRecord {
  module: ModuleReference;
  /** An `odometer` runs with the car. The others were stored at an event, so they are lower bounds. */
  source: 'odometer' | 'fault' | 'brakeDrying' | 'batteryInstallation' | 'inspectionCounter';
  /** One value for each byte order and unit that the record can have. */
  candidatesKm: number[];
  resolutionKm: number;
  /** The distance at which the counter returns to zero. Null for a lower bound. */
  wrapKm: number | null;
}

/** `earlier` is a lower bound that fits. `uncertain` is higher in only some interpretations. */
export type MileageRelation = 'higher' | 'matches' | 'uncertain' | 'lower' | 'earlier';

export interface MileageComparison extends Pick<MileageRecord, 'module' | 'source'> {
  /** The candidate that is nearest to the dashboard. */
  mileageKm: number;
  /** Null without a dashboard figure. */
  relation: MileageRelation | null;
}

export interface ModuleVin {
  module: ModuleReference;
  vin: string;
}

export interface EvidenceValue extends Measurement {
  quantity: QuantityId;
  isFlagged: boolean;
}

export interface EvidenceFault extends FaultIdentity {
  module: ModuleReference;
  status: FaultStatus;
  isFlagged: boolean;
}

/** `reason` selects the finding's messages under `usedCar.reasons`. */
type Verdict<FlaggedReason, PassedReason, NotReadReason> =
  | { result: 'flagged'; reason: FlaggedReason }
  | { result: 'passed'; reason: PassedReason }
  | { result: 'notRead'; reason: NotReadReason | 'notReported' | 'unfinished' };

export interface Verdicts {
  mileage: Verdict<
    'mileageHigher',
    'mileageMatches',
    'dashboardUnread' | 'mileageUncertain' | 'mileageUnconfirmed'
  >;
  recentClear: Verdict<
    'clearedRecently' | 'permanentCodes' | 'monitorsIncomplete',
    'notClearedRecently',
    never
  >;
  airbag: Verdict<'crashRecorded' | 'airbagFaults', 'noCrashes' | 'noAirbagFaults', 'airbagUnread'>;
  vin: Verdict<'vinDiffers', 'vinMatches', 'singleVin'>;
  faults: Verdict<'faultsFound', 'noFaults' | 'minorFaults', 'modulesUnread'>;
  service: Verdict<'serviceOverdue', 'serviceNotDue', never>;
  battery: Verdict<'batteryLow' | 'batteryOvercharged', 'batteryNormal', 'batteryCharging'>;
  dpf: Verdict<'dpfFull' | 'dpfIrregular', 'dpfNormal', 'dpfLimitUnknown'>;
}

interface Evidence {
  mileage: {
    dashboardKm: number | null;
    /** `uncertain` is a reading without a unit flag that no other module confirms. */
    dashboardOrigin: 'read' | 'uncertain' | 'entered' | 'unread';
    comparisons: MileageComparison[];
    /** Every record, for a new comparison with an entered dashboard figure. */
    records: MileageRecord[];
  };
  recentClear: { values: EvidenceValue[]; monitors: MonitorState[]; faults: EvidenceFault[] };
  airbag: { values: EvidenceValue[]; faults: EvidenceFault[] };
  vin: { vins: (ModuleVin & { isFlagged: boolean })[] };
  faults: { faults: EvidenceFault[]; readModuleCount: number; unreadModules: ModuleReference[] };
  service: { values: EvidenceValue[] };
  battery: { values: EvidenceValue[] };
  dpf: { values: EvidenceValue[] };
}

export type CheckId = keyof Verdicts;

export type Finding<Id extends CheckId = CheckId> = {
  [Key in Id]: { checkId: Key } & Verdicts[Key] & Evidence[Key];
}[Id];
