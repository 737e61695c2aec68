import { concatBytes, encodeUnsigned } from '../bytes';
import { DID_LENGTH } from './readDataByIdentifier';

const SERVICE_ID = 0x2e;

export function encodeWriteDataByIdentifier(did: number, record: Uint8Array): Uint8Array {
  return concatBytes([SERVICE_ID], encodeUnsigned(did, DID_LENGTH), record);
}
