// ABS records: OBDb/Toyota. Tyre sensor registration: roosht3/tpms-relearn.
import { formatBytes, splitBytes } from '../../bytes';
import type { RecordTable, ServiceHandler, ServiceTable } from '../../ecu/ecuDefinition';
import { ResponseCode } from '../../ecu/responseCodes';

/** No lamp, no open circuit, centred sensors and the parking brake applied. */
export const ABS_INSPECTION_RECORDS: RecordTable = {
  0x1f: '40',
  0x3d: '00',
  0x46: '00 00 80',
  0x47: '00 00 80 80 00',
  0x5a: '00',
  0x5f: '00',
  0xa6: '00',
  0xbe: '00',
};

/** 2,700 miles since the maintenance reset. */
export const SERVICE_COUNTERS: RecordTable = { 0x41: '1B' };

/** The sensor count, then five synthetic sensor IDs of which the last is empty. */
export const TYRE_SENSOR_RECORDS: RecordTable = {
  0x06: '80 80',
  0x0f: '0A1B2C31',
  0x10: '0A1B2C42',
  0x11: '0A1B2C53',
  0x12: '0A1B2C64',
  0x13: '0FFFFFFF',
};

const REGISTRATION_SESSION = 0x5f;
const REGISTRATION_IDENTIFIER = 0x0e;
const FIRST_SENSOR_IDENTIFIER = 0x0f;
const SENSOR_RECORD_LENGTH = 6;
const REGISTRATION_PATTERN = /^0E000[45](00000[0-9A-F]{7}){5}$/;

/** The ECU answers `50 01` instead of echoing the session. */
const startRegistrationSession: ServiceHandler = ([sessionId], ecu) => {
  if (sessionId !== REGISTRATION_SESSION) return ResponseCode.subFunctionNotSupported;
  ecu.startSession(sessionId);
  return '01';
};

const registerSensors: ServiceHandler = (parameters, ecu) => {
  if (!REGISTRATION_PATTERN.test(formatBytes(parameters))) {
    return ResponseCode.subFunctionNotSupported;
  }
  if (ecu.session.id !== REGISTRATION_SESSION) return ResponseCode.conditionsNotCorrect;
  splitBytes(parameters.slice(3), SENSOR_RECORD_LENGTH).forEach((record, index) =>
    ecu.localIdentifiers.applyWrite(FIRST_SENSOR_IDENTIFIER + index, record.slice(2)),
  );
  return formatBytes([REGISTRATION_IDENTIFIER]);
};

export const TYRE_REGISTRATION_SERVICES: ServiceTable = {
  0x10: startRegistrationSession,
  0x3b: registerSensors,
};
