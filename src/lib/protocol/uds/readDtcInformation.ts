import { concatBytes, encodeUnsigned, readUnsigned } from '../bytes';
import { decodeDtcWithStatus, type DtcRecord } from '../dtcRecords';
import { extractResponseData } from '../positiveResponse';
import { splitRecords } from '../splitRecords';
import { DID_LENGTH } from './readDataByIdentifier';

const SERVICE_ID = 0x19;
const REPORT_TYPES = { byStatusMask: 0x02, snapshot: 0x04, extendedData: 0x06 } as const;
const ALL_RECORDS = 0xff;
const DTC_LENGTH = 3;

export type DtcDetailReport = 'snapshot' | 'extendedData';

export interface DtcDetail {
  statusByte: number;
  /** The records, whose lengths are not transmitted. */
  recordBytes: Uint8Array;
}

/** `parameters` is the status mask. */
export function encodeReadDtcsByStatusMask(parameters: readonly number[]): Uint8Array {
  return Uint8Array.of(SERVICE_ID, REPORT_TYPES.byStatusMask, ...parameters);
}

export function decodeReadDtcsByStatusMask(response: Uint8Array): DtcRecord[] {
  const availabilityMask = readUnsigned(response, 2);
  const data = extractResponseData(response, SERVICE_ID, [
    REPORT_TYPES.byStatusMask,
    availabilityMask,
  ]);
  return splitRecords(data, DTC_LENGTH + 1).map(decodeDtcWithStatus);
}

function encodeDetailParameters(report: DtcDetailReport, dtcNumber: number): Uint8Array {
  return concatBytes([REPORT_TYPES[report]], encodeUnsigned(dtcNumber, DTC_LENGTH));
}

export function encodeReadDtcDetail(report: DtcDetailReport, dtcNumber: number): Uint8Array {
  return concatBytes([SERVICE_ID], encodeDetailParameters(report, dtcNumber), [ALL_RECORDS]);
}

export function decodeReadDtcDetail(
  response: Uint8Array,
  report: DtcDetailReport,
  dtcNumber: number,
): DtcDetail {
  const data = extractResponseData(response, SERVICE_ID, encodeDetailParameters(report, dtcNumber));
  return { statusByte: readUnsigned(data, 0), recordBytes: data.subarray(1) };
}

/**
 * Returns the data of each DID in the first snapshot record. Decoding stops at the first DID that
 * is not in `dataLengthsByDid`, because the start of the next one is then unknown.
 */
export function decodeSnapshotRecord(
  recordBytes: Uint8Array,
  dataLengthsByDid: ReadonlyMap<number, number>,
): Map<number, Uint8Array> {
  const dataByDid = new Map<number, Uint8Array>();
  const didCount = recordBytes[1] ?? 0;
  let remainingBytes = recordBytes.subarray(2);
  for (let index = 0; index < didCount; index += 1) {
    const did = readUnsigned(remainingBytes, 0, DID_LENGTH);
    const dataLength = dataLengthsByDid.get(did);
    if (dataLength === undefined || remainingBytes.length < DID_LENGTH + dataLength) break;
    dataByDid.set(did, remainingBytes.slice(DID_LENGTH, DID_LENGTH + dataLength));
    remainingBytes = remainingBytes.subarray(DID_LENGTH + dataLength);
  }
  return dataByDid;
}
