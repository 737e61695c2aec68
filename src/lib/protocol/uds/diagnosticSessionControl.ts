const SERVICE_ID = 0x10;

export const SESSION_TYPES = { default: 0x01, extended: 0x03 } as const;

/** `sessionType` is one of `SESSION_TYPES` or a manufacturer's value. KWP2000 has the same layout. */
export function encodeDiagnosticSessionControl(sessionType: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, sessionType);
}
