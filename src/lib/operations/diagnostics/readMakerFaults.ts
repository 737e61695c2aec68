import type { FaultProtocol, FaultService } from '../../catalog/diagnosticProfile';
import type { Fault } from '../../db/faults';
import type { ReadFailure } from '../../db/scans';
import { decodeDtcCode } from '../../protocol/dtcCode';
import type { DtcRecord } from '../../protocol/dtcRecords';
import { decodeDtcStatus } from '../../protocol/dtcStatus';
import { LinkError, NegativeResponseError, type LinkErrorCode } from '../../protocol/errors';
import { decodeReadDtcs, encodeReadDtcs } from '../../protocol/kwp/readDtcs';
import {
  decodeReadDtcsByStatus,
  encodeReadDtcsByStatus,
} from '../../protocol/kwp/readDtcsByStatus';
import {
  decodeReadStatusOfDtcs,
  encodeReadStatusOfDtcs,
} from '../../protocol/kwp/readStatusOfDtcs';
import {
  decodeReadDtcsByStatusMask,
  encodeReadDtcsByStatusMask,
} from '../../protocol/uds/readDtcInformation';
import { RESPONSE_CODES } from '../../protocol/uds/responseCodes';
import { createFault } from './createFault';
import { runInSession, sendReadRequest, type ModuleChannel } from './moduleSession';

interface FaultCodec {
  encode: (parameters: readonly number[]) => Uint8Array;
  decode: (response: Uint8Array) => DtcRecord[];
}

const CODECS: Record<FaultService, FaultCodec> = {
  readDtcInformation: { encode: encodeReadDtcsByStatusMask, decode: decodeReadDtcsByStatusMask },
  readDtcs: { encode: encodeReadDtcs, decode: decodeReadDtcs },
  readStatusOfDtcs: { encode: encodeReadStatusOfDtcs, decode: decodeReadStatusOfDtcs },
  readDtcsByStatus: { encode: encodeReadDtcsByStatus, decode: decodeReadDtcsByStatus },
};

const READ_FAILURES: Partial<Record<LinkErrorCode, ReadFailure>> = {
  noResponse: 'noResponse',
  negativeResponse: 'rejected',
  malformedResponse: 'malformed',
  adapterUnsupported: 'adapterUnsupported',
};

export type MakerFaultReport =
  | { readFailure: null; faultService: FaultService; faults: Fault[] }
  | { readFailure: ReadFailure; faultService: null; faults: [] };

export function createFailedReport(readFailure: ReadFailure): MakerFaultReport {
  return { readFailure, faultService: null, faults: [] };
}

/** Rethrows an `error` that concerns the link rather than one module. */
function getReadFailure(error: unknown): ReadFailure {
  const readFailure = error instanceof LinkError ? READ_FAILURES[error.code] : undefined;
  if (!readFailure) throw error;
  return readFailure;
}

/** Drops the entries that are no faults, and repeats of one DTC. */
export function decodeFaultRecords(
  records: readonly DtcRecord[],
  protocol: FaultProtocol,
): Fault[] {
  const uniqueRecords = new Map(records.map((record) => [record.dtcNumber, record]));
  return [...uniqueRecords.values()].flatMap((record) => {
    const status = decodeDtcStatus(record.statusByte, protocol.statusFormat);
    if (!status || record.dtcNumber === 0) return [];
    const code = decodeDtcCode(record.dtcNumber, protocol.dtcFormat);
    return [createFault({ ...code, ...status, makerRecord: { ...record, code: code.code } })];
  });
}

/** Whether `error` means that the module has no such list, rather than that a list was missed. */
function isListAbsent(error: unknown): boolean {
  if (!(error instanceof NegativeResponseError)) return getReadFailure(error) === 'noResponse';
  const { busyRepeatRequest, conditionsNotCorrect } = RESPONSE_CODES;
  return error.responseCode !== busyRepeatRequest && error.responseCode !== conditionsNotCorrect;
}

/** Rejects with the first error when the module accepts none of the requests of `protocol`. */
async function readRecords(channel: ModuleChannel, protocol: FaultProtocol): Promise<DtcRecord[]> {
  const { encode, decode } = CODECS[protocol.service];
  const recordLists: DtcRecord[][] = [];
  const errors: unknown[] = [];
  for (const parameters of protocol.readParameters) {
    try {
      recordLists.push(decode(await sendReadRequest(channel, encode(parameters))));
    } catch (error) {
      if (!isListAbsent(error)) throw error;
      errors.push(error);
    }
  }
  if (recordLists.length === 0) throw errors[0];
  return recordLists.flat();
}

/**
 * Reads the fault memory in the first of `protocols` that the module accepts. Silence ends the
 * probing unless `isExpected`, because most addresses of a family have no module in one car.
 */
export async function readMakerFaults(
  channel: ModuleChannel,
  protocols: readonly FaultProtocol[],
  isExpected: boolean,
): Promise<MakerFaultReport> {
  let hasRejected = false;
  for (const protocol of protocols) {
    try {
      const records = await (protocol.requiresSession
        ? runInSession(channel, () => readRecords(channel, protocol))
        : readRecords(channel, protocol));
      return {
        readFailure: null,
        faultService: protocol.service,
        faults: decodeFaultRecords(records, protocol),
      };
    } catch (error) {
      const readFailure = getReadFailure(error);
      if (readFailure === 'rejected') hasRejected = true;
      else if (readFailure !== 'noResponse') return createFailedReport(readFailure);
      if (!hasRejected && !isExpected) break;
    }
  }
  return createFailedReport(hasRejected ? 'rejected' : 'noResponse');
}
