import { areBytesEqual } from '../protocol/bytes';
import { hasErrorCode, LinkError } from '../protocol/errors';
import { encodeCurrentDataRequest } from '../protocol/obd/currentData';
import { encodeReadDataByIdentifier } from '../protocol/uds/readDataByIdentifier';
import type { AdapterKind } from './adapterDriver';
import { queryAdapter } from './adapterQueries';
import { FLOW_CONTROL_MODES, OFF, ON, type AdapterSettingName } from './adapterSettings';
import { runExchange } from './exchange';
import type { AdapterLink, ExchangePlan } from './exchangePlan';
import { parseFirmwareVersion } from './replyLines';
import { parseReply } from './replyParser';
import { isPositiveResponse } from './responseMatching';
import { isPhysicalRoute } from './route';

const MIN_FIRMWARE_VERSION = 1.4;
const MAKER_DEVICE_IDENTIFIER = 'TELLTALELINK';
/** An isolated `NO DATA` or a value that changes between the two reads must not fail an adapter. */
const COMPARISON_ATTEMPT_COUNT = 2;

const THREE_BYTE_REQUEST = encodeCurrentDataRequest(0x20, 0x40);
const ZEROED_REQUEST = encodeCurrentDataRequest(0x20, 0x00);
/** The offsets of the PIDs in a response with two bitmaps. */
const BITMAP_PID_OFFSETS = [1, 6];

/** The commands of version 1.4 that the driver relies on and that defective clones reject. */
const REQUIRED_SETTINGS: readonly (readonly [AdapterSettingName, string])[] = [
  ['longMessages', ''],
  ['priority', '18'],
  ['flowControlHeader', '7E0'],
  ['flowControlData', '300000'],
  ['flowControlMode', FLOW_CONTROL_MODES.custom],
  ['flowControlMode', FLOW_CONTROL_MODES.automatic],
  ['autoFlowControl', OFF],
  ['autoFormatting', OFF],
  ['autoFormatting', ON],
];

export interface GenuinenessResult {
  kind: AdapterKind;
  /** An adapter that keeps formatting in raw mode would send each PCI byte as a service. */
  isRawModeUsable: boolean;
  /** Such an adapter would turn a status mask into 00, to which every module reports no faults. */
  mayZeroThirdByte: boolean;
}

/**
 * `probePlan` is a read with a constant single-frame response. It is sent on CAN only.
 * `supportedDid` is read when that plan addresses one module.
 */
export async function runGenuinenessTest(
  link: AdapterLink,
  firmware: string,
  probePlan: ExchangePlan,
  supportedDid: number,
): Promise<GenuinenessResult> {
  await link.settings.restoreReplyFormat();
  const hasRequiredVersion = (parseFirmwareVersion(firmware) ?? 0) >= MIN_FIRMWARE_VERSION;
  const hasRequiredCommands = hasRequiredVersion && (await testRequiredSettings(link));
  const isCan = probePlan.route.bus === 'can';
  const isRawModeUsable = isCan && (await testRawMode(link, probePlan));
  const mayZeroThirdByte = isCan && !(await testThirdByte(link, probePlan, supportedDid));
  const hasCanDefect = isCan && (!isRawModeUsable || mayZeroThirdByte);
  if (!hasRequiredCommands || hasCanDefect) {
    return { kind: 'unknown', isRawModeUsable, mayZeroThirdByte };
  }

  const isMaker = (await queryAdapter(link, 'AT@2')) === MAKER_DEVICE_IDENTIFIER;
  return { kind: isMaker ? 'maker' : 'thirdParty', isRawModeUsable, mayZeroThirdByte };
}

/** Without OBD-II, the only proof is a response that repeats both bytes of `supportedDid`. */
async function testThirdByte(
  link: AdapterLink,
  plan: ExchangePlan,
  supportedDid: number,
): Promise<boolean> {
  if (!isPhysicalRoute(plan.route)) return !(await detectZeroedPid(link, plan));
  const didPlan = { ...plan, payload: encodeReadDataByIdentifier(supportedDid) };
  for (let attempt = 0; attempt < COMPARISON_ATTEMPT_COUNT; attempt += 1) {
    const { responses } = await runExchange(link, didPlan);
    if (responses.some(isPositiveResponse)) return true;
  }
  return false;
}

/** Whether an emission module answers PID 00, which was not requested. */
async function detectZeroedPid(link: AdapterLink, plan: ExchangePlan): Promise<boolean> {
  const { lines } = await runExchange(link, { ...plan, payload: THREE_BYTE_REQUEST });
  const { responses } = parseReply(lines, plan.route, ZEROED_REQUEST);
  return responses.some(({ payload }) =>
    BITMAP_PID_OFFSETS.some((offset) => payload[offset] === 0),
  );
}

async function testRequiredSettings({ settings }: AdapterLink): Promise<boolean> {
  for (const [name, value] of REQUIRED_SETTINGS) {
    if (!(await settings.sendSetting(name, value))) return false;
  }
  return true;
}

/** Rejects with `ignitionOff` when the car is silent, which says nothing about the adapter. */
async function testRawMode(link: AdapterLink, plan: ExchangePlan): Promise<boolean> {
  let hasCarResponded = false;
  for (let attempt = 0; attempt < COMPARISON_ATTEMPT_COUNT; attempt += 1) {
    const [expected] = (await runExchange(link, plan)).responses;
    if (!expected) continue;
    hasCarResponded = true;
    const rawPayloads = await readRawPayloads(link, plan);
    if (rawPayloads.some((payload) => areBytesEqual(payload, expected.payload))) return true;
  }
  if (hasCarResponded) return false;
  throw new LinkError('ignitionOff', 'No module answered the read of the genuineness test');
}

async function readRawPayloads(link: AdapterLink, plan: ExchangePlan): Promise<Uint8Array[]> {
  try {
    const { responses } = await runExchange(link, { ...plan, isRawMode: true });
    return responses.map(({ payload }) => payload);
  } catch (error) {
    if (hasErrorCode(error, ['adapterUnsupported', 'adapterTimeout'])) return [];
    throw error;
  }
}
