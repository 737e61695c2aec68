import { decodeInteger, encodeInteger, formatBytes, splitBytes } from '../bytes';
import type { Bytes } from '../bytes';
import type { MakerFault, ServiceHandler, ServiceTable } from './ecuDefinition';
import { ResponseCode } from './responseCodes';
import { DEFAULT_SESSION } from './simulatedEcu';
import type { SimulatedEcu } from './simulatedEcu';
import { handleSecurityAccess, writeDataByIdentifier } from './writeServices';

export const EXTENDED_SESSION = 0x03;

const SUPPRESS_RESPONSE_BIT = 0x80;
/** P2 is 50 ms and P2* is 5 s. */
const SESSION_TIMING = '0032 01F4';
const ALL_GROUPS = 'FFFFFF';
const EMISSION_GROUP = 'FFFF33';

const DtcReport = { count: 0x01, byStatusMask: 0x02, snapshot: 0x04, extendedData: 0x06 };

export function listMakerFaults(ecu: SimulatedEcu): MakerFault[] {
  return ecu.faults.flatMap(({ maker }) => maker ?? []);
}

export function encodeMakerFault({ code, status }: MakerFault): string {
  return code + encodeInteger(status, 1);
}

/** Emission ECUs refuse a clear while the engine runs, and every ECU while the car moves. */
export function isClearAllowed(ecu: SimulatedEcu): boolean {
  const { isEngineRunning, speedKmh } = ecu.car.state;
  return speedKmh === 0 && !(isEngineRunning && ecu.definition.pids);
}

const controlSession: ServiceHandler = ([subFunction, ...excess], ecu) => {
  if (subFunction === undefined || excess.length > 0) return ResponseCode.incorrectLength;
  const sessionId = subFunction & ~SUPPRESS_RESPONSE_BIT;
  const { sessions = [DEFAULT_SESSION, EXTENDED_SESSION] } = ecu.definition;
  if (!sessions.includes(sessionId)) return ResponseCode.subFunctionNotSupported;
  ecu.startSession(sessionId);
  return sessionId === subFunction ? encodeInteger(sessionId, 1) + SESSION_TIMING : null;
};

const clearDiagnosticInformation: ServiceHandler = (parameters, ecu) => {
  const group = formatBytes(parameters);
  if (parameters.length !== 3) return ResponseCode.incorrectLength;
  if (group !== ALL_GROUPS && group !== EMISSION_GROUP) return ResponseCode.requestOutOfRange;
  if (!isClearAllowed(ecu)) return ResponseCode.conditionsNotCorrect;
  ecu.clearFaults(({ obd }) => group === ALL_GROUPS || obd !== undefined);
  return '';
};

function reportFaultList([report = 0, statusMask = 0]: Bytes, ecu: SimulatedEcu): string {
  const { statusAvailabilityMask = 0xff } = ecu.definition;
  const faults = listMakerFaults(ecu).filter(({ status }) => status & statusMask);
  const header = formatBytes([report, statusAvailabilityMask]);
  if (report === DtcReport.count) return `${header} 01 ${encodeInteger(faults.length, 2)}`;
  return header + faults.map(encodeMakerFault).join('');
}

function reportFaultDetails([report = 0, ...rest]: Bytes, ecu: SimulatedEcu): string | number {
  const fault = listMakerFaults(ecu).find(({ code }) => code === formatBytes(rest.slice(0, 3)));
  if (!fault) return ResponseCode.requestOutOfRange;
  const records = report === DtcReport.snapshot ? fault.snapshot : fault.extendedData;
  return encodeInteger(report, 1) + encodeMakerFault(fault) + (records ?? '');
}

const readDtcInformation: ServiceHandler = (parameters, ecu) => {
  switch (parameters[0]) {
    case DtcReport.count:
    case DtcReport.byStatusMask:
      if (parameters.length !== 2) return ResponseCode.incorrectLength;
      return reportFaultList(parameters, ecu);
    case DtcReport.snapshot:
    case DtcReport.extendedData:
      if (parameters.length !== 5) return ResponseCode.incorrectLength;
      return reportFaultDetails(parameters, ecu);
    default:
      return ResponseCode.subFunctionNotSupported;
  }
};

/** Unsupported identifiers are left out; only a request without a supported one is refused. */
const readDataByIdentifier: ServiceHandler = (parameters, ecu) => {
  const identifiers = splitBytes(parameters, 2);
  const isWellFormed = parameters.length > 0 && parameters.length % 2 === 0;
  if (!isWellFormed || identifiers.length > ecu.maxIdentifierCount) {
    return ResponseCode.incorrectLength;
  }
  const records = identifiers.map((identifier) => {
    const hex = ecu.dataIdentifiers.getHex(decodeInteger(identifier));
    return hex === null ? '' : formatBytes(identifier) + hex;
  });
  return records.join('') || ResponseCode.requestOutOfRange;
};

const controlRoutine: ServiceHandler = (parameters, ecu) => {
  if (parameters.length < 3) return ResponseCode.incorrectLength;
  if (ecu.session.id === DEFAULT_SESSION) return ResponseCode.notSupportedInSession;
  const handler = ecu.routines.get(decodeInteger(parameters.slice(1, 3)));
  if (!handler) return ResponseCode.requestOutOfRange;
  const result = handler(parameters[0] ?? 0, parameters.slice(3));
  return typeof result === 'number' ? result : formatBytes(parameters.slice(0, 3)) + result;
};

const answerTesterPresent: ServiceHandler = (parameters) => {
  if (parameters.length !== 1) return ResponseCode.incorrectLength;
  if (parameters[0] === SUPPRESS_RESPONSE_BIT) return null;
  return parameters[0] === 0 ? '00' : ResponseCode.subFunctionNotSupported;
};

export const UDS_SERVICES = {
  0x10: controlSession,
  0x14: clearDiagnosticInformation,
  0x19: readDtcInformation,
  0x22: readDataByIdentifier,
  0x27: handleSecurityAccess,
  0x2e: writeDataByIdentifier,
  0x31: controlRoutine,
  0x3e: answerTesterPresent,
} satisfies ServiceTable;
