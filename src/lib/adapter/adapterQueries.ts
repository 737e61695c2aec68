import { formatHex } from '../protocol/hex';
import { encodeCurrentDataRequest } from '../protocol/obd/currentData';
import { FIRST_BITMAP_PID } from '../protocol/obd/supportedPids';
import { isCanProtocol, type ObdProtocol } from '../protocol/obdProtocol';
import { isAcknowledgement } from './adapterSettings';
import type { AdapterLink } from './exchangePlan';
import { parseProtocolNumber, PROTOCOL_NUMBERS } from './protocolNumbers';
import { assertNoErrorText } from './replyErrors';
import { ACCEPTED_REPLY, findErrorCode } from './replyLines';

/** Also covers the initialization of a K-line bus, which takes up to 3 s. */
export const PROTOCOL_SEARCH_TIMEOUT_MS = 15_000;

/** An adapter does not run outside this range, so such a reading is a measuring fault. */
const PLAUSIBLE_VOLTS = { min: 6, max: 32 };
const VOLTAGE_PATTERN = /^(\d+\.\d+) ?V?$/i;

/** Sends an AT command that returns a value, and resolves to the last line of the reply. */
export async function queryAdapter(link: AdapterLink, command: string): Promise<string> {
  await link.settings.restoreReplyFormat();
  let lines = await link.channel.sendAtCommand(command);
  // `OK` is a late reply to an earlier command or, when it recurs, a clone's reply to any command.
  if (lines.includes(ACCEPTED_REPLY)) {
    await link.channel.drainReplies();
    lines = await link.channel.sendAtCommand(command);
  }
  return lines.pop() ?? '';
}

export async function querySupplyVoltage(link: AdapterLink): Promise<number | null> {
  const reply = await queryAdapter(link, 'ATRV');
  const volts = Number(VOLTAGE_PATTERN.exec(reply)?.[1]);
  return volts >= PLAUSIBLE_VOLTS.min && volts <= PLAUSIBLE_VOLTS.max ? volts : null;
}

/** Lets the adapter try every OBD-II protocol. Resolves to null when it finds none. */
export async function runProtocolSearch(link: AdapterLink): Promise<ObdProtocol | null> {
  const { channel, settings } = link;
  // A header that was set for one protocol would be sent on all of them.
  if (settings.getValue('requestHeader') !== undefined) await settings.resetAdapter();
  await settings.restoreReplyFormat();
  settings.invalidateValues(['protocol']);
  await channel.sendAtCommand('ATSP0', isAcknowledgement);

  const command = formatHex(encodeCurrentDataRequest(FIRST_BITMAP_PID));
  const lines = await channel.sendData(command, PROTOCOL_SEARCH_TIMEOUT_MS);
  channel.assertNoReset();
  if (findErrorCode(lines) === 'adapterTimeout') assertNoErrorText(lines);

  const protocol = parseProtocolNumber(await queryAdapter(link, 'ATDPN'));
  // Selecting the protocol again would close the K-line session that the search has opened.
  if (protocol && !isCanProtocol(protocol)) {
    settings.recordValue('protocol', PROTOCOL_NUMBERS[protocol]);
  }
  return protocol;
}
