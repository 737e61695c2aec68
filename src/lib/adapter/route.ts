import { formatHexNumber } from '../protocol/hex';
import { formatModuleAddress, type ModuleAddress } from '../protocol/moduleAddress';
import { isCanProtocol, type ObdProtocol } from '../protocol/obdProtocol';

/** Where a request goes, and from where its responses are accepted. */
export type Route = CanRoute | PreCanRoute;

/** Responses are accepted from `responseId` up to `lastResponseId`. */
export interface CanRoute extends ModuleAddress {
  bus: 'can';
  protocol: ObdProtocol;
  lastResponseId: number;
}

/** K-line or J1850, where the adapter's default header addresses all emission modules. */
interface PreCanRoute {
  bus: 'preCan';
  protocol: ObdProtocol;
}

const MAX_11_BIT_ID = 0x7ff;
const DIAGNOSTIC_RESPONSE_IDS = { responseId: 0x700, lastResponseId: MAX_11_BIT_ID };

/** ISO 15765-4. */
const OBD_11_BIT_IDS = { requestId: 0x7df, responseId: 0x7e8, lastResponseId: 0x7ef };
const OBD_29_BIT_IDS = {
  requestId: 0x18db33f1,
  responseId: 0x18daf100,
  lastResponseId: 0x18daf1ff,
};
const OBD_11_BIT_RESPONSE_OFFSET = 8;
const OBD_29_BIT_PHYSICAL_REQUEST_ID = 0x18da00f1;

export function is29BitId(canId: number): boolean {
  return canId > MAX_11_BIT_ID;
}

export function formatCanId(canId: number): string {
  return formatHexNumber(canId, is29BitId(canId) ? 8 : 3);
}

export function formatRoute(route: Route): string {
  return route.bus === 'can' ? formatModuleAddress(route) : route.protocol;
}

/** The physical address of the emission module that responds with CAN identifier `responseId`. */
export function getEmissionModuleAddress(responseId: number): ModuleAddress {
  const requestId = is29BitId(responseId)
    ? OBD_29_BIT_PHYSICAL_REQUEST_ID | ((responseId & 0xff) << 8)
    : responseId - OBD_11_BIT_RESPONSE_OFFSET;
  return { requestId, responseId };
}

export function isPhysicalRoute(route: Route): boolean {
  return route.bus === 'can' && route.responseId === route.lastResponseId;
}

/** Whether the adapter derives the receive filter and flow control of `route` by itself. */
export function hasObdIdentifiers({ requestId, responseId }: CanRoute): boolean {
  const obdIds = is29BitId(responseId) ? OBD_29_BIT_IDS : OBD_11_BIT_IDS;
  if (responseId < obdIds.responseId || responseId > obdIds.lastResponseId) return false;
  return [obdIds.requestId, getEmissionModuleAddress(responseId).requestId].includes(requestId);
}

/** A car can have modules of both identifier sizes, at one bit rate. */
function selectCanProtocol(vehicleProtocol: ObdProtocol, requestId: number): ObdProtocol {
  const bitRate = vehicleProtocol.endsWith('250k') ? '250k' : '500k';
  return is29BitId(requestId) ? `can29Bit${bitRate}` : `can11Bit${bitRate}`;
}

export function createObdRoute(protocol: ObdProtocol): Route {
  if (!isCanProtocol(protocol)) return { bus: 'preCan', protocol };
  const obdIds = protocol.startsWith('can29Bit') ? OBD_29_BIT_IDS : OBD_11_BIT_IDS;
  return { bus: 'can', protocol, ...obdIds };
}

export function createPhysicalRoute(
  vehicleProtocol: ObdProtocol,
  address: ModuleAddress,
): CanRoute {
  const protocol = selectCanProtocol(vehicleProtocol, address.requestId);
  return { ...address, bus: 'can', protocol, lastResponseId: address.responseId };
}

export function createFunctionalRoute(vehicleProtocol: ObdProtocol, requestId: number): CanRoute {
  const protocol = selectCanProtocol(vehicleProtocol, requestId);
  return { bus: 'can', protocol, requestId, ...DIAGNOSTIC_RESPONSE_IDS };
}
