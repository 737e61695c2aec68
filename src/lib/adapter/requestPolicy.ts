import { hasErrorCode, LinkError } from '../protocol/errors';
import { formatHex } from '../protocol/hex';
import type { AdapterKind } from './adapterDriver';
import { MAX_PAYLOAD_LENGTH } from './isoTp/segmentation';

/** The leading bytes of requests that change nothing in a car. All others count as changing it. */
const READ_ONLY_PREFIXES = Object.values({
  obdReads: ['01', '02', '03', '06', '07', '09', '0A'],
  kwpReads: ['13', '17', '18', '1A', '21'],
  udsReads: ['19', '22'],
  bmwMeasurementRead: ['2C10'],
  routineResults: ['3103'],
  testerPresent: ['3E'],
  sessionsNeededForReading: ['1001', '1003', '1081', '10C0'],
}).flat();

const FAULT_LIST_PATTERN = /^(03|07|0A|13|17|18|1902)/;
const OBD_CLEAR_REQUEST = '04';

export function isReadOnlyRequest(payload: Uint8Array): boolean {
  const hex = formatHex(payload);
  return READ_ONLY_PREFIXES.some((prefix) => hex.startsWith(prefix));
}

export function isFaultListRequest(payload: Uint8Array): boolean {
  return FAULT_LIST_PATTERN.test(formatHex(payload));
}

/** An `unknown` adapter may only read and send mode 04. */
export function assertRequestAllowed(payload: Uint8Array, adapterKind: AdapterKind): void {
  // An empty payload would be a bare carriage return, which repeats the previous command.
  if (payload.length === 0 || payload.length > MAX_PAYLOAD_LENGTH) {
    throw new RangeError(
      `payload has ${payload.length} bytes; expected 1 to ${MAX_PAYLOAD_LENGTH}`,
    );
  }
  const hex = formatHex(payload);
  if (adapterKind !== 'unknown' || hex === OBD_CLEAR_REQUEST || isReadOnlyRequest(payload)) return;
  throw new LinkError(
    'adapterUnsupported',
    `Service ${hex.slice(0, 2)} is not allowed with adapterKind "unknown"`,
  );
}

/** Runs `task` a second time after an adapter timeout or reset. `task` must not change the car. */
export async function runWithOneRetry<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (!hasErrorCode(error, ['adapterTimeout', 'adapterReset'])) throw error;
    return task();
  }
}
