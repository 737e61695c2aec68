import { decodeInteger, encodeInteger, formatBytes } from '../bytes';
import type { ServiceHandler, ServiceTable } from './ecuDefinition';
import type { RecordStore } from './recordStore';
import { ResponseCode } from './responseCodes';
import type { SimulatedEcu } from './simulatedEcu';
import { encodeMakerFault, isClearAllowed, listMakerFaults } from './udsServices';
import { writeRecord } from './writeServices';

export const KWP_DEFAULT_SESSION = 0x81;

/** KWP2000 refuses an unknown identifier and a wrong length alike, with NRC 12. */
export function createRecordReader(getStore: (ecu: SimulatedEcu) => RecordStore): ServiceHandler {
  return (identifier, ecu) => {
    const hex = identifier.length > 0 ? getStore(ecu).getHex(decodeInteger(identifier)) : null;
    return hex === null ? ResponseCode.subFunctionNotSupported : formatBytes(identifier) + hex;
  };
}

/** Services 17 and 18: a count, then two code bytes and a status byte for each fault. */
export function createFaultReader(expectedParametersHex: string): ServiceHandler {
  return (parameters, ecu) => {
    if (formatBytes(parameters) !== expectedParametersHex) {
      return ResponseCode.subFunctionNotSupported;
    }
    const faults = listMakerFaults(ecu);
    return encodeInteger(faults.length, 1) + faults.map(encodeMakerFault).join('');
  };
}

export function createClearHandler(expectedParametersHex: string): ServiceHandler {
  return (parameters, ecu) => {
    if (formatBytes(parameters) !== expectedParametersHex) {
      return ResponseCode.subFunctionNotSupported;
    }
    if (!isClearAllowed(ecu)) return ResponseCode.conditionsNotCorrect;
    ecu.clearFaults();
    return '';
  };
}

const startDiagnosticSession: ServiceHandler = (parameters, ecu) => {
  const sessionId = decodeInteger(parameters);
  const { sessions = [KWP_DEFAULT_SESSION] } = ecu.definition;
  if (!sessions.includes(sessionId)) return ResponseCode.subFunctionNotSupported;
  ecu.startSession(sessionId);
  return formatBytes(parameters);
};

const writeDataByLocalIdentifier: ServiceHandler = ([identifier = 0, ...data], ecu) =>
  writeRecord(ecu, ecu.localIdentifiers, identifier, data) ?? encodeInteger(identifier, 1);

/** What the makers' KWP2000 dialects share. Each adds its own DTC services. */
export const KWP_SERVICES = {
  0x10: startDiagnosticSession,
  0x1a: createRecordReader((ecu) => ecu.identificationOptions),
  0x21: createRecordReader((ecu) => ecu.localIdentifiers),
  0x3b: writeDataByLocalIdentifier,
  0x3e: (parameters) => (parameters.length === 0 ? '' : ResponseCode.subFunctionNotSupported),
} satisfies ServiceTable;
