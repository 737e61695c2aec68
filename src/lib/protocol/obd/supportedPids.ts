import { readUnsigned } from '../bytes';

/** PIDs 00, 20, 40 and so on each hold a bitmap of the next 32 PIDs. */
export const PIDS_PER_BITMAP = 0x20;

const BITMAP_LENGTH = 4;

/** Lists the PIDs in `bitmap`, the data of `bitmapPid`. The most significant bit is the lowest PID. */
export function decodeSupportedPids(bitmap: Uint8Array, bitmapPid: number): number[] {
  const bits = readUnsigned(bitmap, 0, BITMAP_LENGTH);
  return Array.from({ length: PIDS_PER_BITMAP }, (_, index) => bitmapPid + index + 1).filter(
    (_, index) => (bits >>> (PIDS_PER_BITMAP - 1 - index)) & 1,
  );
}
