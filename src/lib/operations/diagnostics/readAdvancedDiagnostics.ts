import type { DiagnosticProfile } from '../../catalog/diagnostics/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import { CYLINDER_MISFIRE_MONITORS, MISFIRE_TEST_IDS } from '../../catalog/obd/monitorGroups';
import type { ModuleLocation } from '../../db/modules';
import { groupBy } from '../../groupBy';
import { readUnsigned } from '../../protocol/bytes';
import { NegativeResponseError, NoResponseError, readOptional } from '../../protocol/errors';
import { formatHex } from '../../protocol/hex';
import { formatAsBuiltLines } from '../../protocol/maker/asBuiltLines';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import {
  decodeMonitorResults,
  decodeSupportedMonitors,
  encodeMonitorResultsRequest,
  type MonitorResult,
} from '../../protocol/obd/monitorResults';
import {
  FIRST_BITMAP_PID,
  isBitmapPid,
  LAST_BITMAP_PID,
  PIDS_PER_BITMAP,
} from '../../protocol/obd/supportedPids';
import { RESPONSE_CODES } from '../../protocol/uds/responseCodes';
import type { ConnectedCar } from '../connection/connectedCar';
import { assertProAccess, type ProAccess } from '../proAccess';
import type { LocatedFault } from './faultRules';
import { createModuleChannel, readDid, sendReadRequest, type ModuleChannel } from './moduleChannel';
import { ModuleReader } from './moduleReader';
import { readDtcDetail } from './readFreezeFrames';

const MISFIRE_TOTAL_LENGTH = 4;
/** An As-Built label has two decimal digits for the block. */
const MAX_BLOCK_NUMBER = 99;
/** A module does not report its block count, and its block numbers can have gaps. */
const MAX_BLOCK_GAP = 16;

export interface AdvancedRequest extends ConnectedCar {
  entitlement: ProAccess;
  signal?: AbortSignal;
}

export interface CylinderMisfires {
  cylinderNumber: number;
  lastDriveCount: number | null;
  averageCount: number | null;
}

export interface ExtendedFaultRecord extends LocatedFault {
  /** The meaning of Ford's record numbers has no source, so the bytes are shown as they are. */
  recordHex: string | null;
}

export interface AdvancedDiagnostics {
  misfireTotal: number | null;
  cylinders: CylinderMisfires[];
  /** Without the results that `cylinders` holds. */
  monitorResults: MonitorResult[];
  faultRecords: ExtendedFaultRecord[];
}

function authorizeRequest({
  entitlement,
  vehicle,
}: AdvancedRequest): NonNullable<DiagnosticProfile['advancedDiagnostics']> {
  assertProAccess(entitlement, 'advancedDiagnostics');
  const { advancedDiagnostics } = getDiagnosticProfile(vehicle);
  if (!advancedDiagnostics) {
    throw new RangeError(`make "${vehicle.make}" has no advanced diagnostics`);
  }
  return advancedDiagnostics;
}

function requestMonitor(channel: ModuleChannel, monitorId: number): Promise<Uint8Array> {
  return sendReadRequest(channel, encodeMonitorResultsRequest(monitorId));
}

/** As with PIDs, the last identifier of a bitmap announces the next bitmap. */
async function readSupportedMonitorIds(channel: ModuleChannel): Promise<number[]> {
  const monitorIds = [FIRST_BITMAP_PID];
  for (let bitmapId = FIRST_BITMAP_PID; bitmapId <= LAST_BITMAP_PID; bitmapId += PIDS_PER_BITMAP) {
    if (!monitorIds.includes(bitmapId)) break;
    const supportedIds = await readOptional(async () =>
      decodeSupportedMonitors(await requestMonitor(channel, bitmapId), bitmapId),
    );
    monitorIds.push(...(supportedIds ?? []));
  }
  return monitorIds.filter((monitorId) => !isBitmapPid(monitorId));
}

async function readMonitorResults(channel: ModuleChannel): Promise<MonitorResult[]> {
  const results: MonitorResult[] = [];
  for (const monitorId of await readSupportedMonitorIds(channel)) {
    const monitorResults = await readOptional(async () =>
      decodeMonitorResults(await requestMonitor(channel, monitorId)),
    );
    results.push(...(monitorResults ?? []));
  }
  return results;
}

