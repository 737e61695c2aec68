import { encodeInteger } from '../../bytes';
import type { SimulatedFault } from '../../ecu/ecuDefinition';
import { FREEZE_FRAME } from '../obdData';

/** Records 01 (priority, count) and 02 (aging counter, distance, packed local time). */
function encodeExtendedData(count: number, odometerKm: number, localTime: string): string {
  const time = new Date(`${localTime}Z`);
  const packedTime =
    ((time.getUTCFullYear() - 2000) << 26) |
    ((time.getUTCMonth() + 1) << 22) |
    (time.getUTCDate() << 17) |
    (time.getUTCHours() << 12) |
    (time.getUTCMinutes() << 6) |
    time.getUTCSeconds();
  const distance = encodeInteger(odometerKm, 3);
  return `01 02 ${encodeInteger(count, 1)} 02 1F ${distance} 00 00 ${encodeInteger(packedTime, 4)}`;
}

/** The maker's numbers are synthetic: no public table maps them for this engine. */
export const GOLF_ENGINE_FAULTS: SimulatedFault[] = [
  {
    obd: { code: 'P0401', isLampOn: true, freezeFrame: FREEZE_FRAME },
    maker: {
      code: '001C4B',
      status: 0xaf,
      extendedData: encodeExtendedData(7, 84_032, '2027-01-03T17:52:22'),
    },
  },
  {
    obd: { code: 'P0671', isPending: true },
    maker: {
      code: '001D62',
      status: 0x24,
      extendedData: encodeExtendedData(1, 84_201, '2027-01-06T07:41:05'),
    },
  },
];

/** Recorded on a Golf 7 (uholeschak/ediabaslib). Status 10, "test not completed", is no fault. */
export const GOLF_BRAKE_FAULTS: SimulatedFault[] = [
  { maker: { code: '004011', status: 0x08, extendedData: '010201 021F 009313 0000 4956B0A3' } },
  { maker: { code: '004012', status: 0x10 }, returnsAfterClear: true },
];
