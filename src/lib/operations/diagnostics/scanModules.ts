import { listKnownModules } from '../../db/modules';
import { findLatestScan, type Scan, type ScanModule } from '../../db/scans';
import type { ConnectedVehicle } from '../connection/connectedCar';
import type { OperationContext } from '../operationContext';
import { applyModuleRead } from './applyModuleRead';
import { ModuleReader } from './moduleReader';
import { createScanDraft, readAllModules, type ScanProgress } from './readAllModules';
import { saveScan } from './saveScan';
import { hasAnswered } from './summarizeScan';

export interface ScanRequest extends ConnectedVehicle {
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
  /** Called whenever the unfinished scan has been stored. */
  onPartialSave?: () => void;
}

/** An empty scan that follows the latest stored one of the vehicle. */
export async function createScan(
  { database, createUuid }: OperationContext,
  request: ScanRequest,
): Promise<Scan> {
  const vehicleId = request.vehicle.id;
  const previousScan = await findLatestScan(database, vehicleId);
  return {
    ...createScanDraft(request).scan,
    id: createUuid(),
    vehicleId,
    previousScanId: previousScan?.id ?? null,
  };
}

/** Reads the car into `initialScan` and stores the result, with the rules of `scanModules`. */
export async function completeScan(
  context: OperationContext,
  request: ScanRequest & { shouldSearch: boolean },
  initialScan: Scan,
): Promise<Scan> {
  const knownModules = await listKnownModules(context.database, request.vehicle);
  const draft = { scan: initialScan };

  async function savePartialScan(module: ScanModule): Promise<void> {
    const hasUnreadModules = draft.scan.modules.some(
      ({ readFailure }) => readFailure === 'skipped',
    );
    if (module.faults.length === 0 && hasUnreadModules) return;
    await saveScan(context.database, draft.scan);
    request.onPartialSave?.();
  }

  try {
    await readAllModules(draft, {
      ...request,
      knownLocations: knownModules.map(({ location }) => location),
      onModuleAnswered: savePartialScan,
    });
  } finally {
    if (draft.scan.modules.some(hasAnswered)) {
      draft.scan = await saveScan(context.database, draft.scan);
    }
  }
  return draft.scan;
}

/**
 * Reads the fault list of every module. What was read is stored after each module with faults,
 * after the last expected module, when `signal` aborts, and before a link error is rethrown. A scan
 * in which no module answered is not stored.
 */
export async function scanModules(context: OperationContext, request: ScanRequest): Promise<Scan> {
  const emptyScan = await createScan(context, request);
  return completeScan(context, { ...request, shouldSearch: true }, emptyScan);
}

/** Reads one module of a stored scan again. A read that fails replaces no earlier result. */
export async function retryModule(
  context: OperationContext,
  request: ScanRequest,
  scan: Scan,
  module: ScanModule,
): Promise<Scan> {
  const reader = new ModuleReader(request);
  const retriedModule = await reader.readExpectedModule(module);
  if (retriedModule.readFailure && !module.readFailure) return scan;
  return saveScan(context.database, applyModuleRead(scan, retriedModule));
}
