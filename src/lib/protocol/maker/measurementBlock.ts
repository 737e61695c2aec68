import { concatBytes, encodeUnsigned } from '../bytes';
import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x2c;
const BLOCK_ID = 0x10;
const MEASUREMENT_ID_LENGTH = 2;

/** Reads one measurement of a BMW E-series diesel engine. */
export function encodeMeasurementRequest(measurementId: number): Uint8Array {
  return concatBytes([SERVICE_ID, BLOCK_ID], encodeUnsigned(measurementId, MEASUREMENT_ID_LENGTH));
}

/** The response does not repeat the measurement identifier. */
export function decodeMeasurement(response: Uint8Array): Uint8Array {
  return extractResponseData(response, SERVICE_ID, [BLOCK_ID]);
}
