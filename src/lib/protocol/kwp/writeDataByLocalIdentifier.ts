import { concatBytes } from '../bytes';

const SERVICE_ID = 0x3b;

export function encodeWriteDataByLocalIdentifier(localId: number, record: Uint8Array): Uint8Array {
  return concatBytes([SERVICE_ID, localId], record);
}
