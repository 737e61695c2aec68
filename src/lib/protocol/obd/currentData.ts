import { extractResponseData } from '../positiveResponse';
import { splitIdentifiedRecords } from '../splitRecords';

const SERVICE_ID = 0x01;

/** On CAN. K-line and J1850 allow one PID a request. */
export const MAX_PIDS_PER_REQUEST = 6;

export function encodeCurrentDataRequest(...pids: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, ...pids);
}

/** Returns the data bytes in the response to a request for the single PID `pid`. */
export function decodeCurrentData(response: Uint8Array, pid: number): Uint8Array {
  return extractResponseData(response, SERVICE_ID, [pid]);
}

/** Splits the response to a request for several PIDs. A module can omit and reorder them. */
export function decodeCurrentDataRecords(
  response: Uint8Array,
  dataLengthsByPid: ReadonlyMap<number, number>,
): Map<number, Uint8Array> {
  return splitIdentifiedRecords(extractResponseData(response, SERVICE_ID), 1, dataLengthsByPid);
}
