import type { QuantityId } from '../../catalog/quantities';
import { listKnownModules } from '../../db/modules';
import type { ClearOutcome, Scan, ScanModule } from '../../db/scans';
import { LinkError } from '../../protocol/errors';
import { isCanProtocol } from '../../protocol/obdProtocol';
import { readVehicleState } from '../connection/readVehicleState';
import { createExpiringCheck } from '../expiringCheck';
import { readQuantities } from '../liveData/readParameters';
import type { OperationContext } from '../operationContext';
import { assertProAccess, type ProAccess } from '../proAccess';
import { replaceModule } from './applyModuleRead';
import { createModuleReader, createSkippedModule } from './moduleReader';
import { readFreezeFrames } from './readFreezeFrames';
import { saveScan } from './saveScan';
import { completeScan, createScan, type ScanRequest } from './scanModules';
import { clearCanModule, clearEmissionModules } from './sendClearRequest';

const SPEED_QUANTITIES: readonly QuantityId[] = [
  'vehicleSpeed',
  'wheelSpeedFrontLeft',
  'wheelSpeedFrontRight',
  'wheelSpeedRearLeft',
  'wheelSpeedRearRight',
];

export interface ClearRequest extends Omit<ScanRequest, 'signal'> {
  entitlement: ProAccess;
  /** The scan that the user is looking at, and the addresses of its modules to clear. */
  scan: Scan;
  addresses: readonly string[];
}

export class VehicleNotStationaryError extends Error {
  readonly code: 'vehicleMoving' | 'speedUnknown';

  constructor(vehicleSpeedKmh: number | null) {
    super(`Clearing requires vehicleSpeedKmh = 0, but it is ${vehicleSpeedKmh ?? 'unreadable'}`);
    this.code = vehicleSpeedKmh === null ? 'speedUnknown' : 'vehicleMoving';
  }
}

/** The modules that a clear of `addresses` affects. On K-line and J1850 these are all of them. */
export function listAffectedModules({
  connection,
  scan,
  addresses,
}: Pick<ClearRequest, 'connection' | 'scan' | 'addresses'>): ScanModule[] {
  if (!isCanProtocol(connection.protocol)) return scan.modules;
  return scan.modules.filter(({ address }) => addresses.includes(address));
}

/** The highest speed that any module reports, so that one failed wheel sensor cannot give 0. */
async function readHighestSpeed(request: ClearRequest): Promise<number | null> {
  const readings = await readQuantities(request, SPEED_QUANTITIES);
  return readings.length > 0 ? Math.max(...readings.map(({ value }) => Math.abs(value))) : null;
}

async function assertStationary(request: ClearRequest): Promise<void> {
  const { isIgnitionOn, vehicleSpeedKmh } = await readVehicleState(request.connection);
  if (!isIgnitionOn) throw new LinkError('ignitionOff', 'Clearing requires the ignition to be on');
  const speedKmh = vehicleSpeedKmh ?? (await readHighestSpeed(request));
  if (speedKmh !== 0) throw new VehicleNotStationaryError(speedKmh);
}

/** The displayed scan can be old, so a new one records everything that the clear will erase. */
async function saveFaultsBeforeClear(
  context: OperationContext,
  request: ClearRequest,
): Promise<Scan> {
  const knownModules = await listKnownModules(context.database, request.vehicle);
  let scan: Scan = {
    ...(await createScan(context, request)),
    limitation: request.scan.limitation,
    modules: knownModules.map(({ location }) => createSkippedModule(location)),
  };
  const reader = createModuleReader(request);
  for (const location of listAffectedModules(request)) {
    const module = await reader.readModule(location, true);
    scan = replaceModule(scan, await readFreezeFrames(request, module));
  }
  return saveScan(context.database, scan);
}

async function sendClearRequests(
  { database, clock }: OperationContext,
  request: ClearRequest,
  initialScan: Scan,
): Promise<Scan> {
  const { connection } = request;
  const assertStillStationary = createExpiringCheck(clock, () => assertStationary(request));
  // Reading the freeze frames takes seconds, in which the car can have started to move.
  await assertStillStationary();
  const outcomesBySourceId = isCanProtocol(connection.protocol)
    ? null
    : await clearEmissionModules(connection);

  async function clearModule(module: ScanModule): Promise<ClearOutcome> {
    if (outcomesBySourceId) return outcomesBySourceId.get(module.emissionSourceId) ?? 'unconfirmed';
    if (module.readFailure) return 'notRead';
    await assertStillStationary();
    return clearCanModule(request, module);
  }

  let scan = initialScan;
  for (const module of listAffectedModules({ ...request, scan: initialScan })) {
    const clearAttempt = { attemptedAt: clock.getTimeMs(), outcome: await clearModule(module) };
    // Until the rescan reaches the module, its state is unknown.
    scan = await saveScan(
      database,
      replaceModule(scan, { ...module, clearAttempt, readFailure: 'skipped' }),
    );
  }
  return scan;
}

/**
 * Stores the faults and freeze frames of the chosen modules, clears each module once, and reads the
 * car again. Resolves to a new scan in which each of them has a `clearAttempt`.
 */
export async function clearFaults(context: OperationContext, request: ClearRequest): Promise<Scan> {
  assertProAccess(request.entitlement, 'clearCodes');
  return request.connection.runExclusive('clear', async () => {
    await assertStationary(request);
    const scanBeforeClear = await saveFaultsBeforeClear(context, request);
    const clearedScan = await sendClearRequests(context, request, scanBeforeClear);
    const shouldSearch = request.scan.outcome !== 'finished';
    return completeScan(context, { ...request, shouldSearch }, clearedScan);
  });
}
