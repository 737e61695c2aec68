import { concatBytes, encodeUnsigned } from '../bytes';
import { decodeDtcWithStatus, type DtcRecord } from '../dtcRecords';
import { extractResponseData } from '../positiveResponse';
import { splitCountedRecords } from '../splitRecords';

const SERVICE_ID = 0x17;
const DTC_LENGTH = 2;

/** `parameters` is a two-byte group of DTCs. */
export function encodeReadStatusOfDtcs(parameters: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...parameters);
}

export function decodeReadStatusOfDtcs(response: Uint8Array): DtcRecord[] {
  const data = extractResponseData(response, SERVICE_ID);
  return splitCountedRecords(data, DTC_LENGTH + 1).map(decodeDtcWithStatus);
}

export function encodeReadDtcEnvironment(dtcNumber: number): Uint8Array {
  return concatBytes([SERVICE_ID], encodeUnsigned(dtcNumber, DTC_LENGTH));
}

/** Returns the manufacturer-defined bytes that follow the status of the one requested DTC. */
export function decodeReadDtcEnvironment(response: Uint8Array, dtcNumber: number): Uint8Array {
  const countAndDtc = concatBytes([1], encodeUnsigned(dtcNumber, DTC_LENGTH));
  return extractResponseData(response, SERVICE_ID, countAndDtc).subarray(1);
}
