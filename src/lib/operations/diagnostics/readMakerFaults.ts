import type { FaultProtocol, FaultService } from '../../catalog/diagnostics/diagnosticProfile';
import type { Fault } from '../../db/faults';
import type { ReadFailure } from '../../db/scans';
import { decodeDtcCode } from '../../protocol/dtcCode';
import type { DtcRecord } from '../../protocol/dtcRecords';
import { decodeDtcStatus } from '../../protocol/dtcStatus';
import {
  LinkError,
  NegativeResponseError,
  NoResponseError,
  type LinkErrorCode,
} from '../../protocol/errors';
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
import { runInSession, sendReadRequest, type ModuleChannel } from './moduleChannel';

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

const TEMPORARY_REFUSAL_CODES: readonly number[] = [
  RESPONSE_CODES.busyRepeatRequest,
  RESPONSE_CODES.conditionsNotCorrect,
];
const INVALID_PARAMETER_CODES: readonly number[] = [
  RESPONSE_CODES.subFunctionNotSupported,
  RESPONSE_CODES.requestOutOfRange,
];

/** The records of one request, or the error that shows that the module has no such list. */
type ListResult = DtcRecord[] | NegativeResponseError | NoResponseError;

export type MakerFaultReport =
  | {
      readFailure: null;
      faultService: FaultService;
      faults: Fault[];
      /** The module stayed silent in another protocol instead of refusing it. */
      hasIgnoredProtocol: boolean;
    }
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
    const dtcCode = decodeDtcCode(record.dtcNumber, protocol.dtcFormat);
    const makerRecord = { ...record, code: dtcCode.code };
    return [createFault({ ...dtcCode, ...status, makerRecord })];
  });
}

/** Rejects when a list may exist but was missed. */
async function readList(
  channel: ModuleChannel,
  { service }: FaultProtocol,
  parameters: readonly number[],
): Promise<ListResult> {
  const { encode, decode } = CODECS[service];
  try {
    return decode(await sendReadRequest(channel, encode(parameters)));
  } catch (error) {
    const isPermanentRefusal =
      error instanceof NegativeResponseError &&
      !TEMPORARY_REFUSAL_CODES.includes(error.responseCode);
    if (isPermanentRefusal || error instanceof NoResponseError) return error;
    throw error;
  }
}

/** A module that answers some requests gets the others again, since `NO DATA` can be isolated. */
async function readAllLists(
  channel: ModuleChannel,
  protocol: FaultProtocol,
): Promise<ListResult[]> {
  const results = new Map<readonly number[], ListResult>();
  for (const parameters of protocol.readParameters) {
    results.set(parameters, await readList(channel, protocol, parameters));
  }
  const unansweredParameters = protocol.readParameters.filter(
    (parameters) => results.get(parameters) instanceof NoResponseError,
  );
  if (unansweredParameters.length < results.size) {
    for (const parameters of unansweredParameters) {
      results.set(parameters, await readList(channel, protocol, parameters));
    }
  }
  return [...results.values()];
}

function isParameterRefused(result: ListResult): boolean {
  return (
    result instanceof NegativeResponseError && INVALID_PARAMETER_CODES.includes(result.responseCode)
  );
}

/** Rejects, with a refusal if there was one, when the module accepts no request of `protocol`. */
async function readRecords(channel: ModuleChannel, protocol: FaultProtocol): Promise<DtcRecord[]> {
  const results = await readAllLists(channel, protocol);
  for (const parameters of protocol.fallbackParameters ?? []) {
    if (results.every(isParameterRefused)) {
      results.push(await readList(channel, protocol, parameters));
    }
  }
  const recordLists = results.filter((result) => Array.isArray(result));
  if (recordLists.length > 0) return recordLists.flat();
  for (const result of results) {
    if (result instanceof NegativeResponseError) throw result;
  }
  throw new NoResponseError(`No response to service ${protocol.service}`);
}

/**
 * Reads the fault memory in the first of `protocols` that the module accepts. Silence ends the
 * probing unless `isExhaustive`, because most addresses of a family have no module in one car.
 */
export async function readMakerFaults(
  channel: ModuleChannel,
  protocols: readonly FaultProtocol[],
  { isExhaustive }: { isExhaustive: boolean },
): Promise<MakerFaultReport> {
  let hasRejected = false;
  let hasIgnoredProtocol = false;
  for (const protocol of protocols) {
    if (protocol.requestId && protocol.requestId !== channel.address.requestId) continue;
    try {
      const records = await (protocol.requiresSession
        ? runInSession(channel, () => readRecords(channel, protocol))
        : readRecords(channel, protocol));
      return {
        readFailure: null,
        faultService: protocol.service,
        faults: decodeFaultRecords(records, protocol),
        hasIgnoredProtocol,
      };
    } catch (error) {
      const readFailure = getReadFailure(error);
      if (readFailure === 'rejected') hasRejected = true;
      else if (readFailure === 'noResponse') hasIgnoredProtocol = true;
      else return createFailedReport(readFailure);
      if (!hasRejected && !isExhaustive) break;
    }
  }
  return createFailedReport(hasRejected ? 'rejected' : 'noResponse');
}
