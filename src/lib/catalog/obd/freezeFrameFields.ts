import { getByteCount } from '../../protocol/signal';
import { QUANTITIES, type QuantityId } from '../liveData/quantities';
import { FULL_SCALE_OVERRIDES, STANDARD_PARAMETERS } from './parameters';

// Sources: uholeschak/ediabaslib (17xx), OBDb/Ford-F-150 (DD01, F4xx).

const FIELD_IDS = [
  'engineSpeed',
  'vehicleSpeed',
  'coolantTemperature',
  'engineLoad',
  'throttlePosition',
  'manifoldPressure',
  'intakeTemperature',
  'airFlow',
  'shortTermFuelTrimBank1',
  'longTermFuelTrimBank1',
  'batteryVoltage',
] as const satisfies readonly QuantityId[];

export type FreezeFrameFieldId = (typeof FIELD_IDS)[number];

/** The values shown in a freeze frame, in display order, each with its lowest standard PID. */
export const FREEZE_FRAME_FIELDS = FIELD_IDS.flatMap((id) => {
  const definition = STANDARD_PARAMETERS.find(({ quantity }) => quantity === id);
  if (!definition) return [];
  return {
    id,
    pid: definition.identifier,
    byteCount: getByteCount(definition.format),
    unit: QUANTITIES[id].unit,
    // No plausibility range applies: a reading of -40 °C is often the evidence for the fault.
    signal: { layouts: [definition], min: -Infinity, max: Infinity },
    /** A module that supports this PID can use its own scale for the value. */
    fullScalePid: FULL_SCALE_OVERRIDES.find(({ parameterIds }) =>
      parameterIds.includes(definition.id),
    )?.pid,
  };
});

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
