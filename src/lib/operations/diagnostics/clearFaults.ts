import type { QuantityId } from '../../catalog/liveData/quantities';
import { listKnownModules } from '../../db/modules';
import type { ClearOutcome, Scan, ScanModule } from '../../db/scans';
import { LinkError } from '../../protocol/errors';
import { isCanProtocol } from '../../protocol/obdProtocol';
import { assertSameCar } from '../coding/writePreconditions';
import { readVehicleState } from '../connection/readVehicleState';
import { createExpiringCheck } from '../expiringCheck';
import { readQuantities } from '../liveData/readParameters';
import type { OperationContext } from '../operationContext';
import { assertProAccess, type ProAccess } from '../proAccess';
import { replaceModule } from './applyModuleRead';
import { createSkippedModule, ModuleReader } from './moduleReader';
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

class VehicleNotStationaryError extends Error {
  readonly code: 'vehicleMoving' | 'vehicleStateUnreadable';

  constructor(vehicleSpeedKmh: number | null) {
    super(`Clearing requires vehicleSpeedKmh = 0, but it is ${vehicleSpeedKmh ?? 'unreadable'}`);
    this.code = vehicleSpeedKmh === null ? 'vehicleStateUnreadable' : 'vehicleMoving';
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
  const reader = new ModuleReader(request);
  for (const location of listAffectedModules(request)) {
    const module = await reader.readExpectedModule(location);
    scan = replaceModule(scan, await readFreezeFrames(request, module));
  }
  return saveScan(context.database, scan);
}

function saveClearAttempts(
  { database, clock }: OperationContext,
  scan: Scan,
  modules: readonly ScanModule[],
  getOutcome: (module: ScanModule) => ClearOutcome,
): Promise<Scan> {
  const attemptedModules = modules.map<ScanModule>((module) => ({
    ...module,
    clearAttempt: { attemptedAt: clock.getTimeMs(), outcome: getOutcome(module) },
    // Until the rescan reaches the module, its state is unknown.
    readFailure: 'skipped',
  }));
  return saveScan(database, attemptedModules.reduce(replaceModule, scan));
}

async function clearModulesOnCan(
  context: OperationContext,
  request: ClearRequest,
  initialScan: Scan,
): Promise<Scan> {
  const assertStillStationary = createExpiringCheck(context.clock, () => assertStationary(request));
  let scan = initialScan;
  for (const module of listAffectedModules({ ...request, scan })) {
    if (module.readFailure) {
      scan = await saveClearAttempts(context, scan, [module], () => 'notRead');
      continue;
    }
    await assertStillStationary();
    await saveClearAttempts(context, scan, [module], () => 'unconfirmed');
    const outcome = await clearCanModule(request, module);
    scan = await saveClearAttempts(context, scan, [module], () => outcome);
  }
  return scan;
}

/** One request clears every module, so it is withheld while a chosen module's faults are unread. */
async function clearModulesOnPreCanBus(
  context: OperationContext,
  request: ClearRequest,
  scan: Scan,
): Promise<Scan> {
  const { modules } = scan;
  if (
    modules.some(({ address, readFailure }) => readFailure && request.addresses.includes(address))
  ) {
    return saveClearAttempts(context, scan, modules, () => 'notRead');
  }
  await assertStationary(request);
  await saveClearAttempts(context, scan, modules, () => 'unconfirmed');
  const outcomesBySourceId = await clearEmissionModules(request.connection);
  return saveClearAttempts(
    context,
    scan,
    modules,
    ({ emissionSourceId }) => outcomesBySourceId.get(emissionSourceId) ?? 'unconfirmed',
  );
}

/**
 * Stores the faults and freeze frames of the chosen modules, clears each module once, and reads the
 * car again. Resolves to a new scan in which each of them has a `clearAttempt`. An attempt is
 * stored as `unconfirmed` before its request is sent, so an interruption cannot hide it.
 */
export async function clearFaults(context: OperationContext, request: ClearRequest): Promise<Scan> {
  assertProAccess(request.entitlement, 'clearCodes');
  assertSameCar(request);
  return request.connection.runExclusive('clear', async () => {
    await assertStationary(request);
    const scanBeforeClear = await saveFaultsBeforeClear(context, request);
    const clearModules = isCanProtocol(request.connection.protocol)
      ? clearModulesOnCan
      : clearModulesOnPreCanBus;
    const clearedScan = await clearModules(context, request, scanBeforeClear);
    const shouldSearch = request.scan.outcome !== 'finished';
    return completeScan(context, { ...request, shouldSearch }, clearedScan);
  });
}
