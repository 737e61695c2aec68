import type { AdapterDriver } from '../../adapter/adapterDriver';
import { isPositiveResponse } from '../../adapter/responseMatching';
import { getEmissionModuleAddress } from '../../adapter/route';
import type { ProbeModule } from '../../catalog/diagnostics/ignitionProbes';
import { groupBy } from '../../groupBy';
import { readOptional } from '../../protocol/errors';
import {
  decodeReadDataByLocalIdentifier,
  encodeReadDataByLocalIdentifier,
} from '../../protocol/kwp/readDataByLocalIdentifier';
import { decodeVinField } from '../../protocol/maker/identificationFields';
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
import { VIN_DID } from '../../protocol/vin';
import type { DetectedVehicle } from './detectVehicle';

/** Modules can disagree and answer in any order, so the lowest address, the engine, decides. */
async function readObdVin(driver: AdapterDriver): Promise<string | null> {
  const request = encodeVehicleInformationRequest(INFO_TYPES.vin);
  const responses = (await driver.sendObdRequest(request))
    .filter(isPositiveResponse)
    .sort((left, right) => left.sourceId - right.sourceId);
  for (const moduleResponses of groupBy(responses, ({ sourceId }) => String(sourceId))) {
    const vin = decodeReportedVin(moduleResponses.map(({ payload }) => payload));
    if (vin) return vin;
  }
  return null;
}

export function encodeVinRequest({ vinLocalId }: ProbeModule): Uint8Array {
  return vinLocalId === undefined
    ? encodeReadDataByIdentifier(VIN_DID)
    : encodeReadDataByLocalIdentifier(vinLocalId);
}

async function readVinRecord(driver: AdapterDriver, module: ProbeModule): Promise<Uint8Array> {
  const response = await driver.sendRequest(module, encodeVinRequest(module));
  return module.vinLocalId === undefined
    ? decodeReadDataByIdentifier(response, VIN_DID)
    : decodeReadDataByLocalIdentifier(response, module.vinLocalId);
}

function getVinModule({ protocol, firstBitmaps, probe }: DetectedVehicle): ProbeModule | null {
  if (!isCanProtocol(protocol) || firstBitmaps.length === 0) return probe.address;
  return getEmissionModuleAddress(Math.min(...firstBitmaps.map(({ sourceId }) => sourceId)));
}

/** Reads the VIN through OBD-II, else from one module. Resolves to null when the car reports none. */
export async function readVin(
  driver: AdapterDriver,
  vehicle: DetectedVehicle,
): Promise<string | null> {
  const hasObd = vehicle.probe.address === null;
  const obdVin = hasObd ? await readOptional(() => readObdVin(driver)) : null;
  const module = getVinModule(vehicle);
  if (obdVin || !module) return obdVin;
  const record = await readOptional(() => readVinRecord(driver, module));
  return record && decodeVinField(record);
}
