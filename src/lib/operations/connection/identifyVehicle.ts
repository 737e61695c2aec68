import type { AdapterKind } from '../../adapter/adapterDriver';
import type { Elm327Driver, ProbeRequest } from '../../adapter/elm327Driver';
import type { CachedConnection, ModulePids } from '../../db/connectionCache';
import { PIDS_PER_BITMAP } from '../../protocol/obd/supportedPids';
import type { ConnectRequest } from './connectRequest';
import { type DetectedVehicle, detectVehicle } from './detectVehicle';
import { readEmissionModules } from './readEmissionModules';
import { readBatteryVoltage } from './readVehicleState';
import { readVin } from './readVin';
import type { VehicleConnection } from './vehicleConnection';

export type VehicleIdentity = Pick<
  VehicleConnection,
  'adapter' | 'protocol' | 'vin' | 'batteryVoltage' | 'emissionModules'
>;

/** A pass is reused on the same protocol only, because the test has an extra step on CAN. */
async function determineAdapterKind(
  driver: Elm327Driver,
  firmware: string,
  { protocol, probe }: DetectedVehicle,
  cached: CachedConnection | undefined,
): Promise<AdapterKind> {
  if (
    cached?.firmware !== firmware ||
    cached.protocol !== protocol ||
    cached.adapterKind === 'unknown'
  ) {
    return driver.testGenuineness(probe);
  }
  driver.restoreGenuineness(cached.adapterKind);
  return cached.adapterKind;
}

/** Returns the cached PIDs of a module when they start with the bitmap that it has just sent. */
function findCachedPids(
  firstBitmap: ModulePids,
  cached: CachedConnection | undefined,
): ModulePids | undefined {
  return cached?.emissionModules.find(
    ({ sourceId, supportedPids }) =>
      sourceId === firstBitmap.sourceId &&
      supportedPids.filter((pid) => pid <= PIDS_PER_BITMAP).join() ===
        firstBitmap.supportedPids.join(),
  );
}

/**
 * Runs everything from the handshake to the supported PIDs. The adapter may have moved to another
 * car, so `cachedConnections` only suggests a protocol until the VIN has been read from the car.
 */
export async function identifyVehicle(
  driver: Elm327Driver,
  { adapter: { id, name, transport }, onProgress }: ConnectRequest,
  cachedConnections: readonly CachedConnection[],
): Promise<{ identity: VehicleIdentity; probe: ProbeRequest }> {
  const [lastConnection] = cachedConnections;
  const firmware = await driver.runHandshake();

  onProgress?.({ step: 'ignition', firmware });
  const vehicle = await detectVehicle(driver, lastConnection);
  const { protocol, firstBitmaps, probe } = vehicle;
  const kind = await determineAdapterKind(driver, firmware, vehicle, lastConnection);
  const adapter = { id, name, transport, firmware, kind };
  const supplyVoltage = await driver.readSupplyVoltage();

  onProgress?.({ step: 'vin', adapter, protocol, batteryVoltage: supplyVoltage });
  const vin = await readVin(driver, vehicle);
  const cached = vin ? cachedConnections.find((connection) => connection.vin === vin) : undefined;
  const knownModules = firstBitmaps.map((bitmap) => findCachedPids(bitmap, cached) ?? bitmap);
  const emissionModules = await readEmissionModules(driver, protocol, knownModules);
  const batteryVoltage = supplyVoltage ?? (await readBatteryVoltage({ driver, emissionModules }));
  return { identity: { adapter, protocol, vin, batteryVoltage, emissionModules }, probe };
}
