import { concatBytes, decodeAscii } from '../bytes';
import { MalformedResponseError } from '../errors';
import { formatHexNumber } from '../hex';
import { extractResponseData } from '../positiveResponse';
import { parseReportedVin } from '../vin';

const SERVICE_ID = 0x09;

export const INFO_TYPES = { vin: 0x02, calibrationId: 0x04, ecuName: 0x0a } as const;

export function encodeVehicleInformationRequest(infoType: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, infoType);
}

/**
 * Joins the data in the `responses` of one module. On CAN there is one response, and an item count
 * precedes its data. On K-line and J1850 there are several, each with a sequence number from 1.
 */
export function decodeVehicleInformation(
  responses: readonly Uint8Array[],
  infoType: number,
): Uint8Array {
  const parts = responses.map((response) => extractResponseData(response, SERVICE_ID, [infoType]));
  if (parts.length > 1 && parts.some((part, index) => part[0] !== index + 1)) {
    throw new MalformedResponseError(
      `Responses for infoType ${formatHexNumber(infoType)} are out of sequence`,
    );
  }
  return concatBytes(...parts.map((part) => part.subarray(1)));
}

/** Returns null when the module has no valid VIN programmed. */
export function decodeReportedVin(responses: readonly Uint8Array[]): string | null {
  return parseReportedVin(decodeAscii(decodeVehicleInformation(responses, INFO_TYPES.vin)));
}
