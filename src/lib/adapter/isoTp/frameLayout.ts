import type { ModuleAddress } from '../../protocol/moduleAddress';

export const CAN_FRAME_LENGTH = 8;
export const SEQUENCE_NUMBER_MODULUS = 16;

/** ISO 15765-2: the high nibble of the first byte, the protocol control information (PCI). */
export const FRAME_TYPES = { single: 0, first: 1, consecutive: 2, flowControl: 3 } as const;

/** The bytes of a frame that ISO-TP can use. An extended address takes the first one. */
export function getFrameCapacity({ extendedAddress }: ModuleAddress): number {
  return extendedAddress ? CAN_FRAME_LENGTH - 1 : CAN_FRAME_LENGTH;
}

export function encodePci(frameType: number, parameter: number): number {
  return (frameType << 4) | parameter;
}

/** `parameter` is a length, a sequence number or a flow status, depending on `frameType`. */
export function decodePci(frameData: Uint8Array): { frameType: number; parameter: number } {
  const pci = frameData[0] ?? 0;
  return { frameType: pci >> 4, parameter: pci & 0x0f };
}
