import { readUnsigned } from '../bytes';
import type { DtcRecord } from '../dtcRecords';
import { extractResponseData } from '../positiveResponse';
import { splitCountedRecords } from '../splitRecords';

const SERVICE_ID = 0x13;
const DTC_LENGTH = 2;

export function encodeReadDtcs(parameters: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...parameters);
}

export function decodeReadDtcs(response: Uint8Array): DtcRecord[] {
  const records = splitCountedRecords(extractResponseData(response, SERVICE_ID), DTC_LENGTH);
  return records.map((record) => ({
    dtcNumber: readUnsigned(record, 0, DTC_LENGTH),
    statusByte: null,
  }));
}
