const SERVICE_ID = 0x04;

/** Also erases the freeze frame, the monitor results and readiness, but no permanent code. */
export function encodeClearTroubleCodes(): Uint8Array {
  return Uint8Array.of(SERVICE_ID);
}
