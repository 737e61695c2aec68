import { readUnsigned } from '../bytes';
import { extractResponseData } from '../positiveResponse';
import { splitRecords } from '../splitRecords';
import { decodeSupportedPids } from './supportedPids';

const SERVICE_ID = 0x06;
const RECORD_LENGTH = 9;
const FIRST_SIGNED_SCALING_ID = 0x80;

/** One on-board test. `value` and its limits are unscaled and share one unit. */
export interface MonitorResult {
  monitorId: number;
  testId: number;
  value: number;
  minimum: number;
  maximum: number;
  verdict: 'passed' | 'failed' | 'notRun';
}

export function encodeMonitorResultsRequest(monitorId: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, monitorId);
}

/** Monitor identifiers 00, 20, 40 and so on hold bitmaps with the layout of mode 01. */
export function decodeSupportedMonitors(response: Uint8Array, bitmapId: number): number[] {
  return decodeSupportedPids(extractResponseData(response, SERVICE_ID, [bitmapId]), bitmapId);
}

function selectVerdict(value: number, minimum: number, maximum: number): MonitorResult['verdict'] {
  // SAE J1979: a test that has not run since the last clear reports three zeros.
  if (value === 0 && minimum === 0 && maximum === 0) return 'notRun';
  return value >= minimum && value <= maximum ? 'passed' : 'failed';
}

function decodeRecord(record: Uint8Array): MonitorResult {
  const isSigned = readUnsigned(record, 2) >= FIRST_SIGNED_SCALING_ID;
  const readWord = (offset: number): number => {
    const word = readUnsigned(record, offset, 2);
    return isSigned && word >= 0x8000 ? word - 0x10000 : word;
  };
  const [value, minimum, maximum] = [readWord(3), readWord(5), readWord(7)];
  return {
    monitorId: readUnsigned(record, 0),
    testId: readUnsigned(record, 1),
    value,
    minimum,
    maximum,
    verdict: selectVerdict(value, minimum, maximum),
  };
}

/** Decodes the CAN layout. K-line and J1850 use manufacturer-defined test identifiers instead. */
export function decodeMonitorResults(response: Uint8Array): MonitorResult[] {
  return splitRecords(extractResponseData(response, SERVICE_ID), RECORD_LENGTH).map(decodeRecord);
}