function isCylinderCount({ monitorId, testId }: MonitorResult): boolean {
  const { firstId, lastId } = CYLINDER_MISFIRE_MONITORS;
  return (
    monitorId >= firstId && monitorId <= lastId && Object.values(MISFIRE_TEST_IDS).includes(testId)
  );
}

function listCylinderMisfires(results: readonly MonitorResult[]): CylinderMisfires[] {
  return groupBy(results, ({ monitorId }) => String(monitorId)).map((cylinderResults) => {
    const { monitorId } = cylinderResults[0];
    const findCount = (testId: number): number | null =>
      cylinderResults.find((result) => result.testId === testId)?.value ?? null;
    return {
      cylinderNumber: monitorId - CYLINDER_MISFIRE_MONITORS.firstId + 1,
      lastDriveCount: findCount(MISFIRE_TEST_IDS.lastDrive),
      averageCount: findCount(MISFIRE_TEST_IDS.averageOfTenDrives),
    };
  });
}

async function readFaultRecords(
  request: AdvancedRequest,
  locations: readonly ModuleLocation[],
): Promise<ExtendedFaultRecord[]> {
  const reader = new ModuleReader(request);
  const records: ExtendedFaultRecord[] = [];
  for (const location of locations) {
    if (request.signal?.aborted) break;
    const module = await reader.readExpectedModule(location);
    if (!module.canAddress || module.faultService !== 'readDtcInformation') continue;
    const channel = createModuleChannel(request, module.canAddress);
    for (const fault of module.faults) {
      const dtcNumber = fault.makerRecord?.dtcNumber;
      if (dtcNumber === undefined) continue;
      const detail = await readOptional(() => readDtcDetail(channel, 'extendedData', dtcNumber));
      records.push({ module, fault, recordHex: detail && formatHex(detail.recordBytes, ' ') });
    }
  }
  return records;
}

/** Reads the engine's misfire counts and monitor results, and the fault records in `locations`. */
export async function readAdvancedDiagnostics(
  request: AdvancedRequest,
  locations: readonly ModuleLocation[],
): Promise<AdvancedDiagnostics> {
  const { misfireTotalDid } = authorizeRequest(request);
  const engineAddress = request.connection.emissionModules[0]?.address;
  if (!engineAddress) throw new NoResponseError('No emission module answers on CAN');
  const channel = createModuleChannel(request, engineAddress);
  const results = await readMonitorResults(channel);
  const totalRecord = await readOptional(() => readDid(channel, misfireTotalDid));
  return {
    misfireTotal:
      totalRecord?.length === MISFIRE_TOTAL_LENGTH
        ? readUnsigned(totalRecord, 0, MISFIRE_TOTAL_LENGTH)
        : null,
    cylinders: listCylinderMisfires(results.filter(isCylinderCount)),
    monitorResults: results.filter((result) => !isCylinderCount(result)),
    faultRecords: await readFaultRecords(request, locations),
  };
}

/** Reads the configuration of one module as As-Built lines. Rejects rather than omit a block. */
export async function readAsBuiltData(
  request: AdvancedRequest,
  address: ModuleAddress,
): Promise<string[]> {
  const { firstAsBuiltDid } = authorizeRequest(request);
  const channel = createModuleChannel(request, address);
  const lines: string[] = [];
  let lastBlockNumber = 0;
  for (let blockNumber = 1; blockNumber <= MAX_BLOCK_NUMBER; blockNumber += 1) {
    if (request.signal?.aborted || blockNumber - lastBlockNumber > MAX_BLOCK_GAP) break;
    try {
      const block = await readDid(channel, firstAsBuiltDid + blockNumber - 1);
      lines.push(...formatAsBuiltLines(address.requestId, blockNumber, block));
      lastBlockNumber = blockNumber;
    } catch (error) {
      const isAbsent =
        error instanceof NegativeResponseError &&
        error.responseCode === RESPONSE_CODES.requestOutOfRange;
      if (!isAbsent) throw error;
    }
  }
  return lines;
}
