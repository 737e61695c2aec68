import type { DiagnosticProfile, FaultService } from '../catalog/diagnostics/diagnosticProfile';
import type { FamilyCode } from '../catalog/vehicles/makes';
import type { Readiness } from '../protocol/obd/readiness';
import { listFaults, replaceFaults, type Fault } from './faults';
import type { ModuleLocation } from './modules';
import type { SqlExecutor } from './sqlExecutor';

/** `skipped` is a module that the scan has not reached. `rejected` refused every known read. */
export type ReadFailure =
  'skipped' | 'noResponse' | 'rejected' | 'malformed' | 'adapterUnsupported';

/** `unconfirmed` is a clear without a usable response, so that the next read decides. */
export type ClearOutcome =
  | 'accepted'
  | 'unconfirmed'
  | 'conditionsNotMet'
  | 'locked'
  | 'busy'
  | 'unsupported'
  | 'unknownAdapter'
  | 'notRead';

export interface ScanModule extends ModuleLocation {
  /** Null when the module was read, through `faultService`, OBD-II or both. */
  readFailure: ReadFailure | null;
  /** The service in which the manufacturer's fault memory answered. */
  faultService: FaultService | null;
  isObdRead: boolean;
  readiness: Readiness | null;
  faults: Fault[];
  clearAttempt: { attemptedAt: number; outcome: ClearOutcome } | null;
}

/** Why the car has, or probably has, modules that the scan could not reach. */
export type ScanLimitation = DiagnosticProfile['unreachableBus'] | 'unaddressableNodes' | 'adapter';

export interface Scan {
  id: string;
  vehicleId: string;
  startedAt: number;
  /** The family at the time of the scan, which gives a maker's number its meaning. */
  family: FamilyCode | null;
  outcome: 'finished' | 'cancelled' | 'interrupted';
  limitation: ScanLimitation | null;
  previousScanId: string | null;
  modules: ScanModule[];
}

export interface ScanSummary {
  faultCount: number;
  /** The faults that this scan cleared. The car has not retested them, so they prove no repair. */
  clearedFaultCount: number;
  /** Null when the vehicle has no earlier scan to compare with. */
  newFaultCount: number | null;
  /** False when the scan was interrupted or a module was not read. It then never means healthy. */
  isComplete: boolean;
}

type ScanRow = Omit<Scan, 'modules'> & { modulesJson: string };

const SELECT_SCANS = `
  SELECT id, vehicle_id AS vehicleId, started_at AS startedAt, family, outcome, limitation,
    previous_scan_id AS previousScanId, modules_json AS modulesJson
  FROM scans`;

/** Inserts or updates `scan` with its faults. Call it in a transaction. */
export async function saveScanRows(executor: SqlExecutor, scan: Scan): Promise<void> {
  const { id, vehicleId, startedAt, family, outcome, limitation, previousScanId, modules } = scan;
  const modulesJson = JSON.stringify(modules.map((module) => ({ ...module, faults: undefined })));
  await executor.runStatement(
    `INSERT INTO scans
       (id, vehicle_id, started_at, family, outcome, limitation, previous_scan_id, modules_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET outcome = excluded.outcome,
       limitation = excluded.limitation, modules_json = excluded.modules_json`,
    [id, vehicleId, startedAt, family, outcome, limitation, previousScanId, modulesJson],
  );
  const faultRows = modules.flatMap(({ address, faults }) =>
    faults.map((fault) => ({ moduleAddress: address, fault })),
  );
  await replaceFaults(executor, id, faultRows);
}

async function attachFaults(
  executor: SqlExecutor,
  { modulesJson, ...scan }: ScanRow,
): Promise<Scan> {
  const faultRows = await listFaults(executor, scan.id);
  const modules = (JSON.parse(modulesJson) as Omit<ScanModule, 'faults'>[]).map((module) => ({
    ...module,
    faults: faultRows.filter((row) => row.moduleAddress === module.address).map((row) => row.fault),
  }));
  return { ...scan, modules };
}

export async function findScan(executor: SqlExecutor, scanId: string): Promise<Scan | null> {
  const [row] = await executor.selectRows<ScanRow>(`${SELECT_SCANS} WHERE id = ?`, [scanId]);
  return row ? attachFaults(executor, row) : null;
}

/** Orders by insertion, so that a change of the phone's date cannot hide a newer scan. */
export async function findLatestScan(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<Scan | null> {
  const [row] = await executor.selectRows<ScanRow>(
    `${SELECT_SCANS} WHERE vehicle_id = ? ORDER BY rowid DESC LIMIT 1`,
    [vehicleId],
  );
  return row ? attachFaults(executor, row) : null;
}
