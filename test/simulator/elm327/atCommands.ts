import type { AdapterModel } from '../adapterModels';
import { formatDigits, parseBytes } from '../bytes';
import type { SimulatedCar } from '../simulatedCar';
import { createDefaultSettings, DEFAULT_TIMEOUT_MS } from './settings';
import type { ProtocolSelection, Elm327Settings } from './settings';

export interface Elm327State {
  readonly model: AdapterModel;
  readonly car: SimulatedCar;
  settings: Elm327Settings;
  /** The selection in EEPROM, which survives a reset. */
  savedProtocol: ProtocolSelection;
}

/** Returns the settings that the command changes, or its reply when that is not `OK`. */
type CommandHandler = (argument: string, state: Elm327State) => Partial<Elm327Settings> | string;

export const REJECTED_REPLY = '?';

const TIMEOUT_UNIT_MS = 4;
const ID_29_BIT_MASK = 0x1fffffff;

const parseNumber = (digits: string): number => parseInt(digits, 16);
const acknowledgeCommand: CommandHandler = () => ({});
const resetFilter: CommandHandler = () => ({ receiveFilter: null, receiveMask: null });

function parseProtocol(argument: string): ProtocolSelection {
  const digit = argument.length === 1 ? argument : argument.replace('A', '');
  const protocol = parseNumber(digit);
  return { protocol, isProtocolAutomatic: protocol === 0 || argument.length === 2 };
}

const tryProtocol: CommandHandler = (argument) => ({
  ...parseProtocol(argument),
  isProtocolActive: false,
});

const saveProtocol: CommandHandler = (argument, state) => {
  if (argument !== '0') state.savedProtocol = parseProtocol(argument);
  return tryProtocol(argument, state);
};

const setReceiveAddress: CommandHandler = (pattern) => ({
  receiveFilter: parseNumber(pattern.replaceAll('X', '0')),
  receiveMask: parseNumber(pattern.replace(/[^X]/g, 'F').replaceAll('X', '0')) & ID_29_BIT_MASK,
});

const setFullHeader: CommandHandler = (digits) => ({
  canPriority: parseNumber(digits.slice(0, 2)) & 0x1f,
  header: parseNumber(digits.slice(2)),
});

const setProtocolB: CommandHandler = (digits) => ({
  protocolBOptions: parseNumber(digits.slice(0, 2)),
  protocolBDivisor: parseNumber(digits.slice(2)),
});

const setTimeoutValue: CommandHandler = (digits) => ({
  timeoutMs: parseNumber(digits) * TIMEOUT_UNIT_MS || DEFAULT_TIMEOUT_MS,
});

const setFlowControlMode: CommandHandler = (mode, { settings }) => {
  if (mode !== '0' && settings.flowControlData === null) return REJECTED_REPLY;
  if (mode === '1' && settings.flowControlId === null) return REJECTED_REPLY;
  return { flowControlMode: Number(mode) };
};

const getProtocolNumber: CommandHandler = (_, { settings }) =>
  (settings.isProtocolAutomatic ? 'A' : '') + formatDigits(settings.protocol, 1);

