import type { WriteProtocolParameters } from '../../../catalog/coding/recordDefinition';
import { saveRejectedLogin, wasLoginRejected } from '../../../db/rejectedLogins';
import { hasResponseCode, NegativeResponseError } from '../../../protocol/errors';
import { formatHex } from '../../../protocol/hex';
import {
  computeLoginKey,
  encodeProgrammingDate,
  isWorkshopCodeSet,
} from '../../../protocol/maker/vagCoding';
import { formatModuleAddress } from '../../../protocol/moduleAddress';
import { RESPONSE_CODES } from '../../../protocol/uds/responseCodes';
import {
  decodeSeed,
  encodeKeyRequest,
  encodeSeedRequest,
} from '../../../protocol/uds/securityAccess';
import { encodeWriteDataByIdentifier } from '../../../protocol/uds/writeDataByIdentifier';
import { readDid, type ModuleChannel } from '../../diagnostics/moduleChannel';
import { WriteRefusedError } from '../writeRefusedError';
import type { ProtocolFunctions, RecordChange } from './protocolFunctions';
import { UDS_PROTOCOL } from './uds';

// Sequence: commaai/openpilot, openvehicles/Open-Vehicle-Monitoring-System-3, bri3d/mcd-diag-rs,
// xodq/clusterleg.

const LOGIN_LEVEL = 0x03;
const LAST_WORKSHOP_CODE_DID = 0xf1a5;
const WORKSHOP_CODE_DID = 0xf198;
const PROGRAMMING_DATE_DID = 0xf199;

/** With these responses the module has not evaluated the key. Any other one rejects it. */
const KEY_NOT_EVALUATED_CODES: readonly number[] = [
  RESPONSE_CODES.busyRepeatRequest,
  RESPONSE_CODES.conditionsNotCorrect,
  RESPONSE_CODES.requestSequenceError,
  RESPONSE_CODES.requiredTimeDelayNotExpired,
  RESPONSE_CODES.responsePending,
  RESPONSE_CODES.serviceNotSupportedInActiveSession,
];

function isKeyRejection(error: unknown): boolean {
  return (
    error instanceof NegativeResponseError && !KEY_NOT_EVALUATED_CODES.includes(error.responseCode)
  );
}

/** Wrong keys lock a module, so a rejection is stored and that login code is never sent again. */
async function sendLogin(
  { driver, address }: ModuleChannel,
  loginCode: number,
  { context, vehicleId, identity }: RecordChange,
): Promise<void> {
  const moduleAddress = formatModuleAddress(address);
  const login = { vehicleId, moduleAddress, partNumber: identity.partNumber, loginCode };
  const message = `Module ${moduleAddress} rejected loginCode ${loginCode}`;
  if (await wasLoginRejected(context.database, login)) {
    throw new WriteRefusedError('loginRejected', message);
  }

  const seedResponse = await driver.sendRequest(address, encodeSeedRequest(LOGIN_LEVEL));
  const seed = decodeSeed(seedResponse, LOGIN_LEVEL);
  const isLoggedIn = seed.every((byte) => byte === 0);
  if (isLoggedIn) return;
  const keyRequest = encodeKeyRequest(LOGIN_LEVEL, computeLoginKey(seed, loginCode));
  try {
    await driver.sendRequest(address, keyRequest);
  } catch (cause) {
    if (!isKeyRejection(cause)) throw cause;
    await saveRejectedLogin(context.database, login);
    throw new WriteRefusedError('loginRejected', message, { cause });
  }
}

/** The module gets its own workshop code back. No source says what to send when it has none. */
async function readWorkshopCode(channel: ModuleChannel): Promise<Uint8Array> {
  const workshopCode = await readDid(channel, LAST_WORKSHOP_CODE_DID);
  if (isWorkshopCodeSet(workshopCode)) return workshopCode;
  throw new WriteRefusedError('noWorkshopCode', `workshopCode ${formatHex(workshopCode)} is unset`);
}

/** Some modules lack the date or the workshop code identifier, and still accept the coding. */
async function writeOptionalDid(
  { driver, address }: ModuleChannel,
  did: number,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await driver.sendRequest(address, encodeWriteDataByIdentifier(did, bytes));
  } catch (error) {
    if (!hasResponseCode(error, RESPONSE_CODES.requestOutOfRange)) throw error;
  }
}

export const VAG_UDS_PROTOCOL: ProtocolFunctions<WriteProtocolParameters['vagUds']> = {
  ...UDS_PROTOCOL,
  async writeBytes(channel, parameters, change) {
    const workshopCode = await readWorkshopCode(channel);
    const date = encodeProgrammingDate(change.context.clock.getTimeMs());
    try {
      if (parameters.loginCode !== null) await sendLogin(channel, parameters.loginCode, change);
      await writeOptionalDid(channel, PROGRAMMING_DATE_DID, date);
      await writeOptionalDid(channel, WORKSHOP_CODE_DID, workshopCode);
      await UDS_PROTOCOL.writeBytes(channel, parameters, change);
    } catch (cause) {
      if (!hasResponseCode(cause, RESPONSE_CODES.conditionsNotCorrect)) throw cause;
      // The preconditions have passed, so the cause is the gateway's diagnostic firewall, which
      // blocks writes while the bonnet is closed.
      throw new WriteRefusedError('bonnetClosed', 'The module answered with NRC 22', { cause });
    }
  },
};
