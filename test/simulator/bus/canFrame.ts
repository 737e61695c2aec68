import type { Bytes } from '../bytes';

export interface CanFrame {
  id: number;
  is29Bit: boolean;
  data: Bytes;
}

/** A CAN identifier and, with extended addressing, the byte that starts each frame. */
export interface CanTarget {
  id: number;
  addressByte?: number;
}

export interface CanAddress {
  request: CanTarget;
  response: CanTarget;
  functionalRequests?: readonly CanTarget[];
  /** Whether the maker's services are ignored here, because they have another address. */
  servesObdOnly?: boolean;
}

export const FRAME_LENGTH = 8;

/** The high nibble of the ISO 15765-2 protocol control byte. */
export const FrameType = { single: 0x00, first: 0x10, consecutive: 0x20, flowControl: 0x30 };

export function getFrameType(data: Bytes): number {
  return (data[0] ?? 0xff) & 0xf0;
}

export function is29BitId(id: number): boolean {
  return id > 0x7ff;
}

export function createCanAddress(
  requestId: number,
  responseId: number,
  functionalIds: readonly number[] = [],
): CanAddress {
  return {
    request: { id: requestId },
    response: { id: responseId },
    functionalRequests: functionalIds.map((id) => ({ id })),
  };
}
