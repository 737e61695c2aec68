import type { AdapterDriver, EcuResponse } from '../../adapter/adapterDriver';
import type { Elm327Driver, ProbeRequest } from '../../adapter/elm327Driver';
import { IGNITION_PROBE_MODULES, type ProbeModule } from '../../catalog/diagnostics/ignitionProbes';
import type { CachedConnection, ModulePids } from '../../db/connectionCache';
import {
  hasErrorCode,
  LinkError,
  NegativeResponseError,
  readUnlessSilent,
} from '../../protocol/errors';
import { encodeCurrentDataRequest } from '../../protocol/obd/currentData';
import { FIRST_BITMAP_PID } from '../../protocol/obd/supportedPids';
import type { ObdProtocol } from '../../protocol/obdProtocol';
import { encodeTesterPresent } from '../../protocol/uds/testerPresent';
import { decodeBitmapResponses, isPidSupported } from './readEmissionModules';
import { encodeVinRequest, readVin } from './readVin';

/**
 * OBD standard and monitor status. Unlike PID 00 they also expose a clone that replaces the third
 * byte of a raw frame with zero.
 */
const CONSTANT_PIDS = [0x1c, 0x01];

export interface DetectedVehicle {
  protocol: ObdProtocol;
  /** The PIDs 01 to 20 of each emission module. */
  firstBitmaps: ModulePids[];
  /** A read that this car answers. */
  probe: ProbeRequest & { address: ProbeModule | null };
}

/** Resolves to the responses to `01 00`, positive or negative. */
export async function probeEmissionModules(driver: AdapterDriver): Promise<EcuResponse[]> {
  const request = encodeCurrentDataRequest(FIRST_BITMAP_PID);
  return (await readUnlessSilent(() => driver.sendObdRequest(request))) ?? [];
}

/** A refusal also counts as an answer. */
async function probeModule(
  driver: AdapterDriver,
  address: ProbeModule,
  payload: Uint8Array,
): Promise<boolean> {
  try {
    return (await readUnlessSilent(() => driver.sendRequest(address, payload))) !== null;
  } catch (error) {
    if (error instanceof NegativeResponseError) return true;
    if (hasErrorCode(error, ['adapterUnsupported'])) return false;
    throw error;
  }
}

/** Finds a module that answers tester present or, since some ignore that, a read of the VIN. */
export async function findRespondingModule(
  driver: AdapterDriver,
): Promise<DetectedVehicle['probe'] | null> {
  for (const encodeRequest of [encodeTesterPresent, encodeVinRequest]) {
    for (const address of IGNITION_PROBE_MODULES) {
      const payload = encodeRequest(address);
      if (await probeModule(driver, address, payload)) {
        return { address, payload, supportedDid: address.supportedDid };
      }
    }
  }
  return null;
}

async function detectVehicleByObd(
  driver: Elm327Driver,
  protocol: ObdProtocol | null,
): Promise<DetectedVehicle | null> {
  if (!protocol) return null;
  driver.selectProtocol(protocol);
  let responses = await probeEmissionModules(driver);
  // An isolated `NO DATA` also occurs with the ignition on.
  if (responses.length === 0) responses = await probeEmissionModules(driver);
  if (responses.length === 0) return null;

  const firstBitmaps = decodeBitmapResponses(responses, FIRST_BITMAP_PID);
  const probePid =
    CONSTANT_PIDS.find((pid) => isPidSupported(firstBitmaps, pid)) ?? FIRST_BITMAP_PID;
  const probe = { address: null, payload: encodeCurrentDataRequest(probePid) };
  return { protocol, firstBitmaps, probe };
}

async function detectVehicleByPhysicalRequest(
  driver: Elm327Driver,
): Promise<DetectedVehicle | null> {
  const protocol = 'can11Bit500k';
  driver.selectProtocol(protocol);
  const probe = await findRespondingModule(driver);
  return probe && { protocol, firstBitmaps: [], probe };
}

/** Recognizes by its VIN a car without OBD-II, on which the protocol search would fail again. */
async function detectCachedVehicle(
  driver: Elm327Driver,
  cached: CachedConnection | undefined,
): Promise<DetectedVehicle | null> {
  if (!cached?.vin || cached.emissionModules.length > 0) return null;
  const vehicle = await detectVehicleByPhysicalRequest(driver);
  if (!vehicle) return null;
  return (await readVin(driver, vehicle)) === cached.vin ? vehicle : null;
}

/** Selects the protocol on which the car answers. Rejects with `ignitionOff` when there is none. */
export async function detectVehicle(
  driver: Elm327Driver,
  lastConnection: CachedConnection | undefined,
): Promise<DetectedVehicle> {
  const vehicle =
    (await detectVehicleByObd(driver, lastConnection?.protocol ?? null)) ??
    (await detectCachedVehicle(driver, lastConnection)) ??
    (await detectVehicleByObd(driver, await driver.searchProtocol())) ??
    (await detectVehicleByPhysicalRequest(driver));
  if (!vehicle) throw new LinkError('ignitionOff', 'No module answered on any protocol');
  return vehicle;
}
