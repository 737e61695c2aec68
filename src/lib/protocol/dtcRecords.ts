import { readUnsigned } from './bytes';

/** One entry of a module's fault memory, before a manufacturer's format is applied. */
export interface DtcRecord {
  dtcNumber: number;
  /** Null in services that send no status. */
  statusByte: number | null;
}

/** Decodes a DTC of any length that is followed by one status byte. */
export function decodeDtcWithStatus(record: Uint8Array): DtcRecord {
  const dtcLength = record.length - 1;
  return {
    dtcNumber: readUnsigned(record, 0, dtcLength),
    statusByte: readUnsigned(record, dtcLength),
  };
}
