import { areBytesEqual } from '../protocol/bytes';
import { POSITIVE_RESPONSE_OFFSET } from '../protocol/positiveResponse';
import { NEGATIVE_RESPONSE_SERVICE_ID } from '../protocol/uds/responseCodes';
import type { EcuResponse } from './adapterDriver';

interface EchoedIdentifier {
  length: number;
  /** The request can list several identifiers, and the response starts with any of them. */
  isList?: boolean;
}

/**
 * What a positive response repeats from the request, by service. Service 10 is absent because a
 * Toyota tyre pressure module answers `10 5F` with `50 01`.
 */
const ECHOED_IDENTIFIERS: Readonly<Record<number, EchoedIdentifier>> = {
  0x01: { length: 1, isList: true }, // current data
  0x02: { length: 1 }, // freeze frame
  0x06: { length: 1, isList: true }, // monitor results
  0x09: { length: 1 }, // vehicle information
  0x19: { length: 1 }, // ReadDTCInformation
  0x1a: { length: 1 }, // ReadEcuIdentification
  0x21: { length: 1 }, // ReadDataByLocalIdentifier
  0x22: { length: 2, isList: true }, // ReadDataByIdentifier
  0x27: { length: 1 }, // SecurityAccess
  0x2e: { length: 2 }, // WriteDataByIdentifier
  0x31: { length: 1 }, // RoutineControl
  0x3b: { length: 1 }, // WriteDataByLocalIdentifier
};

/** Returns the negative response code, or null when `response` is positive. */
export function getResponseCode(response: Uint8Array): number | null {
  return response[0] === NEGATIVE_RESPONSE_SERVICE_ID ? (response[2] ?? null) : null;
}

export function isPositiveResponse({ payload }: EcuResponse): boolean {
  return getResponseCode(payload) === null;
}

/** Whether `response`, positive or negative, answers `request` and not some other request. */
export function isResponseTo(request: Uint8Array, response: Uint8Array): boolean {
  const [serviceId = 0] = request;
  if (getResponseCode(response) !== null) return response[1] === serviceId;
  if (response[0] !== serviceId + POSITIVE_RESPONSE_OFFSET) return false;

  const echo = ECHOED_IDENTIFIERS[serviceId];
  if (!echo) return true;
  const identifier = response.subarray(1, 1 + echo.length);
  const listEnd = echo.isList ? request.length : 1 + echo.length;
  for (let offset = 1; offset < listEnd; offset += echo.length) {
    if (areBytesEqual(request.subarray(offset, offset + echo.length), identifier)) return true;
  }
  return false;
}
