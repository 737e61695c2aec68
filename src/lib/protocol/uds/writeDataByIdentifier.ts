import { concatBytes, encodeUnsigned } from '../bytes';

const SERVICE_ID = 0x2e;
const DID_LENGTH = 2;

export function encodeWriteDataByIdentifier(did: number, record: Uint8Array): Uint8Array {
  return concatBytes([SERVICE_ID], encodeUnsigned(did, DID_LENGTH), record);
}
