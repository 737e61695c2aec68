import type { EcuResponse } from '../../adapter/adapterDriver';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import type { ClearOutcome, ScanModule } from '../../db/scans';
import { areBytesEqual } from '../../protocol/bytes';
import {
  hasErrorCode,
  isModuleError,
  NegativeResponseError,
  readOptional,
} from '../../protocol/errors';
import { encodeClearTroubleCodes } from '../../protocol/obd/clearTroubleCodes';
import { NEGATIVE_RESPONSE_SERVICE_ID, RESPONSE_CODES } from '../../protocol/uds/responseCodes';
import type { ConnectedCar } from '../connection/connectedCar';
import type { VehicleConnection } from '../connection/vehicleConnection';
import { createModuleChannel, runInSession, type ModuleChannel } from './moduleChannel';
import { findFaultProtocol } from './moduleReader';

function getRefusal(responseCode: number | undefined): ClearOutcome {
  switch (responseCode) {
    case RESPONSE_CODES.conditionsNotCorrect:
      return 'conditionsNotMet';
    case RESPONSE_CODES.securityAccessDenied:
      return 'locked';
    case RESPONSE_CODES.busyRepeatRequest:
      return 'busy';
    default:
      return 'unsupported';
  }
}

async function sendClearRequest(
  { driver, address }: Omit<ModuleChannel, 'session'>,
  request: Uint8Array,
): Promise<ClearOutcome> {
  try {
    await driver.sendRequest(address, request);
    return 'accepted';
  } catch (error) {
    if (error instanceof NegativeResponseError) return getRefusal(error.responseCode);
    if (isModuleError(error) || hasErrorCode(error, ['adapterTimeout'])) return 'unconfirmed';
    throw error;
  }
}

/**
 * Clears one module on CAN with the standard request of the protocol that it has just answered in.
 * Mode 04 follows only where an emission module does not support that request, and is the only
 * request that an `unknown` adapter may send.
 */
export async function clearCanModule(car: ConnectedCar, module: ScanModule): Promise<ClearOutcome> {
  const { driver, adapter, emissionModules } = car.connection;
  const profile = getDiagnosticProfile(car.vehicle);
  const protocol = findFaultProtocol(profile, module);
  const isAdapterTrusted = adapter.kind !== 'unknown';

  if (protocol && module.canAddress && isAdapterTrusted) {
    const channel = createModuleChannel(car, module.canAddress);
    const outcome = await runInSession(channel, () =>
      sendClearRequest(channel, protocol.clearRequest),
    );
    const wasObdClear = areBytesEqual(protocol.clearRequest, encodeClearTroubleCodes());
    if (outcome !== 'unsupported' || wasObdClear) return outcome;
  }
  const obdAddress = emissionModules.find(
    ({ sourceId }) => sourceId === module.emissionSourceId,
  )?.address;
  if (obdAddress && module.isObdRead) {
    return sendClearRequest({ driver, address: obdAddress }, encodeClearTroubleCodes());
  }
  return isAdapterTrusted ? 'unsupported' : 'unknownAdapter';
}

function getResponseOutcome({ payload }: EcuResponse): ClearOutcome {
  return payload[0] === NEGATIVE_RESPONSE_SERVICE_ID ? getRefusal(payload[2]) : 'accepted';
}

/** On K-line and J1850 one mode 04 request reaches all modules. The key is their `sourceId`. */
export async function clearEmissionModules({
  driver,
}: VehicleConnection): Promise<Map<number | null, ClearOutcome>> {
  const responses = await readOptional(() => driver.sendObdRequest(encodeClearTroubleCodes()));
  return new Map(responses?.map((response) => [response.sourceId, getResponseOutcome(response)]));
}
