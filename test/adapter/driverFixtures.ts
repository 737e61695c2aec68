import type { RequestOptions } from '@/lib/adapter/adapterDriver';
import { formatHex, formatHexNumber, parseHex } from '@/lib/protocol/hex';
import type { ModuleAddress } from '@/lib/protocol/moduleAddress';
import type { ObdProtocol } from '@/lib/protocol/obdProtocol';

import { createReplyScript, startScriptedDriver } from '../support/scriptedDriver';

export const ENGINE = { requestId: 0x7e0, responseId: 0x7e8 };
export const VAG_CLUSTER = { requestId: 0x714, responseId: 0x77e };
export const VAG_GATEWAY = { requestId: 0x710, responseId: 0x77a };
export const BMW_CLUSTER = {
  requestId: 0x6f1,
  responseId: 0x660,
  extendedAddress: { requestByte: 0x60, responseByte: 0xf1 },
};
export const TOYOTA_TPMS = {
  requestId: 0x750,
  responseId: 0x758,
  extendedAddress: { requestByte: 0x2a, responseByte: 0x2a },
};

export function formatReply(...lines: string[]) {
  return `${lines.join('\r')}\r\r>`;
}

/** A driver on literal replies, with requests and responses as hex. */
export async function startDriver(
  replies: Parameters<typeof createReplyScript>[0] = {},
  protocol?: ObdProtocol,
) {
  const fixture = await startScriptedDriver(createReplyScript(replies), protocol);
  const { clock, driver } = fixture;
  const sendHex = (address: ModuleAddress, hex: string, options?: RequestOptions) =>
    clock.runUntilSettled(driver.sendRequest(address, parseHex(hex), options)).then(formatHex);
  const sendObdHex = async (hex: string) => {
    const responses = await clock.runUntilSettled(driver.sendObdRequest(parseHex(hex)));
    return responses.map(
      ({ sourceId, payload }) => `${formatHexNumber(sourceId)}:${formatHex(payload)}`,
    );
  };
  return { ...fixture, sendHex, sendObdHex };
}
