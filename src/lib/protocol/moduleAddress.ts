import { formatHexNumber } from './hex';

/** The physical address of a module on CAN. An identifier above 0x7FF has 29 bits. */
export interface ModuleAddress {
  requestId: number;
  responseId: number;
  /** ISO-TP extended addressing: the first data byte of every request and response frame. */
  extendedAddress?: { requestByte: number; responseByte: number };
}

/** The stored and displayed form of `address`: `7E0`, `750/2A`, `6F1/12` or `18DA15F1`. */
export function formatModuleAddress(address: ModuleAddress): string {
  const requestId = formatHexNumber(address.requestId, 3);
  if (!address.extendedAddress) return requestId;
  return `${requestId}/${formatHexNumber(address.extendedAddress.requestByte)}`;
}
