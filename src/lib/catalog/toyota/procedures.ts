import type { ProcedureBinding } from '../procedures/procedureBinding';
import type { RecordDefinition } from '../coding/recordDefinition';
import { TOYOTA_BRAKES, TOYOTA_INSTRUMENTS, TOYOTA_TIRE_PRESSURE } from './modules';

const KWP_RANGES = [{ platform: 'toyotaKwp' }] as const;

/** The brake and tyre pressure modules of a UDS car can still use KWP2000. */
const CAN_RANGES = [...KWP_RANGES, { platform: 'toyotaUds' }] as const;

/** Four or five IDs of four bytes. The source names no part number to guard on. */
const SENSOR_IDS: RecordDefinition = {
  id: 'toyotaKwp.tireSensorIds',
  moduleKind: 'tirePressure',
  address: TOYOTA_TIRE_PRESSURE,
  protocol: {
    kind: 'toyotaSensorIds',
    countLocalId: 0x06,
    firstSensorLocalId: 0x0f,
    sessionType: 0x5f,
    writeLocalId: 0x0e,
  },
  isRestorable: false,
  identityGuard: {},
  length: { min: 16, max: 20 },
};

export const TOYOTA_PROCEDURE_BINDINGS: readonly ProcedureBinding[] = [
  {
    kind: 'sensorRead',
    procedure: 'tireSensorReading',
    ranges: CAN_RANGES,
    address: TOYOTA_TIRE_PRESSURE,
    sensorRecord: SENSOR_IDS,
    evidence: { grade: 'documented', sources: ['OBDb/Toyota', 'roosht3/tpms-relearn'] },
  },
  {
    kind: 'sensorIdWrite',
    procedure: 'tireSensorRegistration',
    ranges: [{ platform: 'toyotaKwp', model: 'C-HR' }],
    address: TOYOTA_TIRE_PRESSURE,
    sensorRecord: SENSOR_IDS,
    evidence: { grade: 'documented', sources: ['roosht3/tpms-relearn'] },
  },
  {
    kind: 'brakeInspection',
    procedure: 'brakeInspection',
    ranges: CAN_RANGES,
    address: TOYOTA_BRAKES,
    statusBits: {
      // The ABS lamp and the slip lamp.
      faultLamps: { localId: 0x3d, mask: 0xa0 },
      brakeLamp: { localId: 0x3d, mask: 0x40 },
      // Four wheel speed sensors, and the yaw rate, deceleration and steering angle sensors.
      openCircuits: { localId: 0xbe, mask: 0xf7 },
      pedal: { localId: 0x1f, mask: 0x80 },
      parkingBrake: { localId: 0x1f, mask: 0x40 },
    },
    zeroPointsLocalId: 0x46,
    evidence: { grade: 'recorded', sources: ['OBDb/Toyota', 'Ircama/ELM327-emulator'] },
  },
  {
    kind: 'manualReset',
    procedure: 'maintenanceReset',
    ranges: KWP_RANGES,
    address: TOYOTA_INSTRUMENTS,
    method: 'toyotaTripButton',
    resetScope: 'all',
    evidence: {
      grade: 'reported',
      sources: [
        'http://answers.edmunds.com/question-How-reset-oil-maintenance-required-light-Toyota-Highlander-2008-5231.aspx',
        'OBDb/Toyota',
      ],
    },
  },
];
