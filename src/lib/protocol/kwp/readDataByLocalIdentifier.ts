import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x21;

export function encodeReadDataByLocalIdentifier(localId: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, localId);
}

export function decodeReadDataByLocalIdentifier(response: Uint8Array, localId: number): Uint8Array {
  return extractResponseData(response, SERVICE_ID, [localId]);
}
