import { concatBytes, encodeUnsigned } from '../bytes';
import { extractResponseData } from '../positiveResponse';
import { splitIdentifiedRecords } from '../splitRecords';

const SERVICE_ID = 0x22;
export const DID_LENGTH = 2;

export function encodeReadDataByIdentifier(...dids: readonly number[]): Uint8Array {
  return concatBytes([SERVICE_ID], ...dids.map((did) => encodeUnsigned(did, DID_LENGTH)));
}

/** Returns the record in the response to a request for the single identifier `did`. */
export function decodeReadDataByIdentifier(response: Uint8Array, did: number): Uint8Array {
  return extractResponseData(response, SERVICE_ID, encodeUnsigned(did, DID_LENGTH));
}

/** Splits the response to a request for several DIDs. A module omits those that it lacks. */
export function decodeReadDataByIdentifiers(
  response: Uint8Array,
  recordLengthsByDid: ReadonlyMap<number, number>,
): Map<number, Uint8Array> {
  const data = extractResponseData(response, SERVICE_ID);
  return splitIdentifiedRecords(data, DID_LENGTH, recordLengthsByDid);
}
