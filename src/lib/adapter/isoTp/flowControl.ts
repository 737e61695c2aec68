import { decodePci, encodePci, FRAME_TYPES } from './frameLayout';

export const FLOW_STATUSES = { continueToSend: 0, wait: 1 } as const;
export const UNLIMITED_BLOCK_SIZE = 0;

const MAX_SEPARATION_TIME_MS = 0x7f;
/** These values mean 100 to 900 microseconds. */
const MICROSECOND_SEPARATION_TIMES = { first: 0xf1, last: 0xf9 };

export interface FlowControl {
  flowStatus: number;
  /** Consecutive frames that may be sent before the next flow control frame. */
  blockSize: number;
  separationTimeMs: number;
}

/** Asks the sender for `blockSize` frames, with no separation time. */
export function encodeFlowControl(blockSize: number): Uint8Array {
  const pci = encodePci(FRAME_TYPES.flowControl, FLOW_STATUSES.continueToSend);
  return Uint8Array.of(pci, blockSize, 0);
}

/** Returns null for a frame of any other type. */
export function decodeFlowControl(frameData: Uint8Array): FlowControl | null {
  const { frameType, parameter: flowStatus } = decodePci(frameData);
  const [, blockSize, separationTime] = frameData;
  if (frameType !== FRAME_TYPES.flowControl) return null;
  if (blockSize === undefined || separationTime === undefined) return null;
  return { flowStatus, blockSize, separationTimeMs: decodeSeparationTime(separationTime) };
}

/** ISO 15765-2 treats a reserved value as the maximum. */
function decodeSeparationTime(value: number): number {
  const { first, last } = MICROSECOND_SEPARATION_TIMES;
  return value >= first && value <= last ? 1 : Math.min(value, MAX_SEPARATION_TIME_MS);
}
