import { encodeInteger, formatBytes, splitBytes } from '../bytes';
import type { Bytes } from '../bytes';
import type { ObdFault, ServiceHandler, ServiceTable } from './ecuDefinition';
import { RecordStore } from './recordStore';
import { ResponseCode } from './responseCodes';
import type { SimulatedEcu } from './simulatedEcu';

const BITMAP_SIZE = 0x20;
const FREEZE_FRAME_CODE_PID = 0x02;

/** Returns the two DTC bytes of a code such as `P0401` as hex. */
function encodeObdCode(code: string): string {
  return encodeInteger(('PCBU'.indexOf(code.charAt(0)) << 14) | parseInt(code.slice(1), 16), 2);
}

export function listObdFaults(ecu: SimulatedEcu, status: 'confirmed' | 'pending'): ObdFault[] {
  return ecu.faults
    .flatMap(({ obd }) => obd ?? [])
    .filter(({ isPending = false }) => isPending === (status === 'pending'));
}

/** Reads a record or, for 00, 20, 40 and so on, the bitmap of the next 32 identifiers. */
function readRecord(store: RecordStore, identifier: number): string | null {
  if (identifier % BITMAP_SIZE !== 0) return store.getHex(identifier);
  const offsets = store
    .listIdentifiers()
    .filter((supportedIdentifier) => supportedIdentifier > identifier)
    .map((supportedIdentifier) => Math.min(supportedIdentifier - identifier, BITMAP_SIZE));
  if (offsets.length === 0) return null;
  const bitmap = offsets.reduce((bits, offset) => bits | (1 << (BITMAP_SIZE - offset)), 0);
  return encodeInteger(bitmap, 4);
}

/** Each key starts with an identifier. An ECU that supports none of them does not respond. */
function readRecords(store: RecordStore, keys: Bytes[]): string | null {
  const records = keys.map((key) => {
    const hex = readRecord(store, key[0] ?? 0);
    return hex === null ? '' : formatBytes(key) + hex;
  });
  return records.join('') || null;
}

const readCurrentData: ServiceHandler = (pids, ecu) =>
  readRecords(ecu.pids, splitBytes(pids.slice(0, ecu.maxPidCount), 1));

const readFreezeFrame: ServiceHandler = (parameters, ecu) => {
  const fault = ecu.faults.find(({ obd }) => obd?.freezeFrame)?.obd;
  const frame = new RecordStore(ecu, {
    ...fault?.freezeFrame,
    [FREEZE_FRAME_CODE_PID]: fault ? encodeObdCode(fault.code) : '0000',
  });
  const keys = splitBytes(parameters, 2).filter(([, frameNumber]) => frameNumber === 0);
  return readRecords(frame, keys);
};

function createCodeReader(listCodes: (ecu: SimulatedEcu) => string[]): ServiceHandler {
  return (parameters, ecu) => {
    if (parameters.length > 0) return null;
    const codes = listCodes(ecu);
    return encodeInteger(codes.length, 1) + codes.map(encodeObdCode).join('');
  };
}

const clearEmissionFaults: ServiceHandler = (parameters, ecu) => {
  if (parameters.length > 0) return null;
  if (ecu.car.state.isEngineRunning) return ResponseCode.conditionsNotCorrect;
  ecu.clearFaults(({ obd }) => obd !== undefined);
  return '';
};

/** Unlike a bitmap, each test record already starts with its monitor identifier. */
const readMonitorResults: ServiceHandler = (monitorIds, ecu) => {
  if (monitorIds.every((monitorId) => monitorId % BITMAP_SIZE === 0)) {
    return readRecords(ecu.monitorResults, splitBytes(monitorIds, 1));
  }
  return monitorIds.length === 1 ? ecu.monitorResults.getHex(monitorIds[0] ?? 0) : null;
};

/** The modes of SAE J1979 that cars had before CAN. */
export const PRE_CAN_OBD_SERVICES: ServiceTable = {
  0x01: readCurrentData,
  0x02: readFreezeFrame,
  0x03: createCodeReader((ecu) => listObdFaults(ecu, 'confirmed').map(({ code }) => code)),
  0x04: clearEmissionFaults,
  0x07: createCodeReader((ecu) => listObdFaults(ecu, 'pending').map(({ code }) => code)),
  0x09: (infoTypes, ecu) => readRecords(ecu.vehicleInformation, splitBytes(infoTypes, 1)),
};

export const OBD_SERVICES: ServiceTable = {
  ...PRE_CAN_OBD_SERVICES,
  0x06: readMonitorResults,
  0x0a: createCodeReader((ecu) => ecu.permanentCodes),
};
