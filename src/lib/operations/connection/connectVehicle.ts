import type { AdapterKind } from '../../adapter/adapterDriver';
import { Elm327Driver } from '../../adapter/elm327Driver';
import type { TrafficLog } from '../../adapter/trafficLog';
import { listCachedConnections, saveCachedConnection } from '../../db/connectionCache';
import { createConnectionLifecycle } from './connectionLifecycle';
import { ConnectAbortedError, type ConnectContext, type ConnectRequest } from './connectRequest';
import { identifyVehicle, type VehicleIdentity } from './identifyVehicle';
import type { VehicleConnection } from './vehicleConnection';

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ConnectAbortedError();
}

/** Runs one stage of connecting. When it fails or is aborted, `closeLink` is called once. */
async function runStage<Result>(
  { signal, trafficLog }: ConnectRequest,
  closeLink: () => Promise<void>,
  stage: () => Promise<Result>,
): Promise<Result> {
  const logError = (error: unknown): void => trafficLog.addEntry('event', String(error));
  let closing: Promise<void> | undefined;
  const closeOnce = (): Promise<void> => (closing ??= closeLink().catch(logError));
  const handleAbort = (): void => void closeOnce();
  signal?.addEventListener('abort', handleAbort);
  try {
    assertNotAborted(signal);
    const result = await stage();
    assertNotAborted(signal);
    return result;
  } catch (error) {
    logError(error);
    await closeOnce();
    assertNotAborted(signal);
    throw error;
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}

/** The cache only saves time, so a failure to write it is logged and the connection goes on. */
async function cacheIdentity(
  { database, clock }: ConnectContext,
  trafficLog: TrafficLog,
  { adapter, vin, protocol, emissionModules }: VehicleIdentity,
): Promise<void> {
  if (!database) return;
  await saveCachedConnection(database, {
    adapterId: adapter.id,
    firmware: adapter.firmware,
    adapterKind: adapter.kind,
    vin,
    protocol,
    emissionModules,
    connectedAt: clock.getTimeMs(),
  }).catch((error: unknown) => trafficLog.addEntry('event', String(error)));
}

/**
 * Connects to an adapter and identifies it and the car. On failure it closes the transport and
 * rejects with `ConnectAbortedError` or a `LinkError`: the transport's own, `handshakeFailed`,
 * `ignitionOff`, `adapterTimeout` or `connectionLost`.
 */
export async function connectVehicle(
  context: ConnectContext,
  request: ConnectRequest,
): Promise<VehicleConnection> {
  const { transport, clock, database } = context;
  const { adapter, trafficLog } = request;
  assertNotAborted(request.signal);
  request.onProgress?.({ step: 'adapter' });
  trafficLog.addEntry('event', `Connecting to ${adapter.name} (${adapter.transport})`);
  await runStage(
    request,
    () => transport.disconnect(),
    () => transport.connect(adapter.id),
  );

  const driver = new Elm327Driver(transport, clock, trafficLog);
  const lifecycle = createConnectionLifecycle(transport, driver);
  const { identity, probe } = await runStage(request, lifecycle.disconnect, async () => {
    const cachedConnections = database ? await listCachedConnections(database, adapter.id) : [];
    const result = await identifyVehicle(driver, request, cachedConnections);
    await cacheIdentity(context, trafficLog, result.identity);
    return result;
  });

  const connection = {
    ...identity,
    ...lifecycle,
    driver,
    clock,
    async verifyAdapter(): Promise<AdapterKind> {
      const kind = await driver.testGenuineness(probe);
      if (kind !== connection.adapter.kind) {
        connection.adapter = { ...connection.adapter, kind };
        await cacheIdentity(context, trafficLog, connection);
      }
      return kind;
    },
  };
  return connection;
}
