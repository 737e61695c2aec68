import { formatVehicleModel } from '../catalog/vehicles/formatVehicleModel';
import type { HistoryEntry } from '../db/historyEntries';
import { findProcedureRun } from '../db/procedureRuns';
import { findScan } from '../db/scans';
import { findSnapshot } from '../db/snapshots';
import type { SqlExecutor } from '../db/sqlExecutor';
import { findUsedCarReport } from '../db/usedCarReports';
import { findVehicle, type Vehicle } from '../db/vehicles';
import { listWriteRows } from '../db/writeJournal';
import type { Localizer } from '../i18n/localizer';
import { describeEntry } from './entryTexts';
import type { DocumentContent, ExportDocument } from './exportDocument';
import { createProcedureContent } from './procedureContent';
import { createScanContent } from './scanContent';
import { createSnapshotContent } from './snapshotContent';
import { createUsedCarContent } from './usedCarContent';
import { createWriteContent } from './writeContent';

async function loadContent(
  executor: SqlExecutor,
  localizer: Localizer,
  { id, kind }: HistoryEntry,
): Promise<DocumentContent | null> {
  switch (kind) {
    case 'scan': {
      const scan = await findScan(executor, id);
      return scan && createScanContent(localizer, scan);
    }
    case 'write':
      return createWriteContent(localizer, await listWriteRows(executor, id));
    case 'procedure': {
      const run = await findProcedureRun(executor, id);
      return run && createProcedureContent(localizer, run);
    }
    case 'snapshot': {
      const snapshot = await findSnapshot(executor, id);
      return snapshot && createSnapshotContent(localizer, snapshot);
    }
    case 'usedCarCheck': {
      const report = await findUsedCarReport(executor, id);
      return report && createUsedCarContent(localizer, report);
    }
  }
}

function listVehicleDetails(
  { formatMessage }: Localizer,
  vehicle: Vehicle,
): ExportDocument['vehicleDetails'] {
  const details = [
    ['model', formatVehicleModel(vehicle)],
    ['engine', vehicle.engine],
    ['registration', vehicle.registration],
    ['vin', vehicle.vin],
  ] as const;
  return details.flatMap(([name, value]) =>
    value ? { label: formatMessage(`history.document.${name}`), value } : [],
  );
}

/** Builds the document of `entry` from its stored record, in the current language and units. */
export async function loadDocument(
  executor: SqlExecutor,
  localizer: Localizer,
  entry: HistoryEntry,
): Promise<ExportDocument> {
  const vehicle = await findVehicle(executor, entry.vehicleId);
  const content = await loadContent(executor, localizer, entry);
  if (!vehicle || !content) {
    throw new Error(`No ${entry.kind} record has id ${entry.id} in vehicle ${entry.vehicleId}`);
  }
  return {
    ...content,
    language: localizer.language,
    title: describeEntry(localizer, entry).title,
    dateTime: localizer.formatDateTime(entry.createdAt),
    vehicleName: vehicle.nickname,
    vehicleDetails: listVehicleDetails(localizer, vehicle),
    footer: localizer.formatMessage('history.document.footer'),
  };
}
