import type { IdentificationFieldId } from '../../catalog/diagnostics/diagnosticProfile';
import {
  listKnownModules,
  updateModuleIdentification,
  type ModuleIdentification,
  type ModuleLocation,
} from '../../db/modules';
import type { Scan } from '../../db/scans';
import type { OperationContext } from '../operationContext';
import { replaceModule } from './applyModuleRead';
import { readFreezeFrames } from './readFreezeFrames';
import { readIdentification } from './readIdentification';
import { saveScan } from './saveScan';
import type { ScanRequest } from './scanModules';
import { getModuleStatus } from './summarizeScan';

const SUMMARY_FIELD_IDS = ['partNumber', 'softwareVersion'] as const;

/**
 * Reads and stores the identification of one module, and resolves to the fields that were read.
 * Stored fields that were not read remain, unless a changed value shows that they are outdated.
 */
export async function refreshIdentification(
  { database }: OperationContext,
  request: ScanRequest,
  location: ModuleLocation,
  fieldIds?: readonly IdentificationFieldId[],
): Promise<ModuleIdentification> {
  const identification = await readIdentification(request, location, fieldIds);
  const knownModules = await listKnownModules(database, request.vehicle);
  const knownModule = knownModules.find((module) => module.location.address === location.address);
  const storedFields = knownModule?.identification ?? {};
  const isOutdated = SUMMARY_FIELD_IDS.some(
    (fieldId) => identification[fieldId] && identification[fieldId] !== storedFields[fieldId],
  );
  const updatedFields = isOutdated ? identification : { ...storedFields, ...identification };
  await updateModuleIdentification(database, request.vehicle.id, location.address, updatedFields);
  return identification;
}

/** Reads the part number and software of each known module that has no stored identification. */
export async function identifyNewModules(
  context: OperationContext,
  request: ScanRequest,
  onModuleRead: () => void,
): Promise<void> {
  const knownModules = await listKnownModules(context.database, request.vehicle);
  for (const { location, identification } of knownModules) {
    if (request.signal?.aborted) return;
    if (Object.keys(identification).length > 0) continue;
    await refreshIdentification(context, request, location, SUMMARY_FIELD_IDS);
    onModuleRead();
  }
}

/** Adds freeze frames and part numbers for each module of `scan` that has faults, and stores them. */
export async function readScanDetails(
  context: OperationContext,
  request: ScanRequest,
  scan: Scan,
): Promise<Scan> {
  let detailedScan = scan;
  for (const module of scan.modules) {
    if (request.signal?.aborted) break;
    if (getModuleStatus(scan, module) !== 'faults') continue;
    const detailedModule = await readFreezeFrames(request, module);
    detailedScan = await saveScan(context.database, replaceModule(detailedScan, detailedModule));
    await refreshIdentification(context, request, module, SUMMARY_FIELD_IDS);
  }
  return detailedScan;
}
