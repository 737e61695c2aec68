import type { Database } from '../../db/database';
import { saveHistoryEntry } from '../../db/historyEntries';
import { saveKnownModule } from '../../db/modules';
import { findScan, saveScanRows, type Scan } from '../../db/scans';
import { markReturnedFaults } from './compareScans';
import { compareModuleOrder } from './discoverModules';
import { hasAnswered, summarizeScan } from './summarizeScan';

/** Stores or updates a scan, its modules and its history entry. Resolves to the stored scan. */
export function saveScan(database: Database, unsavedScan: Scan): Promise<Scan> {
  return database.runTransaction(async (transaction) => {
    const { id, vehicleId, startedAt, previousScanId, modules } = unsavedScan;
    const previousScan = previousScanId ? await findScan(transaction, previousScanId) : null;
    const sortedScan = { ...unsavedScan, modules: [...modules].sort(compareModuleOrder) };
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
