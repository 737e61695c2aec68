import type { Unit } from '../../units/measurement';

// Sources: SAE J1979 as implemented by brendan-w/python-OBD; uholeschak/ediabaslib (17xx);
// OBDb/Ford-F-150 (DD01, F4xx).

interface FreezeFrameField {
  id: string;
  pid: number;
  byteCount: number;
  scale: number;
  offset: number;
  unit: Unit;
}

/** The values shown in a freeze frame, in display order. */
export const FREEZE_FRAME_FIELDS = [
  { id: 'engineSpeed', pid: 0x0c, byteCount: 2, scale: 0.25, offset: 0, unit: 'rpm' },
  { id: 'vehicleSpeed', pid: 0x0d, byteCount: 1, scale: 1, offset: 0, unit: 'km/h' },
  { id: 'coolantTemperature', pid: 0x05, byteCount: 1, scale: 1, offset: -40, unit: '°C' },
  { id: 'engineLoad', pid: 0x04, byteCount: 1, scale: 100 / 255, offset: 0, unit: '%' },
  { id: 'throttlePosition', pid: 0x11, byteCount: 1, scale: 100 / 255, offset: 0, unit: '%' },
  { id: 'manifoldPressure', pid: 0x0b, byteCount: 1, scale: 1, offset: 0, unit: 'kPa' },
  { id: 'intakeTemperature', pid: 0x0f, byteCount: 1, scale: 1, offset: -40, unit: '°C' },
  { id: 'airFlow', pid: 0x10, byteCount: 2, scale: 0.01, offset: 0, unit: 'g/s' },
  { id: 'shortTermFuelTrim', pid: 0x06, byteCount: 1, scale: 100 / 128, offset: -100, unit: '%' },
  { id: 'longTermFuelTrim', pid: 0x07, byteCount: 1, scale: 100 / 128, offset: -100, unit: '%' },
  { id: 'moduleVoltage', pid: 0x42, byteCount: 2, scale: 0.001, offset: 0, unit: 'V' },
] as const satisfies readonly FreezeFrameField[];

export type FreezeFrameFieldId = (typeof FREEZE_FRAME_FIELDS)[number]['id'];

/** In a UDS snapshot, DID F4xx holds OBD-II PID xx. */
export const PID_MIRROR_BASE_DID = 0xf400;

/** Three bytes of kilometres, on BMW and on Ford. */
export const SNAPSHOT_MILEAGE_DIDS = [0x1700, 0xdd01];
export const SNAPSHOT_MILEAGE_LENGTH = 3;

export const SNAPSHOT_DATA_LENGTHS: ReadonlyMap<number, number> = new Map([
  ...FREEZE_FRAME_FIELDS.map(
    ({ pid, byteCount }) => [PID_MIRROR_BASE_DID + pid, byteCount] as const,
  ),
  ...SNAPSHOT_MILEAGE_DIDS.map((did) => [did, SNAPSHOT_MILEAGE_LENGTH] as const),
  // Skipped, never shown: BMW system time, and Ford time, voltage and power mode (no capture).
  [0x1701, 4],
  [0xdd00, 4],
  [0xdd02, 1],
  [0xdd06, 1],
]);
