import { getFamily } from '../../catalog/makes';
import type { Database } from '../../db/database';
import { saveHistoryEntry } from '../../db/historyEntries';
import { saveKnownModule } from '../../db/modules';
import { findLatestScan, findScan, saveScanRows, type Scan } from '../../db/scans';
import type { Vehicle } from '../../db/vehicles';
import type { OperationContext } from '../operationContext';
import { markReturnedFaults } from './compareScans';
import { compareModules } from './discoverModules';
import { hasAnswered, summarizeScan } from './summarizeScan';

/** A scan without modules. It is `interrupted` until the read of the car has ended. */
export async function createScan(
  { database, clock, createUuid }: OperationContext,
  vehicle: Vehicle,
): Promise<Scan> {
  const previousScan = await findLatestScan(database, vehicle.id);
  return {
    id: createUuid(),
    vehicleId: vehicle.id,
    startedAt: clock.getTimeMs(),
    family: getFamily(vehicle.make),
    outcome: 'interrupted',
    limitation: null,
    previousScanId: previousScan?.id ?? null,
    modules: [],
  };
}

/** Stores or updates a scan, its modules and its history entry. Resolves to the stored scan. */
export function saveScan(database: Database, unsavedScan: Scan): Promise<Scan> {
  return database.runTransaction(async (transaction) => {
    const { id, vehicleId, startedAt, previousScanId, modules } = unsavedScan;
    const previousScan = previousScanId ? await findScan(transaction, previousScanId) : null;
    const sortedScan = { ...unsavedScan, modules: [...modules].sort(compareModules) };
    const scan = previousScan ? markReturnedFaults(previousScan, sortedScan) : sortedScan;

    await saveScanRows(transaction, scan);
    for (const module of scan.modules.filter(hasAnswered)) {
      await saveKnownModule(transaction, scan, module);
    }
    const summary = summarizeScan(scan, previousScan);
    await saveHistoryEntry(transaction, {
      id,
      vehicleId,
      kind: 'scan',
      createdAt: startedAt,
      summary,
    });
    return scan;
  });
}
