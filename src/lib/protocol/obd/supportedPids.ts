import { isBitSet, readUnsigned } from '../bytes';

/** PIDs 00, 20, 40 and so on each hold a bitmap of the next 32 PIDs. */
export const PIDS_PER_BITMAP = 0x20;

export const FIRST_BITMAP_PID = 0x00;
export const LAST_BITMAP_PID = 0xe0;
const BITMAP_LENGTH = 4;

export function isBitmapPid(pid: number): boolean {
  return pid % PIDS_PER_BITMAP === 0;
}

/** Lists the PIDs in `bitmap`, the data of `bitmapPid`. The most significant bit is the lowest PID. */
export function decodeSupportedPids(bitmap: Uint8Array, bitmapPid: number): number[] {
  const bits = readUnsigned(bitmap, 0, BITMAP_LENGTH);
  const lastPid = bitmapPid + PIDS_PER_BITMAP;
  const pids = Array.from({ length: PIDS_PER_BITMAP }, (_, index) => bitmapPid + index + 1);
  return pids.filter((pid) => isBitSet(bits, lastPid - pid));
}
