const SERVICE_ID = 0x3e;
const RESPONSE_REQUIRED = 0x00;

export function encodeTesterPresent(): Uint8Array {
  return Uint8Array.of(SERVICE_ID, RESPONSE_REQUIRED);
}
