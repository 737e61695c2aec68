import type { FreezeFrameFieldId } from '../catalog/obd/freezeFrameFields';
import type { DtcCode } from '../protocol/dtcCode';
import type { DtcRecord } from '../protocol/dtcRecords';
import type { DtcStatus } from '../protocol/dtcStatus';
import type { FaultOccurrence } from '../protocol/maker/faultOccurrence';
import type { TroubleCodeList } from '../protocol/obd/troubleCodes';
import type { Measurement } from '../units/measurement';
import type { SqlExecutor } from './sqlExecutor';

export interface FreezeFrameValue extends Measurement {
  id: FreezeFrameFieldId;
}

/** What the module recorded when the fault occurred. */
export interface FreezeFrame extends FaultOccurrence {
  values: FreezeFrameValue[];
}

export interface Fault extends DtcCode, DtcStatus {
  /** The entry in the manufacturer's fault memory. Null for a code known through OBD-II only. */
  makerRecord: (DtcRecord & { code: string }) | null;
  /** The OBD-II lists that hold the code. A permanent code cannot be cleared. */
  obdLists: TroubleCodeList[];
  /**
   * Set on a maker's number that may be the same fault as an OBD-II code of its module. The car does
   * not say which, so all are shown and as many as there are such codes are `uncounted`.
   */
  overlap: 'counted' | 'uncounted' | null;
  /** Null until the details are read, and when the module recorded nothing. */
  freezeFrame: FreezeFrame | null;
  /** Set when the fault was absent after a clear. The car has not retested it at that time. */
  clearedAt: number | null;
  hasReturnedAfterClear: boolean;
}

interface FaultRow {
  moduleAddress: string;
  fault: Fault;
}

export async function replaceFaults(
  executor: SqlExecutor,
  scanId: string,
  rows: readonly FaultRow[],
): Promise<void> {
  await executor.runStatement('DELETE FROM faults WHERE scan_id = ?', [scanId]);
  for (const { moduleAddress, fault } of rows) {
    const { code, ...details } = fault;
    await executor.runStatement(
      'INSERT INTO faults (scan_id, module_address, code, details_json) VALUES (?, ?, ?, ?)',
      [scanId, moduleAddress, code, JSON.stringify(details)],
    );
  }
}

export async function listFaults(executor: SqlExecutor, scanId: string): Promise<FaultRow[]> {
  const rows = await executor.selectRows<{
    moduleAddress: string;
    code: string;
    detailsJson: string;
  }>(
    `SELECT module_address AS moduleAddress, code, details_json AS detailsJson
     FROM faults WHERE scan_id = ? ORDER BY rowid`,
    [scanId],
  );
  return rows.map(({ moduleAddress, code, detailsJson }) => ({
    moduleAddress,
    fault: { code, ...(JSON.parse(detailsJson) as Omit<Fault, 'code'>) },
  }));
}
