import type { ObdProtocol } from '../protocol/obdProtocol';

/** The digit of each protocol in `ATTP` and `ATDPN`. */
export const PROTOCOL_NUMBERS: Record<ObdProtocol, string> = {
  j1850Pwm: '1',
  j1850Vpw: '2',
  iso9141: '3',
  kwp2000SlowInit: '4',
  kwp2000FastInit: '5',
  can11Bit500k: '6',
  can29Bit500k: '7',
  can11Bit250k: '8',
  can29Bit250k: '9',
};

/** Parses the reply to `ATDPN`, where a leading `A` means automatic mode and 0 means none. */
export function parseProtocolNumber(line: string): ObdProtocol | null {
  const digit = /^A?(\d)$/.exec(line)?.[1];
  const protocols = Object.keys(PROTOCOL_NUMBERS) as ObdProtocol[];
  return protocols.find((protocol) => PROTOCOL_NUMBERS[protocol] === digit) ?? null;
}
