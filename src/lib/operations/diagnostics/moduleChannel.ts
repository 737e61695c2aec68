import type { AdapterDriver, RequestOptions } from '../../adapter/adapterDriver';
import type { ManufacturerSession } from '../../catalog/diagnostics/diagnosticProfile';
import { getDiagnosticProfile } from '../../catalog/diagnostics/getDiagnosticProfile';
import { NegativeResponseError, readOptional } from '../../protocol/errors';
import {
  decodeReadDataByLocalIdentifier,
  encodeReadDataByLocalIdentifier,
} from '../../protocol/kwp/readDataByLocalIdentifier';
import type { ModuleAddress } from '../../protocol/moduleAddress';
import { encodeDiagnosticSessionControl } from '../../protocol/uds/diagnosticSessionControl';
import {
  decodeReadDataByIdentifier,
  encodeReadDataByIdentifier,
} from '../../protocol/uds/readDataByIdentifier';
import { RESPONSE_CODES } from '../../protocol/uds/responseCodes';
import type { ConnectedCar } from '../connection/connectedCar';

/** "Service not supported in the active session", in UDS and in KWP2000. */
const SESSION_REQUIRED_CODES = [RESPONSE_CODES.serviceNotSupportedInActiveSession, 0x80];

/** One module on CAN, and the session that its family needs for some requests. */
export interface ModuleChannel {
  driver: AdapterDriver;
  address: ModuleAddress;
  session: ManufacturerSession | undefined;
  /** Applies to each read on this channel. */
  requestOptions?: RequestOptions;
}

export function createModuleChannel(
  { connection, vehicle }: ConnectedCar,
  address: ModuleAddress,
): ModuleChannel {
  return { driver: connection.driver, address, session: getDiagnosticProfile(vehicle).session };
}

/**
 * Runs `task` in the manufacturer session, then returns to the default one. `task` also runs when
 * the family has no such session or the module refuses it.
 */
export async function runInSession<Result>(
  { driver, address, session }: ModuleChannel,
  task: () => Promise<Result>,
): Promise<Result> {
  if (!session) return task();
  const selectSession = (sessionType: number): Promise<Uint8Array> =>
    driver.sendRequest(address, encodeDiagnosticSessionControl(sessionType));
  if (!(await readOptional(() => selectSession(session.sessionType)))) return task();
  try {
    return await task();
  } finally {
    // The session also ends by timeout, so a failure here must not replace the result of `task`.
    await selectSession(session.defaultSessionType).catch(() => undefined);
  }
}

export function isSessionRequired(error: unknown): boolean {
  return (
    error instanceof NegativeResponseError && SESSION_REQUIRED_CODES.includes(error.responseCode)
  );
}

/** Sends a read-only `request`, and repeats it in the manufacturer session if the module asks. */
export async function sendReadRequest(
  channel: ModuleChannel,
  request: Uint8Array,
): Promise<Uint8Array> {
  const sendRequest = (): Promise<Uint8Array> =>
    channel.driver.sendRequest(channel.address, request, channel.requestOptions);
  try {
    return await sendRequest();
  } catch (error) {
    if (!isSessionRequired(error) || !channel.session) throw error;
    return runInSession(channel, sendRequest);
  }
}

export async function readDid(channel: ModuleChannel, did: number): Promise<Uint8Array> {
  const response = await sendReadRequest(channel, encodeReadDataByIdentifier(did));
  return decodeReadDataByIdentifier(response, did);
}

export async function readLocalId(channel: ModuleChannel, localId: number): Promise<Uint8Array> {
  const response = await sendReadRequest(channel, encodeReadDataByLocalIdentifier(localId));
  return decodeReadDataByLocalIdentifier(response, localId);
}
