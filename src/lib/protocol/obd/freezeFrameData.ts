import { readUnsigned } from '../bytes';
import { formatSaeCode } from '../dtcCode';
import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x02;

/** Holds the code that caused the frame to be stored. */
export const FREEZE_FRAME_CODE_PID = 0x02;

export function encodeFreezeFrameRequest(pid: number, frameNumber: number): Uint8Array {
  return Uint8Array.of(SERVICE_ID, pid, frameNumber);
}

export function decodeFreezeFrameData(
  response: Uint8Array,
  pid: number,
  frameNumber: number,
): Uint8Array {
  return extractResponseData(response, SERVICE_ID, [pid, frameNumber]);
}

/** Decodes the data of `FREEZE_FRAME_CODE_PID`. Returns null for an empty frame. */
export function decodeFreezeFrameCode(data: Uint8Array): string | null {
  const dtcNumber = readUnsigned(data, 0, 2);
  return dtcNumber === 0 ? null : formatSaeCode(dtcNumber);
}
