const RECORD_LENGTH = 3;
const STEPS_PER_G = 50;
const YAW_RATE_OFFSET = 128;

/** The calibration that the stability control has stored for its sensors. */
export interface ZeroPoints {
  accelerationsG: number[];
  yawRateDegreesPerSecond: number;
}

/** Returns null for a `record` of another length, whose layout is not known. */
export function decodeZeroPoints(record: Uint8Array): ZeroPoints | null {
  if (record.length !== RECORD_LENGTH) return null;
  const view = new DataView(record.buffer, record.byteOffset, record.length);
  return {
    accelerationsG: [view.getInt8(0) / STEPS_PER_G, view.getInt8(1) / STEPS_PER_G],
    yawRateDegreesPerSecond: view.getUint8(2) - YAW_RATE_OFFSET,
  };
}
