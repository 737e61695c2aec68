import type { LinkErrorCode } from '../protocol/errors';

export const ACCEPTED_REPLY = 'OK';
export const REJECTED_REPLY = '?';
export const NO_DATA_REPLY = 'NO DATA';
export const STOPPED_REPLY = 'STOPPED';

const NON_PRINTABLE_CHARACTERS = /[^\x20-\x7e]/g;
/** Progress text and frame labels that can precede data on the same line. */
const LINE_PREFIX = /^(SEARCHING|BUS INIT:[ .]*OK|FC:)?[ .]*/;
const VERSION_PATTERN = /v(\d+\.\d+)/i;
const RESET_PATTERN = /LV RESET|ERR94|LP ALERT/;

const ERROR_PATTERNS: readonly (readonly [RegExp, LinkErrorCode])[] = [
  [/^\?$/, 'adapterUnsupported'],
  [/STOPPED/, 'adapterTimeout'],
  [/UNABLE TO CONNECT|NOT CONNECTED/, 'ignitionOff'],
  [/BUFFER FULL|DATA ERROR|RX ERROR/, 'malformedResponse'],
  [/ERROR|BUS BUSY|ERR\d\d/, 'busError'],
];

/** Splits `reply` into its non-empty lines, without noise bytes and progress text. */
export function splitReplyLines(reply: string): string[] {
  return reply
    .split(/[\r\n]/)
    .map((line) => line.replace(NON_PRINTABLE_CHARACTERS, '').trim().replace(LINE_PREFIX, ''))
    .filter((line) => line !== '');
}

export function removeSpaces(line: string): string {
  return line.replace(/ /g, '');
}

/** Returns 1.4 for `ELM327 v1.4b`, and null for a line that is no version banner. */
export function parseFirmwareVersion(line: string): number | null {
  const version = VERSION_PATTERN.exec(line)?.[1];
  return version === undefined ? null : Number(version);
}

/** Whether the adapter prints `line` when it loses its settings. */
export function isResetLine(line: string): boolean {
  return RESET_PATTERN.test(line) || VERSION_PATTERN.test(line);
}

/** Whether `lines` holds a frame or reports that none came. */
export function hasBusText(lines: readonly string[]): boolean {
  return lines.some((line) => line === NO_DATA_REPLY || /^[0-9a-f]{4}/i.test(removeSpaces(line)));
}

/** Classifies the adapter's error text in `lines`. `NO DATA` is not an error of the adapter. */
export function findErrorCode(lines: readonly string[]): LinkErrorCode | null {
  const entry = ERROR_PATTERNS.find(([pattern]) => lines.some((line) => pattern.test(line)));
  return entry?.[1] ?? null;
}
