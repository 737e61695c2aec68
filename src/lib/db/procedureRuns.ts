import type { BatteryTechnology, ProcedureMode } from '../catalog/procedures/procedureBinding';
import type { PreconditionId, ProcedureCode } from '../catalog/procedures/procedureFlows';
import type { QuantityId } from '../catalog/liveData/quantities';
import type { ErrorKind } from '../i18n/describeError';
import type { ZeroPoints } from '../protocol/maker/toyotaZeroPoints';
import type { Measurement } from '../units/measurement';
import type { Database } from './database';
import { saveHistoryEntry } from './historyEntries';
import type { SqlExecutor, SqlValue } from './sqlExecutor';

export type RunState = 'checking' | 'running' | 'succeeded' | 'failed' | 'aborted';

/** Values in the canonical unit of each quantity. One that was not read is absent. */
export type Readings = Partial<Record<QuantityId, number>>;

export interface PreconditionCheck {
  id: PreconditionId;
  /** `unknown` means that the car did not report the value. */
  status: 'passed' | 'failed' | 'unknown';
  measurement?: Measurement;
}

/** Selects the messages `procedures.outcomes.<code>`. */
export type OutcomeCode =
  | 'cancelled'
  | 'timeout'
  | 'noProgress'
  | 'appClosed'
  | 'leftBeforeStart'
  | 'negativeResult'
  | 'notReset'
  | 'unverified'
  | 'inspectionFault'
  | 'inspectionIncomplete';

/** Why a run failed or was aborted. */
export type RunReason =
  | { kind: 'precondition'; check: PreconditionCheck }
  | { kind: 'outcome'; code: OutcomeCode }
  /** With `isPartlyWritten`, some of the run's records have changed or may have. */
  | { kind: 'error'; code: ErrorKind; isPartlyWritten?: boolean };

interface BatteryDetails {
  capacityAh: number;
  technology: BatteryTechnology;
  serialNumber: string;
}

/** What the user entered. The flow's `input` names the field that is set. */
export interface ProcedureInput {
  battery?: BatteryDetails;
  sensorIds?: string[];
}

export interface InspectionFinding {
  id:
    | 'lamps'
    | 'openCircuits'
    | 'brakePedal'
    | 'parkingBrakeSwitch'
    | 'steeringAngle'
    | 'wheelSpeeds';
  result: 'passed' | 'failed' | 'skipped' | 'notReported';
}

export interface ProcedureRun {
  id: string;
  vehicleId: string;
  procedure: ProcedureCode;
  mode: ProcedureMode;
  state: RunState;
  startedAt: number;
  /** Null while the run is active, and after an app exit, whose time is not known. */
  endedAt: number | null;
  /** True while the run is active, and after an interruption until the user has seen what to do. */
  isUnfinished: boolean;
  reason: RunReason | null;
  input: ProcedureInput;
  readingsBefore: Readings;
  /** The last values that were read after the start. */
  readingsAfter: Readings;
  /** The tyre sensor IDs that the car held at the start. */
  sensorIds: string[];
  findings: InspectionFinding[];
  zeroPoints: ZeroPoints | null;
  /** Whether the module acknowledged the stop command. Null when none was sent. */
  isStopConfirmed: boolean | null;
}

export interface ProcedureSummary extends Pick<ProcedureRun, 'procedure' | 'state' | 'reason'> {
  durationMs: number | null;
}

type ColumnField = 'id' | 'vehicleId' | 'procedure' | 'state' | 'startedAt' | 'endedAt';
type RunDetails = Omit<ProcedureRun, ColumnField | 'isUnfinished'>;
type RunRow = Pick<ProcedureRun, ColumnField> & { isUnfinished: number; detailsJson: string };

export function isRunActive({ state }: Pick<ProcedureRun, 'state'>): boolean {
  return state === 'checking' || state === 'running';
}

export function getRunDurationMs({ startedAt, endedAt }: ProcedureRun): number | null {
  return endedAt === null ? null : endedAt - startedAt;
}

/** Inserts or updates `run` and its history entry. */
export function saveProcedureRun(database: Database, run: ProcedureRun): Promise<void> {
  const { id, vehicleId, procedure, state, startedAt, endedAt, isUnfinished, ...details } = run;
  const detailsJson = JSON.stringify(details);
  const summary = { procedure, state, reason: run.reason, durationMs: getRunDurationMs(run) };
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT OR REPLACE INTO procedure_runs
         (id, vehicle_id, procedure, state, started_at, ended_at, is_unfinished, details_json)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, vehicleId, procedure, state, startedAt, endedAt, Number(isUnfinished), detailsJson],
    );
    await saveHistoryEntry(transaction, {
      id,
      vehicleId,
      kind: 'procedure',
      createdAt: startedAt,
      summary,
    });
  });
}

async function selectRuns(
  executor: SqlExecutor,
  condition: 'id = ?' | 'is_unfinished = 1',
  values: readonly SqlValue[] = [],
): Promise<ProcedureRun[]> {
  const rows = await executor.selectRows<RunRow>(
    `SELECT id, vehicle_id AS vehicleId, procedure, state, started_at AS startedAt,
       ended_at AS endedAt, is_unfinished AS isUnfinished, details_json AS detailsJson
     FROM procedure_runs WHERE ${condition} ORDER BY started_at`,
    values,
  );
  return rows.map(({ detailsJson, ...columns }) => ({
    ...columns,
    ...(JSON.parse(detailsJson) as RunDetails),
    isUnfinished: columns.isUnfinished === 1,
  }));
}

export async function findProcedureRun(
  executor: SqlExecutor,
  runId: string,
): Promise<ProcedureRun | null> {
  return (await selectRuns(executor, 'id = ?', [runId]))[0] ?? null;
}

/** Of all vehicles, oldest first. */
export function listUnfinishedRuns(executor: SqlExecutor): Promise<ProcedureRun[]> {
  return selectRuns(executor, 'is_unfinished = 1');
}
