import type { MonitorId } from '../../protocol/obd/readiness';

// Source: the mode 06 identifiers of SAE J1979 as implemented by brendan-w/python-OBD.

const MONITOR_RANGES: readonly { firstId: number; lastId: number; group: MonitorId }[] = [
  { firstId: 0x01, lastId: 0x10, group: 'oxygenSensor' },
  { firstId: 0x21, lastId: 0x24, group: 'catalyst' },
  { firstId: 0x31, lastId: 0x38, group: 'exhaustGasRecirculation' },
  { firstId: 0x39, lastId: 0x3d, group: 'evaporativeSystem' },
  { firstId: 0x41, lastId: 0x50, group: 'oxygenSensorHeater' },
  { firstId: 0x61, lastId: 0x64, group: 'heatedCatalyst' },
  { firstId: 0x71, lastId: 0x74, group: 'secondaryAir' },
  { firstId: 0x81, lastId: 0x84, group: 'fuelSystem' },
  { firstId: 0x85, lastId: 0x86, group: 'boostPressure' },
  { firstId: 0x90, lastId: 0x99, group: 'noxTreatment' },
  { firstId: 0xa1, lastId: 0xad, group: 'misfire' },
  { firstId: 0xb0, lastId: 0xb1, group: 'particulateFilter' },
];

/** One monitor for each of cylinders 1 to 12. */
export const CYLINDER_MISFIRE_MONITORS = { firstId: 0xa2, lastId: 0xad };
export const MISFIRE_TEST_IDS = { averageOfTenDrives: 0x0b, lastDrive: 0x0c };

/** Returns null for a manufacturer-defined `monitorId`. */
export function getMonitorGroup(monitorId: number): MonitorId | null {
  const range = MONITOR_RANGES.find(
    ({ firstId, lastId }) => monitorId >= firstId && monitorId <= lastId,
  );
  return range?.group ?? null;
}
