import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x1a;

/** `option` is the identification option, and a sub-identifier where the manufacturer has one. */
export function encodeReadEcuIdentification(option: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...option);
}

export function decodeReadEcuIdentification(
  response: Uint8Array,
  option: readonly number[],
): Uint8Array {
  return extractResponseData(response, SERVICE_ID, option);
}
