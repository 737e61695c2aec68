import { readUnsigned } from '../bytes';

/** The mode 01 PID "monitor status since DTCs cleared". */
export const READINESS_PID = 0x01;

// In each list the index is the bit number, and null is an unused bit.
const CONTINUOUS_MONITORS = ['misfire', 'fuelSystem', 'components'] as const;
const SPARK_MONITORS = [
  'catalyst',
  'heatedCatalyst',
  'evaporativeSystem',
  'secondaryAir',
  null,
  'oxygenSensor',
  'oxygenSensorHeater',
  'exhaustGasRecirculation',
] as const;
const COMPRESSION_MONITORS = [
  'catalyst',
  'noxTreatment',
  null,
  'boostPressure',
  null,
  'exhaustGasSensor',
  'particulateFilter',
  'exhaustGasRecirculation',
] as const;

const MIL_BIT = 0x80;
/** In the second data byte. */
export const COMPRESSION_IGNITION_BIT = 0x08;

export type MonitorId = NonNullable<
  (typeof CONTINUOUS_MONITORS | typeof SPARK_MONITORS | typeof COMPRESSION_MONITORS)[number]
>;

export interface MonitorState {
  id: MonitorId;
  isComplete: boolean;
}

export interface Readiness {
  /** Whether the module commands the malfunction indicator lamp (engine light). */
  isMilOn: boolean;
  confirmedCodeCount: number;
  /** Supported monitors only. */
  monitors: MonitorState[];
}

function decodeMonitors(
  ids: readonly (MonitorId | null)[],
  supportedBits: number,
  incompleteBits: number,
): MonitorState[] {
  return ids.flatMap((id, bitNumber) => {
    const mask = 1 << bitNumber;
    return id && supportedBits & mask ? [{ id, isComplete: !(incompleteBits & mask) }] : [];
  });
}

/** Decodes the four data bytes of `READINESS_PID`. */
export function decodeReadiness(data: Uint8Array): Readiness {
  const lampByte = readUnsigned(data, 0);
  const continuousByte = readUnsigned(data, 1);
  const engineMonitors =
    continuousByte & COMPRESSION_IGNITION_BIT ? COMPRESSION_MONITORS : SPARK_MONITORS;
  return {
    isMilOn: (lampByte & MIL_BIT) !== 0,
    confirmedCodeCount: lampByte & ~MIL_BIT,
    monitors: [
      ...decodeMonitors(CONTINUOUS_MONITORS, continuousByte, continuousByte >> 4),
      ...decodeMonitors(engineMonitors, readUnsigned(data, 2), readUnsigned(data, 3)),
    ],
  };
}
