import { decodeDtcWithStatus, type DtcRecord } from '../dtcRecords';
import { extractResponseData } from '../positiveResponse';
import { splitCountedRecords } from '../splitRecords';

const SERVICE_ID = 0x18;
const RECORD_LENGTH = 3;

/** `parameters` is a status selector and a two-byte group of DTCs. */
export function encodeReadDtcsByStatus(parameters: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...parameters);
}

export function decodeReadDtcsByStatus(response: Uint8Array): DtcRecord[] {
  const data = extractResponseData(response, SERVICE_ID);
  return splitCountedRecords(data, RECORD_LENGTH).map(decodeDtcWithStatus);
}
