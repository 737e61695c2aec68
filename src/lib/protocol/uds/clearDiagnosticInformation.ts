const SERVICE_ID = 0x14;

/** `dtcGroup` has three bytes in UDS and two in KWP2000, which has the same service. */
export function encodeClearDiagnosticInformation(dtcGroup: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...dtcGroup);
}
