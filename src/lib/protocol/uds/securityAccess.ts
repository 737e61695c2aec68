import { concatBytes } from '../bytes';
import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x27;

/** `level` is the odd sub-function that requests the seed. The key is sent with `level + 1`. */
export function encodeSeedRequest(level: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, level);
}

export function decodeSeed(response: Uint8Array, level: number): Uint8Array {
  return extractResponseData(response, SERVICE_ID, [level]);
}

export function encodeKeyRequest(level: number, key: Uint8Array): Uint8Array {
  return concatBytes([SERVICE_ID, level + 1], key);
}
