import { decodeInteger, encodeInteger } from '../bytes';
import type { Bytes } from '../bytes';
import type { ServiceHandler } from './ecuDefinition';
import type { RecordStore } from './recordStore';
import { ResponseCode } from './responseCodes';
import { DEFAULT_SESSION } from './simulatedEcu';
import type { SimulatedEcu } from './simulatedEcu';

const REQUEST_SEED = 0x03;
const SEND_KEY = 0x04;
const LOGIN_SEED = 0x12345678;
const MAX_LOGIN_ATTEMPT_COUNT = 3;
const LOCKOUT_DURATION_MS = 10 * 60 * 1000;

/** Byte counts of Volkswagen's workshop code (F198) and programming date (F199). */
const FINGERPRINT_LENGTHS = new Map([
  [0xf198, 6],
  [0xf199, 3],
]);

function isBlockedByFirewall({ car }: SimulatedEcu): boolean {
  return car.state.hasDiagnosticFirewall && !car.state.isBonnetOpen;
}

function checkKey(key: Bytes, loginCode: number, ecu: SimulatedEcu): string | number {
  const { seed } = ecu.session;
  if (key.length !== 4) return ResponseCode.incorrectLength;
  if (seed === null) return ResponseCode.requestSequenceError;
  ecu.session.seed = null;
  if (decodeInteger(key) === (seed + loginCode) % 2 ** 32) {
    ecu.session.isLoggedIn = true;
    ecu.failedLoginCount = 0;
    return encodeInteger(SEND_KEY, 1);
  }
  ecu.failedLoginCount += 1;
  if (ecu.failedLoginCount < MAX_LOGIN_ATTEMPT_COUNT) return ResponseCode.invalidKey;
  ecu.lockoutEndTimeMs = ecu.getTimeMs() + LOCKOUT_DURATION_MS;
  return ResponseCode.exceededAttemptCount;
}

/** Volkswagen's login: the key is the seed plus the login code. A zero seed means logged in. */
export const handleSecurityAccess: ServiceHandler = ([subFunction, ...key], ecu) => {
  const { loginCode } = ecu.definition;
  if (ecu.session.id === DEFAULT_SESSION) return ResponseCode.notSupportedInSession;
  if (loginCode === undefined || (subFunction !== REQUEST_SEED && subFunction !== SEND_KEY)) {
    return ResponseCode.subFunctionNotSupported;
  }
  if (isBlockedByFirewall(ecu)) return ResponseCode.conditionsNotCorrect;
  if (ecu.getTimeMs() < ecu.lockoutEndTimeMs) return ResponseCode.delayNotExpired;
  if (subFunction === SEND_KEY) return checkKey(key, loginCode, ecu);
  ecu.session.seed = ecu.session.isLoggedIn ? null : LOGIN_SEED;
  return encodeInteger(REQUEST_SEED, 1) + encodeInteger(ecu.session.seed ?? 0, 4);
};

/** Returns the negative response code that the ECU's state gives any write, or null. */
function checkWriteConditions(ecu: SimulatedEcu): number | null {
  const { session = ecu.session.id } = ecu.definition.writeRules ?? {};
  if (ecu.session.id !== session) return ResponseCode.notSupportedInSession;
  if (ecu.isLockedByMaker) return ResponseCode.securityAccessDenied;
  const isMoving = ecu.car.state.speedKmh > 0;
  return isBlockedByFirewall(ecu) || isMoving ? ResponseCode.conditionsNotCorrect : null;
}

/** Stores `data` under the ECU's write rules. Returns a negative response code, or null. */
export function writeRecord(
  ecu: SimulatedEcu,
  store: RecordStore,
  identifier: number,
  data: Bytes,
): number | null {
  const rules = ecu.definition.writeRules;
  const { isLoggedIn, writtenIdentifiers } = ecu.session;
  const hasFingerprint = [...FINGERPRINT_LENGTHS.keys()].every((id) => writtenIdentifiers.has(id));
  if (!rules?.identifiers.includes(identifier)) return ResponseCode.requestOutOfRange;
  const responseCode = checkWriteConditions(ecu);
  if (responseCode !== null) return responseCode;
  if (data.length * 2 !== store.getHex(identifier)?.length) return ResponseCode.incorrectLength;
  if (rules.requiresLogin && !isLoggedIn) return ResponseCode.securityAccessDenied;
  if (rules.requiresWorkshopCode && !hasFingerprint) return ResponseCode.requestSequenceError;

  store.applyWrite(identifier, data);
  return null;
}

function writeFingerprint(ecu: SimulatedEcu, identifier: number, data: Bytes): number | null {
  const responseCode = checkWriteConditions(ecu);
  if (responseCode !== null) return responseCode;
  if (data.length !== FINGERPRINT_LENGTHS.get(identifier)) return ResponseCode.incorrectLength;
  if (data.every((byte) => byte === 0)) return ResponseCode.conditionsNotCorrect;
  ecu.session.writtenIdentifiers.add(identifier);
  return null;
}

export const writeDataByIdentifier: ServiceHandler = (parameters, ecu) => {
  if (parameters.length < 3) return ResponseCode.incorrectLength;
  const identifier = decodeInteger(parameters.slice(0, 2));
  const data = parameters.slice(2);
  const responseCode =
    ecu.definition.writeRules?.requiresWorkshopCode && FINGERPRINT_LENGTHS.has(identifier)
      ? writeFingerprint(ecu, identifier, data)
      : writeRecord(ecu, ecu.dataIdentifiers, identifier, data);
  return responseCode ?? encodeInteger(identifier, 2);
};
