import { concatBytes } from '../protocol/bytes';
import { LinkError } from '../protocol/errors';
import { formatHex, formatHexNumber } from '../protocol/hex';
import {
  type AdapterSettings,
  FLOW_CONTROL_MODES,
  OFF,
  ON,
  type AdapterSettingName,
} from './adapterSettings';
import { encodeFlowControl, UNLIMITED_BLOCK_SIZE } from './isoTp/flowControl';
import { PROTOCOL_NUMBERS } from './protocolNumbers';
import {
  type CanRoute,
  formatCanId,
  hasObdIdentifiers,
  is29BitId,
  isPhysicalRoute,
  type Route,
} from './route';

const TIMEOUT_UNIT_MS = 4;
export const DEFAULT_RESPONSE_TIMEOUT_MS = 200;
export const MAX_RESPONSE_TIMEOUT_MS = 0xff * TIMEOUT_UNIT_MS;

/** Each passes 256 identifiers: all modules of a make, but not the broadcast frames below them. */
const RECEIVE_MASK_11_BIT = 0x700;
const RECEIVE_MASK_29_BIT = 0x1fffff00;
/** Passes 600 to 7FF, for a car whose modules answer below the OBD-II identifiers. */
const DOUBLE_RANGE_MASK = 0x600;

/** These depend on the identifier size, or some adapters reset them at a protocol change. */
const PROTOCOL_DEPENDENT_SETTINGS: readonly AdapterSettingName[] = [
  'requestHeader',
  'receiveFilter',
  'receiveMask',
  'receiveAddress',
  'flowControlHeader',
  'flowControlMode',
  'autoFormatting',
  'longMessages',
];

export async function applyRoute(settings: AdapterSettings, route: Route): Promise<void> {
  const protocolNumber = PROTOCOL_NUMBERS[route.protocol];
  const previousNumber = settings.getValue('protocol');
  if (previousNumber !== undefined && previousNumber !== protocolNumber) {
    settings.invalidateValues(
      PROTOCOL_DEPENDENT_SETTINGS.filter((name) => !settings.hasResetValue(name)),
    );
  }
  if (!(await settings.applyValueWithFallback('protocol', 'savedProtocol', protocolNumber))) {
    throw new LinkError('adapterUnsupported', `The adapter rejected protocol ${route.protocol}`);
  }
  if (route.bus === 'preCan') return;

  // The eight-digit form of ATSH needs version 2.0, so ATCP sets the first byte.
  const header = formatCanId(route.requestId);
  if (is29BitId(route.requestId)) await settings.applyRequiredValue('priority', header.slice(0, 2));
  await settings.applyRequiredValue('requestHeader', header.slice(-6));
  await applyReceiveFilter(settings, route);
}

function selectReceiveMask(settings: AdapterSettings, { responseId }: CanRoute): number {
  if (is29BitId(responseId)) return RECEIVE_MASK_29_BIT;
  const isDoubleRangeSet = settings.getValue('receiveMask') === formatCanId(DOUBLE_RANGE_MASK);
  return isDoubleRangeSet || responseId < RECEIVE_MASK_11_BIT
    ? DOUBLE_RANGE_MASK
    : RECEIVE_MASK_11_BIT;
}

async function applyReceiveFilter(settings: AdapterSettings, route: CanRoute): Promise<void> {
  const hasDefaultFilter = settings.getValue('receiveFilter') === undefined;
  if (hasDefaultFilter && hasObdIdentifiers(route)) return;

  const mask = selectReceiveMask(settings, route);
  const isWideFilterSet =
    (await settings.applyOptionalValue('receiveFilter', formatCanId(route.responseId & mask))) &&
    (await settings.applyOptionalValue('receiveMask', formatCanId(mask)));
  if (isWideFilterSet) return;

  // ATCRA overwrites the filter and mask. Without an argument it restores their defaults.
  settings.invalidateValues(['receiveFilter', 'receiveMask']);
  if (isPhysicalRoute(route)) {
    await settings.applyOptionalValue('receiveAddress', formatCanId(route.responseId));
  } else {
    await settings.applyValueWithFallback('receiveAddress', 'automaticReceive', '');
  }
}

/**
 * In raw mode the host writes the extended address and the ISO-TP bytes of each frame, and sends
 * flow control. Otherwise the adapter does.
 */
export async function applyFraming(
  settings: AdapterSettings,
  route: CanRoute,
  isRawMode: boolean,
): Promise<void> {
  const address = isRawMode ? undefined : route.extendedAddress;
  await settings.applyRequiredValue(
    'extendedAddress',
    address ? formatHexNumber(address.requestByte) : '',
  );
  if (address) {
    await settings.applyOptionalValue('testerAddress', formatHexNumber(address.responseByte));
  }
  await settings.applyRequiredValue('autoFormatting', isRawMode ? OFF : ON);
  await settings.applyOptionalValue('autoFlowControl', isRawMode ? OFF : ON);
  if (isRawMode) await settings.applyOptionalValue('longMessages', '');
}

/**
 * Directs the adapter's flow control frames to `route`. When a single frame is expected, they can
 * stay directed to the previous module, which ignores them.
 */
export async function applyFlowControl(
  settings: AdapterSettings,
  route: CanRoute,
  isSingleFrameExpected: boolean,
): Promise<void> {
  const isCustomMode = settings.getValue('flowControlMode') === FLOW_CONTROL_MODES.custom;
  if (isCustomMode && isSingleFrameExpected) return;

  const needsCustomMode = isPhysicalRoute(route) && (isCustomMode || !hasObdIdentifiers(route));
  const addressBytes = route.extendedAddress ? [route.extendedAddress.requestByte] : [];
  const frameData = formatHex(concatBytes(addressBytes, encodeFlowControl(UNLIMITED_BLOCK_SIZE)));
  const isCustomFrameSet =
    needsCustomMode &&
    (await settings.applyOptionalValue('flowControlHeader', formatCanId(route.requestId))) &&
    (await settings.applyOptionalValue('flowControlData', frameData));
  const mode = isCustomFrameSet ? FLOW_CONTROL_MODES.custom : FLOW_CONTROL_MODES.automatic;
  await settings.applyOptionalValue('flowControlMode', mode);
}

export async function applyResponseTimeout(
  settings: AdapterSettings,
  timeoutMs: number,
): Promise<void> {
  const unitCount = Math.ceil(Math.min(timeoutMs, MAX_RESPONSE_TIMEOUT_MS) / TIMEOUT_UNIT_MS);
  await settings.applyOptionalValue('responseTimeout', formatHexNumber(unitCount));
}
