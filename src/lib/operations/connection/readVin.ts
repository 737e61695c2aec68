import type { AdapterDriver } from '../../adapter/adapterDriver';
import { getResponseCode } from '../../adapter/responseMatching';
import { getEmissionModuleAddress } from '../../adapter/route';
import { decodeAscii } from '../../protocol/bytes';
import { readOptional } from '../../protocol/errors';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import {
  decodeReportedVin,
  encodeVehicleInformationRequest,
  INFO_TYPES,
} from '../../protocol/obd/vehicleInformation';
import { isCanProtocol } from '../../protocol/obdProtocol';
import {
  decodeReadDataByIdentifier,
  encodeReadDataByIdentifier,
} from '../../protocol/uds/readDataByIdentifier';
import { parseReportedVin } from '../../protocol/vin';
import type { DetectedVehicle } from './detectVehicle';

const VIN_DID = 0xf190;

/** Modules can disagree and answer in any order, so the lowest address, the engine, decides. */
async function readObdVin(driver: AdapterDriver): Promise<string | null> {
  const request = encodeVehicleInformationRequest(INFO_TYPES.vin);
  const responses = (await driver.sendObdRequest(request))
    .filter(({ payload }) => getResponseCode(payload) === null)
    .sort((left, right) => left.sourceId - right.sourceId);
  for (const sourceId of new Set(responses.map((response) => response.sourceId))) {
    const moduleResponses = responses.filter((response) => response.sourceId === sourceId);
    const vin = decodeReportedVin(moduleResponses.map(({ payload }) => payload));
    if (vin) return vin;
  }
  return null;
}

async function readUdsVin(driver: AdapterDriver, address: ModuleAddress): Promise<string | null> {
  const response = await driver.sendRequest(address, encodeReadDataByIdentifier(VIN_DID));
  return parseReportedVin(decodeAscii(decodeReadDataByIdentifier(response, VIN_DID)));
}

function getUdsVinAddress({
  protocol,
  firstBitmaps,
  probe,
}: DetectedVehicle): ModuleAddress | null {
  if (!isCanProtocol(protocol) || firstBitmaps.length === 0) return probe.address;
  return getEmissionModuleAddress(Math.min(...firstBitmaps.map(({ sourceId }) => sourceId)));
}

/** Reads the VIN through OBD-II, else through UDS. Resolves to null when the car reports none. */
export async function readVin(
  driver: AdapterDriver,
  vehicle: DetectedVehicle,
): Promise<string | null> {
  const hasObd = vehicle.probe.address === null;
  const obdVin = hasObd ? await readOptional(() => readObdVin(driver)) : null;
  const address = getUdsVinAddress(vehicle);
  if (obdVin || !address) return obdVin;
  return readOptional(() => readUdsVin(driver, address));
}