/** Syntax (`h` is a hex digit), first version and effect, from the ELM327 data sheet. */
const COMMANDS: [syntax: string, firstVersion: number, handler: CommandHandler][] = [
  ['I', 100, (_, { model }) => model.banner],
  ['@1', 100, () => 'OBDII to RS232 Interpreter'],
  ['@2', 130, (_, { model }) => model.deviceIdentifier ?? REJECTED_REPLY],
  ['RV', 100, (_, { car }) => `${car.getReadings().voltage.toFixed(1)}V`],
  ['IGN', 140, () => 'ON'],
  ['CS', 100, () => 'T:00 R:00'],
  ['DPN', 100, getProtocolNumber],
  ['D', 100, (_, { savedProtocol }) => createDefaultSettings(savedProtocol)],
  ['E([01])', 100, (flag) => ({ hasEcho: flag === '1' })],
  ['L([01])', 100, (flag) => ({ hasLineFeeds: flag === '1' })],
  ['S([01])', 130, (flag) => ({ hasSpaces: flag === '1' })],
  ['H([01])', 100, (flag) => ({ hasHeaders: flag === '1' })],
  ['R([01])', 100, (flag) => ({ waitsForResponses: flag === '1' })],
  ['V([01])', 130, (flag) => ({ hasVariableDataLength: flag === '1' })],
  ['D([01])', 130, (flag) => ({ printsDataLength: flag === '1' })],
  ['CAF([01])', 100, (flag) => ({ hasAutoFormatting: flag === '1' })],
  ['CFC([01])', 100, (flag) => ({ hasAutoFlowControl: flag === '1' })],
  ['AT([012])', 120, (mode) => ({ hasAdaptiveTiming: mode !== '0' })],
  ['AL', 100, () => ({ allowsLongMessages: true })],
  ['NL', 100, () => ({ allowsLongMessages: false })],
  ['ST(hh)', 100, setTimeoutValue],
  ['CTM([15])', 210, (digit) => ({ canTimeoutMultiplier: Number(digit) })],
  ['SP(00|A?[0-9A-C]|[1-9A-C]A)', 100, saveProtocol],
  ['TP(A?[0-9A-C]|[1-9A-C]A)', 100, tryProtocol],
  ['FE', 131, () => ({ isCanSearchBlocked: false })],
  ['PC', 100, () => ({ isProtocolActive: false })],
  ['BI', 100, () => ({ isProtocolActive: true })],
  ['PB(h{4})', 140, setProtocolB],
  ['SH(h{3}|h{6})', 100, (digits) => ({ header: parseNumber(digits) })],
  ['SH(h{8})', 200, setFullHeader],
  ['CP(hh)', 100, (digits) => ({ canPriority: parseNumber(digits) & 0x1f })],
  ['CF(h{3}|h{8})', 100, (digits) => ({ receiveFilter: parseNumber(digits) })],
  ['CM(h{3}|h{8})', 100, (digits) => ({ receiveMask: parseNumber(digits) & ID_29_BIT_MASK })],
  ['CRA(h{3}|h{8})', 130, setReceiveAddress],
  ['CRA([0-9A-FX]{3}|[0-9A-FX]{8})', 200, setReceiveAddress],
  ['CRA', 142, resetFilter],
  ['AR', 120, resetFilter],
  ['FCSH(h{3}|h{8})', 110, (digits) => ({ flowControlId: parseNumber(digits) })],
  ['FCSD((?:hh){1,5})', 110, (digits) => ({ flowControlData: parseBytes(digits) })],
  ['FCSM([012])', 110, setFlowControlMode],
  ['CEA(hh)', 140, (digits) => ({ extendedAddress: parseNumber(digits) })],
  ['CEA', 140, () => ({ extendedAddress: null, extendedReceiveAddress: null })],
  ['CER(hh)', 220, (digits) => ({ extendedReceiveAddress: parseNumber(digits) })],
  ['TA(hh)', 140, (digits) => ({ testerAddress: parseNumber(digits) })],
  ['M[01]|SWhh|WM(?:hh){1,6}', 100, acknowledgeCommand],
  ['KW[01]|IIAhh', 120, acknowledgeCommand],
  ['J[ES]', 130, acknowledgeCommand],
  ['SS', 140, acknowledgeCommand],
  ['CSM[01]', 142, acknowledgeCommand],
];

const COMPILED_COMMANDS = COMMANDS.map(([syntax, firstVersion, handler]) => ({
  pattern: new RegExp(`^(?:${syntax.replaceAll('h', '[0-9A-F]')})$`),
  firstVersion,
  handler,
}));

/** Executes an AT command that completes at once. `command` has no `AT` prefix and no spaces. */
export function executeAtCommand(command: string, state: Elm327State): string {
  const { commandSetVersion, rejectedCommands } = state.model;
  const entry = COMPILED_COMMANDS.find(({ pattern }) => pattern.test(command));
  if (!entry || entry.firstVersion > commandSetVersion || rejectedCommands?.test(command)) {
    return REJECTED_REPLY;
  }
  const result = entry.handler(entry.pattern.exec(command)?.[1] ?? '', state);
  if (typeof result === 'string') return result;
  state.settings = { ...state.settings, ...result };
  return 'OK';
}
