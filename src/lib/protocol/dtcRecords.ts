import { readUnsigned } from './bytes';
import { MalformedResponseError } from './errors';
import { formatHex } from './hex';

/** One entry of a module's fault memory, before a manufacturer's format is applied. */
export interface DtcRecord {
  dtcNumber: number;
  /** Null in services that send no status. */
  statusByte: number | null;
}

/** Throws `MalformedResponseError` when the last record in `data` is incomplete. */
export function splitRecords(data: Uint8Array, recordLength: number): Uint8Array[] {
  if (data.length % recordLength !== 0) {
    throw new MalformedResponseError(
      `data "${formatHex(data)}" is not a sequence of ${recordLength}-byte records`,
    );
  }
  return Array.from({ length: data.length / recordLength }, (_, index) =>
    data.subarray(index * recordLength, (index + 1) * recordLength),
  );
}

/** Splits `data` that starts with a record count. Only zero padding may follow the records. */
export function splitCountedRecords(data: Uint8Array, recordLength: number): Uint8Array[] {
  const recordCount = readUnsigned(data, 0);
  const endOffset = 1 + recordCount * recordLength;
  if (data.length < endOffset || data.subarray(endOffset).some((byte) => byte !== 0)) {
    throw new MalformedResponseError(
      `data "${formatHex(data)}" does not hold ${recordCount} records of ${recordLength} bytes`,
    );
  }
  return splitRecords(data.subarray(1, endOffset), recordLength);
}

/** Decodes a DTC of any length that is followed by one status byte. */
export function decodeDtcWithStatus(record: Uint8Array): DtcRecord {
  const dtcLength = record.length - 1;
  return {
    dtcNumber: readUnsigned(record, 0, dtcLength),
    statusByte: readUnsigned(record, dtcLength),
  };
}
